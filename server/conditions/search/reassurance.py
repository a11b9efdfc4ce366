"""Statements that something is not wrong, such as "no fever" or "breathing is fine".

Only the words that the lexicon lists are discarded, so an unlisted danger sign is always searched.
"""

import re

from conditions.search.measurements import DURATION_WORDS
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
DOSING_WORDS = frozenset(LEXICON["dosing_words"].split())
ROUTINE_MEDICINE_TERMS = frozenset(stem_words(LEXICON["routine_medicines"]))
ROUTINE_DOSE_TERMS = ROUTINE_MEDICINE_TERMS.union(
    stem_words(LEXICON["routine_dose_words"]), DURATION_WORDS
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


def is_routine_dose(words: list[str], terms: list[str]) -> bool:
    return (
        not DOSING_WORDS.isdisjoint(words)
        and not ROUTINE_MEDICINE_TERMS.isdisjoint(terms)
        and ROUTINE_DOSE_TERMS.issuperset(terms)
    )


def remove_routine_dose(words: list[str]) -> list[str]:
    """Turn "gave Tylenol for teething" into "for teething"."""
    dose_words = words[: words.index("for")] if "for" in words else []
    is_routine = is_routine_dose(dose_words, extract_terms(dose_words))
    return words[len(dose_words) :] if is_routine else words


def is_reassurance(words: list[str]) -> bool:
    """Return whether `words` only deny findings or report something normal."""
    reported_terms = extract_reported_terms(words)
    if frozenset(reported_terms) in NORMAL_PHRASES or is_routine_dose(words, reported_terms):
        return True
    if not NEUTRAL_TERMS.issuperset(reported_terms):
        return False
    return not NORMAL_WORDS.isdisjoint(words) or reported_terms != extract_terms(words)
