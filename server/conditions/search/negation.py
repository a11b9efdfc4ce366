"""Negation in a sequence of terms, such as "rash, no fever" or "not eating"."""

from itertools import dropwhile, pairwise

from conditions.search.terms import LEXICON, RELATED_TERMS, stem_words

NEGATION = "not"
NEGATION_WORDS = frozenset([NEGATION, *LEXICON["equivalents"][NEGATION]])
NEGATIVE_TERMS = RELATED_TERMS[NEGATION]
# These also apply to the terms before them, as in "eating less".
TRAILING_NEGATIVE_TERMS = frozenset(stem_words("less trouble"))


def find_denied_terms(terms: list[str]) -> frozenset[str]:
    """Return the terms that directly follow a negation."""
    return frozenset(term for previous_term, term in pairwise(terms) if previous_term == NEGATION)


def find_negated_terms(terms: list[str]) -> frozenset[str]:
    """Return every term that a negative term may apply to, which includes the denied ones."""
    if not TRAILING_NEGATIVE_TERMS.isdisjoint(terms):
        return frozenset(terms)
    return frozenset(dropwhile(lambda term: term not in NEGATIVE_TERMS, terms))
