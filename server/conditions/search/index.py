"""Ranking of documents, each a set of short phrases, against free text."""

import math
from collections import defaultdict
from collections.abc import Iterable, Sequence, Set
from dataclasses import dataclass

from conditions.search.query import NEGATION, QueryTerm, parse_query
from conditions.search.terms import RELATED_TERMS, extract_terms, list_lexicon_words, split_words
from conditions.search.vocabulary import Vocabulary

# "Not eating" may match "eating less" and "trouble eating", but not "eating dirt".
NEGATIVE_TERMS = RELATED_TERMS[NEGATION]

NAME_WEIGHT = 1.0
SYNONYM_WEIGHT = 0.97
CONTEXT_WEIGHT = 0.7
MISSING_NEGATION_FACTOR = 0.7
# The share of the score that the best single phrase decides. The rest is the document as a whole.
PHRASE_SHARE = 0.6
COMMON_BONUS = 0.02
EXACT_MATCH_BONUS = 0.3
MIN_SCORE = 0.2
MIN_FRACTION_OF_BEST_SCORE = 0.4


@dataclass(frozen=True)
class Document:
    id: str
    name: str
    synonyms: Sequence[str]
    # Weaker evidence, such as a description.
    context: Sequence[str]
    is_common: bool


@dataclass(frozen=True, eq=False)
class Phrase:
    document_id: str
    terms: frozenset[str]
    weight: float


class SearchIndex:
    def __init__(self, documents: Sequence[Document], *, other_valid_words: Iterable[str]) -> None:
        self.common_ids = {document.id for document in documents if document.is_common}
        self.ids_by_exact_words: dict[tuple[str, ...], set[str]] = defaultdict(set)
        self.phrases_by_term: dict[str, list[Phrase]] = defaultdict(list)
        self.indexed_words = list_lexicon_words()
        phrases = [phrase for document in documents for phrase in self.add_document(document)]

        self.vocabulary = Vocabulary(words=self.indexed_words, other_valid_words=other_valid_words)
        self.rarities = {
            term: math.log(1 + len(documents) / len({each.document_id for each in term_phrases}))
            for term, term_phrases in self.phrases_by_term.items()
        }
        self.phrase_rarities = {
            phrase: sum(self.rarities[term] for term in phrase.terms) for phrase in phrases
        }

    def add_document(self, document: Document) -> list[Phrase]:
        return [
            self.add_phrase(document.id, document.name, NAME_WEIGHT),
            *(self.add_phrase(document.id, text, SYNONYM_WEIGHT) for text in document.synonyms),
            *(self.add_phrase(document.id, text, CONTEXT_WEIGHT) for text in document.context),
        ]

    def add_phrase(self, document_id: str, text: str, weight: float) -> Phrase:
        words = split_words(text)
        phrase = Phrase(document_id, frozenset(extract_terms(words)), weight)
        self.indexed_words += words
        if words and weight > CONTEXT_WEIGHT:
            self.ids_by_exact_words[tuple(words)].add(document_id)
        for term in phrase.terms:
            self.phrases_by_term[term].append(phrase)
        return phrase

    def get_rarity(self, query_term: QueryTerm) -> float:
        """Return the inverse document frequency of the term, or of its most frequent match."""
        match_rarities = (self.rarities[term] for term in query_term.credits.keys() & self.rarities)
        return self.rarities.get(query_term.term) or min(match_rarities, default=1)

    def match_phrases(self, query_term: QueryTerm) -> dict[Phrase, tuple[float, str]]:
        """Return (credit, matched term) for each phrase that `query_term` matches."""
        # In ascending order of credit, so that the best match of each phrase is the one that stays.
        return {
            phrase: (credit, term)
            for term, credit in sorted(query_term.credits.items(), key=lambda item: item[1])
            for phrase in self.phrases_by_term.get(term, ())
            if not (query_term.is_negated and NEGATIVE_TERMS.isdisjoint(phrase.terms))
        }

    def score_documents(self, query_terms: list[QueryTerm]) -> dict[str, float]:
        """Score by how much of the query a phrase covers, and how much of the phrase the query."""
        query_rarity = sum(map(self.get_rarity, query_terms))
        query_coverages: dict[Phrase, float] = defaultdict(float)
        matched_rarities: dict[Phrase, dict[str, float]] = defaultdict(dict)
        document_coverages: dict[str, float] = defaultdict(float)

        # A negation only adds to phrases that another term has matched, so it comes last.
        for query_term in sorted(query_terms, key=lambda each: each.term == NEGATION):
            share = self.get_rarity(query_term) / query_rarity
            is_modifier = query_term.term == NEGATION and len(query_terms) > 1
            frequencies: dict[str, float] = defaultdict(float)
            best_credits: dict[str, float] = {}
            for phrase, (credit, term) in self.match_phrases(query_term).items():
                if is_modifier and phrase not in query_coverages:
                    continue
                query_coverages[phrase] += share * credit
                rarities = matched_rarities[phrase]
                rarities[term] = max(rarities.get(term, 0), self.rarities[term] * credit)
                frequencies[phrase.document_id] += credit * phrase.weight
                best_credits[phrase.document_id] = max(
                    best_credits.get(phrase.document_id, 0), credit
                )
            for document_id, frequency in frequencies.items():
                saturation = frequency / (frequency + 0.7)
                document_coverages[document_id] += share * best_credits[document_id] * saturation

        is_negative_query = any(each.term in NEGATIVE_TERMS for each in query_terms)
        phrase_scores: dict[str, float] = defaultdict(float)
        for phrase, query_coverage in query_coverages.items():
            phrase_coverage = sum(matched_rarities[phrase].values()) / self.phrase_rarities[phrase]
            score = phrase.weight * math.sqrt(query_coverage * phrase_coverage)
            if NEGATION in phrase.terms and not is_negative_query:
                score *= MISSING_NEGATION_FACTOR
            phrase_scores[phrase.document_id] = max(phrase_scores[phrase.document_id], score)
        return {
            document_id: PHRASE_SHARE * score + (1 - PHRASE_SHARE) * document_coverages[document_id]
            for document_id, score in phrase_scores.items()
        }

    def search(self, text: str, *, allowed_ids: Set[str]) -> list[str]:
        """Return those of `allowed_ids` whose document matches `text`, best first."""
        text_scores = self.score_documents(parse_query(text, self.vocabulary))
        exact_ids = self.ids_by_exact_words.get(tuple(split_words(text)), set())
        scores = {
            document_id: text_scores.get(document_id, 0)
            + COMMON_BONUS * (document_id in self.common_ids)
            + EXACT_MATCH_BONUS * (document_id in exact_ids)
            for document_id in (text_scores.keys() | exact_ids) & allowed_ids
        }
        min_score = max(MIN_SCORE, MIN_FRACTION_OF_BEST_SCORE * max(scores.values(), default=0))
        hit_ids = [document_id for document_id, score in scores.items() if score >= min_score]
        return sorted(hit_ids, key=lambda document_id: (-scores[document_id], document_id))
