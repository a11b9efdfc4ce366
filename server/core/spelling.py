"""Building blocks for spelling correction and completion. Each search has its own rules."""

import re
from bisect import bisect_left, bisect_right
from collections.abc import Iterable


class PhoneticEncoder:
    """Gives words that sound alike the same key. `rules` are ordered (pattern, replacement)."""

    def __init__(self, rules: Iterable[tuple[str, str]]) -> None:
        self.rules = [(re.compile(pattern), replacement) for pattern, replacement in rules]

    def build_key(self, word: str) -> str:
        for pattern, replacement in self.rules:
            word = pattern.sub(replacement, word)
        return word


def list_words_with_prefix(sorted_words: list[str], prefix: str) -> list[str]:
    start = bisect_left(sorted_words, prefix)
    end = bisect_right(sorted_words, prefix, key=lambda word: word[: len(prefix)])
    return sorted_words[start:end]
