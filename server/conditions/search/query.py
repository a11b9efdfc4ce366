"""Parsing of typed text into the terms that it can match."""

from dataclasses import dataclass

from conditions.search.negation import NEGATION, find_denied_terms
from conditions.search.reassurance import extract_reported_terms
from conditions.search.terms import MODIFIER_TERMS, RELATED_TERMS, extract_terms, split_words
from conditions.search.vocabulary import Vocabulary

MAX_WORD_COUNT = 30
MIN_PREFIX_LENGTH = 2

# In "rash but no fever", the rash is what the caregiver is looking for.
DENIAL_WORDS = frozenset(["no", "without"])
DENIAL_WEIGHT = 0.4

RELATED_CREDIT = 0.65
INCOMPLETE_WORD_CREDIT = 0.95
MISSPELLED_PREFIX_CREDIT = 0.85
# "pee" is a word, so it is less likely to be the start of "peeling".
COMPLETE_WORD_CREDIT = 0.4


@dataclass
class QueryTerm:
    term: str
    # Each indexed term that this one matches, with the strength of the match from 0 to 1.
    credits: dict[str, float]
    weight: float
    is_denied: bool
    is_modifier: bool


def get_credits(term: str) -> dict[str, float]:
    return {**dict.fromkeys(RELATED_TERMS.get(term, ()), RELATED_CREDIT), term: 1}


def get_completion_credits(prefix: str, vocabulary: Vocabulary) -> dict[str, float]:
    completions = vocabulary.list_completions(prefix)
    terms = [term for word in completions for term in extract_terms([word])]
    if not terms or vocabulary.is_valid(prefix):
        return dict.fromkeys(terms, COMPLETE_WORD_CREDIT)
    # "coff" is the start of "coffee", but also a misspelling of "cough".
    corrected_terms = extract_terms([vocabulary.correct_spelling(prefix)])
    return {
        **dict.fromkeys(corrected_terms, MISSPELLED_PREFIX_CREDIT),
        **dict.fromkeys(terms, INCOMPLETE_WORD_CREDIT),
    }


def build_query_terms(terms: list[str], words: list[str]) -> list[QueryTerm]:
    denied_terms = find_denied_terms(terms)
    has_trailing_denial = terms[0] != NEGATION and not DENIAL_WORDS.isdisjoint(words)
    secondary_terms = denied_terms | {NEGATION} if has_trailing_denial else frozenset()
    return [
        QueryTerm(
            term=term,
            credits=get_credits(term),
            weight=DENIAL_WEIGHT if term in secondary_terms else 1,
            is_denied=term in denied_terms,
            is_modifier=term in MODIFIER_TERMS,
        )
        for term in terms
    ]


def parse_query(text: str, vocabulary: Vocabulary) -> list[QueryTerm]:
    """The last word of `text` may be incomplete, so it also matches its completions."""
    words = [word for word in split_words(text) if len(word) >= MIN_PREFIX_LENGTH][:MAX_WORD_COUNT]
    words = [part for word in words for part in vocabulary.split_compound(word)]
    if not words:
        return []
    completion_credits = get_completion_credits(words[-1], vocabulary)
    last_word = words[-1] if completion_credits else vocabulary.correct_spelling(words[-1])
    terms = extract_reported_terms([*map(vocabulary.correct_spelling, words[:-1]), last_word])
    if len(words) == 1:
        # A stop word such as "he" is also the start of "head".
        terms = terms or [last_word]
    elif set(terms) <= {NEGATION}:
        return []

    query_terms = build_query_terms(terms, words)
    if len(words) == 1 or terms[-1] in extract_terms([last_word]):
        query_terms[-1].credits = completion_credits | query_terms[-1].credits
    return query_terms
