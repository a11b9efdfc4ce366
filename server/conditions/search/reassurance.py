"""Statements that something is not wrong, such as "no fever" or "breathing is fine".

Only the words that the lexicon lists are discarded, so an unlisted danger sign is always searched.
"""

import re

from conditions.search.negation import NEGATION
from conditions.search.terms import LEXICON, extract_terms, split_words, stem_words

NORMAL_WORDS = frozenset(LEXICON["normal_words"].split())
NORMAL_PHRASES = {frozenset(extract_terms(each.split())) for each in LEXICON["normal_phrases"]}
NEGATION_WORDS = frozenset([NEGATION, *LEXICON["equivalents"][NEGATION]])
# "Can’t cough" is a symptom, whereas "no cough" denies one.
INABILITY_WORDS = frozenset(["cant", "cannot", "couldnt", "unable", "wont"])
BODY_PART_TERMS = stem_words(LEXICON["body_parts"])
NEUTRAL_TERMS = frozenset(
    [*BODY_PART_TERMS, *stem_words(LEXICON["body_functions"]), *extract_terms(sorted(NORMAL_WORDS))]
)

BODY_PART = "|".join(BODY_PART_TERMS)
FINDING = "|".join(stem_words(LEXICON["findings"]))
DENIED_FINDING_PATTERN = re.compile(rf"\b{NEGATION} (?:(?:{BODY_PART}) )?(?:{FINDING})\b")


def distribute_negation(words: list[str]) -> list[str]:
    """Turn "not coughing or breathing" into "not coughing not breathing"."""
    return [
        NEGATION if word == "or" and not NEGATION_WORDS.isdisjoint(words[:index]) else word
        for index, word in enumerate(words)
    ]


def extract_reported_terms(words: list[str]) -> list[str]:
    """Return the terms of `words` without the findings that they deny."""
    if not INABILITY_WORDS.isdisjoint(words):
        return extract_terms(words)
    terms = extract_terms(distribute_negation(words))
    return DENIED_FINDING_PATTERN.sub("", " ".join(terms)).split()


def is_reassurance(clause: str) -> bool:
    """Return whether `clause` only denies findings or says that something is normal."""
    words = split_words(clause)
    reported_terms = extract_reported_terms(words)
    if frozenset(reported_terms) in NORMAL_PHRASES:
        return True
    if not NEUTRAL_TERMS.issuperset(reported_terms):
        return False
    return not NORMAL_WORDS.isdisjoint(words) or reported_terms != extract_terms(words)
