"""Conversion of text to terms: stems, with equivalents unified and stop words removed."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from functools import lru_cache
from pathlib import Path

import snowballstemmer
import yaml

from conditions.search.measurements import DURATION_WORDS, SHORTER_DURATIONS, replace_measurements
from core.text_search import normalize_search_text

Terms = tuple[str, ...]

LEXICON = yaml.load(Path(__file__).with_name("lexicon.yaml").read_bytes(), yaml.CSafeLoader)
MAX_VARIANT_WORD_COUNT = 4
WEAK_TERM_FACTOR = 0.4
STRONG_TERM_FACTOR = 1.5


def split_words(text: str) -> list[str]:
    return normalize_search_text(replace_measurements(text)).split()


@lru_cache(maxsize=20_000)
def stem_word(word: str) -> str:
    # A stemmer holds state, so threads cannot share one.
    return LEXICON["stems"].get(word) or snowballstemmer.stemmer("english").stemWord(word)


def stem_words(text: str) -> Terms:
    return tuple(stem_word(word) for word in text.split())


def replace_variants(stems: Terms, replacements: Mapping[Terms, Terms]) -> Terms:
    """Apply `replacements` from left to right, preferring the longest variant."""
    result: list[str] = []
    index = 0
    while index < len(stems):
        candidates = (stems[index : index + size] for size in range(MAX_VARIANT_WORD_COUNT, 0, -1))
        variant = next(
            (candidate for candidate in candidates if candidate in replacements), (stems[index],)
        )
        result += replacements.get(variant, variant)
        index += len(variant)
    return tuple(result)


def build_related_terms() -> dict[str, set[str]]:
    related_terms: dict[str, set[str]] = defaultdict(set)
    for words in LEXICON["related"]:
        for word in words:
            related_terms[stem_word(word)].update(stem_word(other) for other in words)
    for category, words in LEXICON["categories"].items():
        for word in words:
            related_terms[stem_word(word)].add(stem_word(category))
    for duration, shorter_durations in SHORTER_DURATIONS.items():
        related_terms[duration].update(shorter_durations)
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
WORD_REPLACEMENTS: dict[Terms, Terms] = {
    variant: key for variant, key in REPLACEMENTS.items() if len(variant) == 1
}
EXPRESSION_REPLACEMENTS = {
    replace_variants(variant, WORD_REPLACEMENTS): key
    for variant, key in REPLACEMENTS.items()
    if len(variant) > 1
}


def extract_terms(words: Iterable[str]) -> list[str]:
    stems = replace_variants(tuple(map(stem_word, words)), WORD_REPLACEMENTS)
    terms = replace_variants(stems, EXPRESSION_REPLACEMENTS)
    return [term for term in terms if term not in STOP_TERMS]
