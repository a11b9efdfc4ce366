"""Statements that something is not wrong, such as "no fever" or "breathing is fine".

Only the words that the lexicon lists are discarded, so an unlisted danger sign is always searched.
"""

import re

from conditions.search.negation import NEGATION
from conditions.search.terms import LEXICON, extract_terms, stem_words

NORMAL_WORDS = frozenset(LEXICON["normal_words"].split())
NORMAL_PHRASES = {frozenset(extract_terms(each.split())) for each in LEXICON["normal_phrases"]}
# "Can’t cough" is a symptom, whereas "no cough" denies one.
INABILITY_WORDS = frozenset(["cant", "cannot", "couldnt", "unable", "wont"])
# The number of terms before "or" among which a negation also applies after it.
NEGATION_SCOPE_LENGTH = 3
BODY_PART_TERMS = stem_words(LEXICON["body_parts"])
NEUTRAL_TERMS = frozenset(
    [*BODY_PART_TERMS, *stem_words(LEXICON["body_functions"]), *extract_terms(sorted(NORMAL_WORDS))]
)

BODY_PART = "|".join(BODY_PART_TERMS)
FINDING_PHRASES = [" ".join(extract_terms(each.split())) for each in LEXICON["finding_phrases"]]
FINDING = "|".join([*FINDING_PHRASES, *stem_words(LEXICON["findings"])])
DENIED_FINDING_PATTERN = re.compile(rf"\b{NEGATION} (?:(?:{BODY_PART}) )?(?:{FINDING})\b")


def distribute_negation(words: list[str]) -> list[str]:
    """Turn "not coughing or breathing" into "not coughing not breathing"."""
    result: list[str] = []
    for word in words:
        is_negated = word == "or" and NEGATION in extract_terms(result)[-NEGATION_SCOPE_LENGTH:]
        result.append(NEGATION if is_negated else word)
    return result


def extract_reported_terms(words: list[str]) -> list[str]:
    """Return the terms of `words` without the findings that they deny."""
    if not INABILITY_WORDS.isdisjoint(words):
        return extract_terms(words)
    terms = extract_terms(distribute_negation(words))
    return DENIED_FINDING_PATTERN.sub("", " ".join(terms)).split()


def is_reassurance(words: list[str]) -> bool:
    """Return whether `words` only deny findings or say that something is normal."""
    reported_terms = extract_reported_terms(words)
    if frozenset(reported_terms) in NORMAL_PHRASES:
        return True
    if not NEUTRAL_TERMS.issuperset(reported_terms):
        return False
    return not NORMAL_WORDS.isdisjoint(words) or reported_terms != extract_terms(words)
