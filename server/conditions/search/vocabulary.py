"""Spelling correction and completion of typed words."""

from collections import Counter
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA

from conditions.search.keyboard import SPACE_BAR_NEIGHBORS, list_keystroke_variants
from conditions.search.negation import NEGATION_WORDS
from conditions.search.patterns import PATTERN_STEMS
from conditions.search.terms import EVERYDAY_WORDS, stem_word
from core.spelling import PhoneticEncoder, list_words_with_prefix

MIN_CORRECTED_LENGTH = 3
MIN_SIMILARITY = 0.74
SOUND_WEIGHT = 1.5
# A shorter word is one keystroke from too many others.
MIN_KEYSTROKE_ERROR_LENGTH = 4
KEYSTROKE_ERROR_BONUS = 0.3
MIN_COMPOUND_PART_LENGTH = 2

# Applied in order, so that words that sound alike get the same key.
PHONETIC_ENCODER = PhoneticEncoder(
    [
        (r"[oa]ugh(?!t)", "of"),
        (r"ph", "f"),
        (r"igh", "i"),
        (r"^[kp]n", "n"),
        (r"(?<=[wr])h|(?<=[aeiou])h$", ""),
        (r"ier", "iar"),
        (r"tch", "ch"),
        (r"ache", "ake"),
        (r"[ts]ion", "shun"),
        (r"c(?=[eiy])|z", "s"),
        (r"ck|c(?!h)|q", "k"),
        (r"x", "ks"),
        (r"oa", "o"),
        (r"oo", "u"),
        (r"ea|ei|ie", "e"),
        (r"e?y", "i"),
        (r"(?<=.[^aeiou])e$", ""),
        (r"(.)\1", r"\1"),
    ]
)


def has_same_first_sound(first_word: str, second_word: str) -> bool:
    return (
        first_word[0] == second_word[0]
        or PHONETIC_ENCODER.build_key(first_word)[0] == PHONETIC_ENCODER.build_key(second_word)[0]
    )


def find_close_indexes(text: str, choices: list[str]) -> list[int]:
    hits = process.extract(
        text, choices, scorer=OSA.normalized_similarity, score_cutoff=MIN_SIMILARITY
    )
    return [index for _, _, index in hits]


def calculate_similarity(first_word: str, second_word: str) -> float:
    """Return the weighted sum of the similarities in spelling and in sound."""
    keys = (PHONETIC_ENCODER.build_key(first_word), PHONETIC_ENCODER.build_key(second_word))
    sound_similarity = OSA.normalized_similarity(*keys)
    return OSA.normalized_similarity(first_word, second_word) + SOUND_WEIGHT * sound_similarity


def list_splits(word: str) -> list[list[str]]:
    """Return the pairs that give `word` if the space between them is omitted or mistyped."""
    indexes = range(MIN_COMPOUND_PART_LENGTH, len(word) - MIN_COMPOUND_PART_LENGTH + 1)
    return [
        *([word[:index], word[index:]] for index in indexes),
        *(
            [word[:index], word[index + 1 :]]
            for index in indexes[:-1]
            if word[index] in SPACE_BAR_NEIGHBORS
        ),
    ]


class Vocabulary:
    def __init__(self, *, words: Iterable[str], other_valid_words: Iterable[str]) -> None:
        """`other_valid_words` are never corrected, and never offered as a correction."""
        self.word_counts = Counter(word for word in words if word.isalpha())
        self.words = sorted(self.word_counts)
        self.phonetic_keys = [PHONETIC_ENCODER.build_key(word) for word in self.words]
        self.stems = {stem_word(word) for word in self.words}
        self.other_valid_words = EVERYDAY_WORDS.union(other_valid_words)

    def is_valid(self, word: str) -> bool:
        if word in self.other_valid_words:
            return True
        stem = stem_word(word)
        return stem in self.stems or stem in PATTERN_STEMS

    def list_completions(self, prefix: str) -> list[str]:
        return list_words_with_prefix(self.words, prefix)

    def split_compound(self, word: str) -> list[str]:
        """Return the two words of "runnynose" or "stiffbneck", or else only `word`."""
        if self.is_valid(word) or self.list_completions(word):
            return [word]
        splits = (each for each in list_splits(word) if self.word_counts.keys() >= set(each))
        parts = next(splits, None)
        if parts is None or OSA.distance(word, self.correct_spelling(word)) == 1:
            return [word]
        return parts

    def split_compounds(self, words: list[str]) -> list[str]:
        return [part for word in words for part in self.split_compound(word)]

    def find_similar_words(self, word: str) -> set[str]:
        close_indexes = {
            *find_close_indexes(word, self.words),
            *find_close_indexes(PHONETIC_ENCODER.build_key(word), self.phonetic_keys),
        }
        close_words = (self.words[index] for index in close_indexes)
        # A different first sound means another word, such as "zapped" and "slapped".
        similar_words = {each for each in close_words if has_same_first_sound(each, word)}
        # A false negation would deny the next word: "neon green" is not "none green".
        return similar_words - NEGATION_WORDS

    def find_mistyped_words(self, word: str) -> set[str]:
        if len(word) < MIN_KEYSTROKE_ERROR_LENGTH:
            return set()
        return self.word_counts.keys() & list_keystroke_variants(word)

    def correct_spelling(self, word: str) -> str:
        """Return the closest word by keys, spelling and sound, or `word` if valid or unmatched."""
        if len(word) < MIN_CORRECTED_LENGTH or not word.isalpha() or self.is_valid(word):
            return word
        mistyped_words = self.find_mistyped_words(word)
        return max(
            sorted(mistyped_words | self.find_similar_words(word)),
            key=lambda candidate: (
                calculate_similarity(candidate, word)
                + KEYSTROKE_ERROR_BONUS * (candidate in mistyped_words and candidate[0] == word[0]),
                self.word_counts[candidate],
            ),
            default=word,
        )
