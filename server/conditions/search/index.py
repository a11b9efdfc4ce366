"""An in-memory index of documents, each a set of short phrases."""

import math
import re
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence, Set
from dataclasses import dataclass

from conditions.search.negation import find_negated_terms
from conditions.search.query import parse_query
from conditions.search.reassurance import BODY_PART_TERMS, extract_reported_terms, is_reassurance
from conditions.search.relevance import Phrase, Postings, score_documents
from conditions.search.terms import TERM_FACTORS, list_lexicon_words, split_words
from conditions.search.vocabulary import Vocabulary

NAME_WEIGHT = 1.0
SYNONYM_WEIGHT = 0.97
CONTEXT_WEIGHT = 0.7
SUBJECT_BOOST = 5
CLAUSE_FACTOR = 0.7
MIN_URGENT_SCORE = 0.5
URGENT_MARGIN = 0.1
COMMON_BONUS = 0.02
EXACT_MATCH_BONUS = 0.35
MIN_SCORE = 0.33
MIN_FRACTION_OF_BEST_SCORE = 0.4

CLAUSE_SEPARATOR = re.compile(r"\b(?:and|but)\b|[;&+]|,(?!\d)", re.IGNORECASE)
MAX_CLAUSE_COUNT = 4
# Not a symptom of its own in a list, as in "welts on tummy and legs" or "navel is red and hot".
DEPENDENT_TERMS = frozenset(
    [*BODY_PART_TERMS, "hot", "pain", "red", "sore", "swollen", "tender", "warm"]
)


@dataclass(frozen=True)
class Document:
    id: str
    name: str
    synonyms: Sequence[str]
    # Weaker evidence, such as a description.
    context: Sequence[str]
    is_common: bool

    def list_weighted_texts(self) -> list[tuple[str, float]]:
        return [
            (self.name, NAME_WEIGHT),
            *((text, SYNONYM_WEIGHT) for text in self.synonyms),
            *((text, CONTEXT_WEIGHT) for text in self.context),
        ]


def build_phrase(*, document_id: str, words: list[str], weight: float) -> Phrase:
    terms = extract_reported_terms(words)
    return Phrase(
        document_id=document_id,
        terms=frozenset(terms),
        negated_terms=find_negated_terms(terms),
        weight=weight,
    )


def calculate_term_shares(
    phrases: list[Phrase], rarities: dict[str, float]
) -> dict[Phrase, dict[str, float]]:
    """A term that most phrases of a document have is its subject, and counts for more.

    "Very pale" therefore covers little of "very pale poop".
    """
    phrase_counts = Counter(phrase.document_id for phrase in phrases)
    term_counts = Counter((phrase.document_id, term) for phrase in phrases for term in phrase.terms)
    term_shares = {}
    for phrase in phrases:
        weights = {}
        for term in phrase.terms:
            frequency = term_counts[phrase.document_id, term] / phrase_counts[phrase.document_id]
            weights[term] = rarities[term] * (1 + SUBJECT_BOOST * frequency)
        total_weight = math.fsum(weights.values())
        term_shares[phrase] = {term: weight / total_weight for term, weight in weights.items()}
    return term_shares


def build_postings(phrases: list[Phrase], *, document_count: int) -> Postings:
    phrases_by_term: dict[str, list[Phrase]] = defaultdict(list)
    for phrase in phrases:
        for term in phrase.terms:
            phrases_by_term[term].append(phrase)
    rarities = {
        term: math.log(1 + document_count / len({each.document_id for each in term_phrases}))
        * TERM_FACTORS.get(term, 1)
        for term, term_phrases in phrases_by_term.items()
    }
    return Postings(
        phrases_by_term=phrases_by_term,
        term_rarities=rarities,
        term_shares=calculate_term_shares(phrases, rarities),
    )


class SearchIndex:
    def __init__(self, documents: Sequence[Document], *, other_valid_words: Iterable[str]) -> None:
        self.common_ids = {document.id for document in documents if document.is_common}
        self.ids_by_exact_words: dict[tuple[str, ...], set[str]] = defaultdict(set)
        all_words = list_lexicon_words()
        phrases = []
        for document in documents:
            for text, weight in document.list_weighted_texts():
                words = split_words(text)
                all_words += words
                phrases.append(build_phrase(document_id=document.id, words=words, weight=weight))
                if words and weight > CONTEXT_WEIGHT:
                    self.ids_by_exact_words[tuple(words)].add(document.id)
        self.vocabulary = Vocabulary(words=all_words, other_valid_words=other_valid_words)
        self.postings = build_postings(phrases, document_count=len(documents))

    def score_clause(self, clause: str, urgent_ids: Set[str]) -> dict[str, float]:
        """Score one item of a list. A clear match with an urgent document outranks other items."""
        query_terms = parse_query(clause, self.vocabulary)
        if all(each.term in DEPENDENT_TERMS for each in query_terms):
            return {}
        scores = score_documents(self.postings, query_terms)
        best_id = max(sorted(scores), key=lambda document_id: scores[document_id], default="")
        if best_id in urgent_ids and scores[best_id] >= MIN_URGENT_SCORE:
            scores[best_id] = 1 + URGENT_MARGIN * scores[best_id]
        return {document_id: CLAUSE_FACTOR * score for document_id, score in scores.items()}

    def score_text(self, text: str, urgent_ids: Set[str]) -> dict[str, float]:
        """Score `text` as one phrase ("cold hands and feet") and as a list ("fever and rash")."""
        if is_reassurance(text):
            return {}
        clauses = CLAUSE_SEPARATOR.split(text, maxsplit=MAX_CLAUSE_COUNT - 1)
        clauses = [clause for clause in clauses if not is_reassurance(clause)]
        scores = score_documents(self.postings, parse_query(" and ".join(clauses), self.vocabulary))
        if len(clauses) == 1:
            return scores
        for clause in clauses:
            for document_id, score in self.score_clause(clause, urgent_ids).items():
                scores[document_id] = max(scores.get(document_id, 0), score)
        return scores

    def search(
        self, text: str, *, allowed_ids: Set[str], urgent_ids: Set[str] = frozenset()
    ) -> list[str]:
        """Return those of `allowed_ids` whose document matches `text`, best first."""
        relevances = self.score_text(text, urgent_ids)
        exact_ids = self.ids_by_exact_words.get(tuple(split_words(text)), set())
        scores = {
            document_id: relevances.get(document_id, 0)
            + COMMON_BONUS * (document_id in self.common_ids)
            + EXACT_MATCH_BONUS * (document_id in exact_ids)
            for document_id in (relevances.keys() | exact_ids) & allowed_ids
        }
        min_score = max(MIN_SCORE, MIN_FRACTION_OF_BEST_SCORE * max(scores.values(), default=0))
        hit_ids = [document_id for document_id, score in scores.items() if score >= min_score]
        return sorted(hit_ids, key=lambda document_id: (-scores[document_id], document_id))
