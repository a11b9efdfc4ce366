"""Detection of emergencies that have too many wordings for synonyms, such as a verb and a medicine.

Each file in lexicon/patterns/ is a topic. docs/symptom-checker.md describes its format.
"""

import re
from collections.abc import Iterable
from itertools import chain

from conditions.search.negation import NEGATION
from conditions.search.phrase_table import PhraseTable
from conditions.search.reassurance import distribute_negation
from conditions.search.terms import (
    LEXICON,
    LEXICON_DIRECTORY,
    STOP_TERMS,
    load_yaml_files,
    replace_equivalents,
)

UNCLASSIFIED = "other"
CLAUSE_END = "end"
ANY_DISTANCE = "..."
MAX_GAP_WORD_COUNT = 3


def compile_patterns(patterns: Iterable[str]) -> re.Pattern[str]:
    """Return a regular expression for a string of class names that each have a leading space."""
    gap = f"(?: {UNCLASSIFIED}){{0,{MAX_GAP_WORD_COUNT}}}"
    expressions = [
        ".*".join(
            f"(?<! {NEGATION})" + gap.join(rf" (?:{step})\b" for step in part.split())
            for part in pattern.split(ANY_DISTANCE)
        )
        for pattern in patterns
    ]
    return re.compile("|".join(expressions))


class Topic:
    def __init__(self, *, classes: dict[str, list[str]], patterns: dict[str, list[str]]) -> None:
        class_names = {
            tuple(replace_equivalents(str(phrase).split())): name
            for name, phrases in classes.items()
            for phrase in chain(
                LEXICON["categories"].get(name, ()), LEXICON["names"].get(name, "").split(), phrases
            )
        }
        self.class_table = PhraseTable({(NEGATION,): NEGATION, **class_names})
        self.patterns_by_id = {key: compile_patterns(each) for key, each in patterns.items()}

    def classify_clauses(self, clauses: list[list[str]]) -> str:
        """Return the class name of each phrase in `clauses`, without unclassified stop words."""
        class_names = [""]
        for stems in clauses:
            for stem, class_name in self.class_table.split_stems(stems):
                if class_name or stem not in STOP_TERMS:
                    class_names.append(class_name or UNCLASSIFIED)
            class_names.append(CLAUSE_END)
        return " ".join(class_names)

    def find_ids(self, clauses: list[list[str]]) -> list[str]:
        class_names = self.classify_clauses(clauses)
        return [key for key, pattern in self.patterns_by_id.items() if pattern.search(class_names)]


TOPICS = [Topic(**each) for each in load_yaml_files(LEXICON_DIRECTORY / "patterns")]
PATTERN_STEMS = frozenset(
    stem for topic in TOPICS for phrase in topic.class_table.values_by_phrase for stem in phrase
)


def find_pattern_ids(clauses: list[list[str]]) -> set[str]:
    """Return the id of each symptom with a pattern that the words of `clauses` match."""
    stemmed_clauses = [replace_equivalents(distribute_negation(words)) for words in clauses]
    return {symptom_id for topic in TOPICS for symptom_id in topic.find_ids(stemmed_clauses)}
