"""The inverted index from terms to the phrases that contain them."""

import math
import sys
from collections import Counter, defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from conditions.search.negation import find_negated_terms
from conditions.search.reassurance import extract_reported_terms
from conditions.search.terms import TERM_FACTORS, Terms

SUBJECT_BOOST = 5


@dataclass(frozen=True, eq=False, kw_only=True, slots=True)
class Phrase:
    document_id: str
    terms: Terms
    negated_terms: Terms
    weight: float


@dataclass(frozen=True, kw_only=True)
class Postings:
    phrases_by_term: dict[str, list[Phrase]]
    # The inverse document frequency (IDF) of each term.
    term_idfs: dict[str, float]
    # The fraction of each phrase's weight that each of its terms has. They sum to 1.
    term_shares: dict[Phrase, dict[str, float]]


def normalize_terms(terms: Iterable[str]) -> Terms:
    """Return the distinct `terms` sorted and interned, which takes far less memory than a set."""
    return tuple(sorted(map(sys.intern, set(terms))))


def build_phrase(*, document_id: str, words: list[str], weight: float) -> Phrase:
    terms = extract_reported_terms(words)
    return Phrase(
        document_id=document_id,
        terms=normalize_terms(terms),
        negated_terms=normalize_terms(find_negated_terms(terms)),
        weight=weight,
    )


def calculate_term_shares(
    phrases: list[Phrase], idfs: dict[str, float]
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
            weights[term] = idfs[term] * (1 + SUBJECT_BOOST * frequency)
        total_weight = math.fsum(weights.values())
        term_shares[phrase] = {term: weight / total_weight for term, weight in weights.items()}
    return term_shares


def build_postings(phrases: list[Phrase], *, document_count: int) -> Postings:
    phrases_by_term: dict[str, list[Phrase]] = defaultdict(list)
    for phrase in phrases:
        for term in phrase.terms:
            phrases_by_term[term].append(phrase)
    idfs = {
        term: math.log(1 + document_count / len({each.document_id for each in term_phrases}))
        * TERM_FACTORS.get(term, 1)
        for term, term_phrases in phrases_by_term.items()
    }
    return Postings(
        phrases_by_term=phrases_by_term,
        term_idfs=idfs,
        term_shares=calculate_term_shares(phrases, idfs),
    )
