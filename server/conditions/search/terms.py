"""Conversion of text to terms: stems, with equivalents unified and stop words removed."""

import re
from collections import defaultdict
from collections.abc import Iterable
from functools import lru_cache
from pathlib import Path
from typing import Any

import snowballstemmer
import yaml

from conditions.search.measurements import DURATION_WORDS, RELATED_RANGES, replace_measurements
from conditions.search.phrase_table import PhraseTable
from core.text_search import normalize_search_text

Terms = tuple[str, ...]


def load_yaml_files(directory: Path) -> list[dict[str, Any]]:
    return [yaml.load(path.read_bytes(), yaml.CSafeLoader) for path in directory.glob("*.yaml")]


LEXICON_DIRECTORY = Path(__file__).with_name("lexicon")
# Every word of the lexicon is stemmed, so regular inflections need no entry.
LEXICON = {
    name: section for each in load_yaml_files(LEXICON_DIRECTORY) for name, section in each.items()
}
SHORTHAND_PATTERN = re.compile(
    rf"(?<![a-z])(?:{'|'.join(map(re.escape, LEXICON['shorthand']))})(?![a-z])"
)
# The negation in "never been floppy like this" or "never had a seizure before" denies nothing.
EMPHATIC_NEGATION_PATTERN = re.compile(
    r"\b(?:never|ha(?:s|ve)(?:n['’]?t| not))(?! stop)(?=(?: \w+){1,5} like th(?:is|at)\b)"
    r"|\bnever(?= (?:been|had|seen)(?: \w+){1,4} (?:before|this (?:bad|much|way)|(?:un)?til))"
)
WEAK_TERM_FACTOR = 0.4
STRONG_TERM_FACTOR = 1.5


def standardize_text(text: str) -> str:
    """Return `text` in lowercase, with its shorthand expanded and its measurements replaced."""
    text = " ".join(text.lower().split())
    text = SHORTHAND_PATTERN.sub(lambda match: f" {LEXICON['shorthand'][match[0]]} ", text)
    return replace_measurements(EMPHATIC_NEGATION_PATTERN.sub("", text))


def split_words(text: str) -> list[str]:
    return normalize_search_text(standardize_text(text)).split()


@lru_cache(maxsize=20_000)
def stem_word(word: str) -> str:
    # A stemmer holds state, so threads cannot share one.
    return LEXICON["stems"].get(word) or snowballstemmer.stemmer("english").stemWord(word)


def stem_words(text: str) -> Terms:
    return tuple(stem_word(word) for word in text.split())


def build_related_terms() -> dict[str, set[str]]:
    related_terms: dict[str, set[str]] = defaultdict(set)
    for words in LEXICON["related"]:
        for word in words:
            related_terms[stem_word(word)].update(stem_word(other) for other in words)
    for category, words in LEXICON["categories"].items():
        for word in words:
            related_terms[stem_word(word)].add(stem_word(category))
    for range_word, other_range_word in RELATED_RANGES.items():
        related_terms[range_word].add(other_range_word)
    return dict(related_terms)


def list_lexicon_words() -> list[str]:
    keyed_lists = [*LEXICON["equivalents"].items(), *LEXICON["categories"].items()]
    word_lists = [*LEXICON["related"], *([key, *words] for key, words in keyed_lists)]
    return " ".join([LEXICON["stop_words"], *map(" ".join, word_lists)]).split()


EVERYDAY_WORDS = frozenset(LEXICON["everyday_words"].split())
STOP_TERMS = frozenset(stem_words(LEXICON["stop_words"]))
WEAK_TERMS = frozenset(stem_words(LEXICON["weak_words"]))
TERM_FACTORS = {
    **dict.fromkeys(WEAK_TERMS, WEAK_TERM_FACTOR),
    **dict.fromkeys(stem_words(LEXICON["strong_words"]), STRONG_TERM_FACTOR),
}
MODIFIER_TERMS = WEAK_TERMS | {*stem_words(LEXICON["modifiers"]), *DURATION_WORDS}
RELATED_TERMS = build_related_terms()
REPLACEMENTS = {
    stem_words(variant): stem_words(key)
    for key, variants in LEXICON["equivalents"].items()
    for variant in variants
}
WORD_REPLACEMENTS = {variant[0]: key for variant, key in REPLACEMENTS.items() if len(variant) == 1}


def replace_words(stems: Iterable[str]) -> Terms:
    return tuple(term for stem in stems for term in WORD_REPLACEMENTS.get(stem, (stem,)))


EXPRESSION_TABLE = PhraseTable(
    {replace_words(variant): key for variant, key in REPLACEMENTS.items() if len(variant) > 1}
)


def replace_equivalents(words: Iterable[str]) -> list[str]:
    """Return the stems of `words`, with each variant replaced by its key."""
    stems: list[str] = []
    for stem, key in EXPRESSION_TABLE.split_stems(replace_words(map(stem_word, words))):
        stems += [stem] if key is None else key
    return stems


def extract_terms(words: Iterable[str]) -> list[str]:
    return [term for term in replace_equivalents(words) if len(term) > 1 and term not in STOP_TERMS]
