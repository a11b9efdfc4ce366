"""Parsing of typed text into the terms that it can match."""

from dataclasses import dataclass

from conditions.search.negation import NEGATION, NEGATION_WORDS, find_denied_terms
from conditions.search.reassurance import (
    extract_reported_terms,
    is_reassurance,
    remove_routine_dose,
)
from conditions.search.terms import MODIFIER_TERMS, RELATED_TERMS, extract_terms
from conditions.search.vocabulary import Vocabulary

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


def parse_complete_clause(words: list[str], vocabulary: Vocabulary) -> list[QueryTerm]:
    terms = extract_reported_terms([vocabulary.correct_spelling(word) for word in words])
    return [] if set(terms) <= {NEGATION} else build_query_terms(terms, words)


def parse_last_clause(words: list[str], vocabulary: Vocabulary) -> list[QueryTerm]:
    """The last of `words` may be incomplete, so it also matches its completions."""
    if words and len(words[-1]) < MIN_PREFIX_LENGTH:
        words = words[:-1]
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


def parse_clauses(clauses: list[list[str]], vocabulary: Vocabulary) -> list[list[QueryTerm]]:
    """Return one query for each of `clauses` that is not a reassurance."""
    all_words = [word for words in clauses for word in words]
    # "Normally" applies to both clauses of "eating and sleeping normally". A negation does not.
    if not clauses or (NEGATION_WORDS.isdisjoint(all_words) and is_reassurance(all_words)):
        return []
    *complete_clauses, last_clause = clauses
    queries = [
        parse_complete_clause(remove_routine_dose(words), vocabulary)
        for words in complete_clauses
        if not is_reassurance(words)
    ]
    if not is_reassurance(last_clause):
        queries.append(parse_last_clause(remove_routine_dose(last_clause), vocabulary))
    return [query for query in queries if query]
