const MAX_MATCH_COUNT = 20;

const splitWords = (text) =>
  text
    .toLowerCase()
    .replace(/['’]/g, '')
    .match(/[a-z0-9]+/g) ?? [];

/** Returns how many of `queryWords` start a word of `phrase`. A fraction favors short phrases. */
const scorePhrase = (phrase, queryWords) => {
  const words = splitWords(phrase);
  const matchCount = queryWords.filter((queryWord) =>
    words.some((word) => word.startsWith(queryWord)),
  ).length;
  return matchCount && matchCount + 1 / (words.length + 1);
};

/** The offline substitute for the server's search. At least half of the words must match. */
export const filterSymptoms = (symptoms, text) => {
  const queryWords = splitWords(text);
  return symptoms
    .map((symptom) => {
      const phrases = [symptom.name, ...symptom.synonyms];
      const score = Math.max(...phrases.map((phrase) => scorePhrase(phrase, queryWords)));
      return { symptom, score };
    })
    .filter(({ score }) => score > queryWords.length / 2)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_MATCH_COUNT)
    .map(({ symptom }) => symptom);
};
