"""Conversion of text to terms: stems, with equivalents unified and stop words removed."""

import re
from collections import defaultdict
from collections.abc import Iterable
from functools import lru_cache
from pathlib import Path

import snowballstemmer
import yaml

from conditions.search.measurements import DURATION_WORDS, RELATED_RANGES, replace_measurements
from core.text_search import normalize_search_text

Terms = tuple[str, ...]

# Every word of the lexicon is stemmed, so regular inflections need no entry.
LEXICON = {
    name: section
    for path in Path(__file__).with_name("lexicon").glob("*.yaml")
    for name, section in yaml.load(path.read_bytes(), yaml.CSafeLoader).items()
}
SHORTHAND_PATTERN = re.compile(
    rf"(?<![a-z])(?:{'|'.join(map(re.escape, LEXICON['shorthand']))})(?![a-z])"
)
MAX_VARIANT_WORD_COUNT = 5
WEAK_TERM_FACTOR = 0.4
STRONG_TERM_FACTOR = 1.5


def standardize_text(text: str) -> str:
    """Return `text` in lowercase, with its shorthand expanded and its measurements replaced."""
    text = " ".join(text.lower().split())
    text = SHORTHAND_PATTERN.sub(lambda match: f" {LEXICON['shorthand'][match[0]]} ", text)
    return replace_measurements(text)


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


EXPRESSION_REPLACEMENTS = {
    replace_words(variant): key for variant, key in REPLACEMENTS.items() if len(variant) > 1
}


def replace_expressions(stems: Terms) -> list[str]:
    """Replace the variants of several words from left to right, preferring the longest."""
    terms: list[str] = []
    while stems:
        prefixes = (stems[:size] for size in range(MAX_VARIANT_WORD_COUNT, 1, -1))
        variant = next((each for each in prefixes if each in EXPRESSION_REPLACEMENTS), stems[:1])
        terms += EXPRESSION_REPLACEMENTS.get(variant, variant)
        stems = stems[len(variant) :]
    return terms


def extract_terms(words: Iterable[str]) -> list[str]:
    terms = replace_expressions(replace_words(map(stem_word, words)))
    return [term for term in terms if len(term) > 1 and term not in STOP_TERMS]
