"""Finds the indexed words that an unfinished or misspelled word may stand for."""

import heapq
import re
from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA, JaroWinkler

MAX_COMPLETION_COUNT = 30
CORRECTION_CANDIDATE_COUNT = 10
MIN_CORRECTION_LENGTH = 4
MIN_CORRECTION_SIMILARITY = 0.72
MIN_UNFINISHED_CORRECTION_LENGTH = 5
UNFINISHED_CORRECTION_FACTOR = 0.85

PHONETIC_RULES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        ("ph", "f"),
        ("^x|z|c(?=[eiy])", "s"),
        ("x", "ks"),
        ("[cq]", "k"),
        ("(?<=.)(h|e$)", ""),
        ("[aeiouy]", "a"),
        (r"(.)\1+", r"\1"),
    ]
]


def build_phonetic_key(word: str) -> str:
    """Return a key that is equal for words that sound alike, such as zertec and zyrtec."""
    for pattern, replacement in PHONETIC_RULES:
        word = pattern.sub(replacement, word)
    return word


class Vocabulary:
    def __init__(self, words: Iterable[str]) -> None:
        """`words` is in order of priority, which decides among too many completions."""
        self.phonetic_keys = {word: build_phonetic_key(word) for word in words}
        self.priorities = {word: index for index, word in enumerate(self.phonetic_keys)}
        self.sorted_words = sorted(self.phonetic_keys)
        self.keys_by_initial: dict[str, dict[str, str]] = defaultdict(dict)
        for word, key in self.phonetic_keys.items():
            self.keys_by_initial[key[0]][word] = key

    def find_completions(self, prefix: str) -> list[str]:
        start = bisect_left(self.sorted_words, prefix)
        end = bisect_right(self.sorted_words, prefix, key=lambda word: word[: len(prefix)])
        words = self.sorted_words[start:end]
        return heapq.nsmallest(MAX_COMPLETION_COUNT, words, key=self.priorities.__getitem__)

    def find_corrections(self, typed_word: str) -> dict[str, float]:
        """Return the words that resemble `typed_word`, each with a similarity of up to 1."""
        if len(typed_word) < MIN_CORRECTION_LENGTH:
            return {}
        # Only words with the same first sound are compared, so a swap there needs a second try.
        swapped_word = typed_word[1] + typed_word[0] + typed_word[2:]
        return self.find_similar_words(typed_word) or self.find_similar_words(swapped_word)

    def find_similar_words(self, typed_word: str) -> dict[str, float]:
        typed_key = build_phonetic_key(typed_word)
        candidates = process.extract(
            typed_key,
            self.keys_by_initial.get(typed_key[0], {}),
            scorer=JaroWinkler.normalized_similarity,
            score_cutoff=MIN_CORRECTION_SIMILARITY,
            limit=CORRECTION_CANDIDATE_COUNT,
        )

        def calculate_similarity(word: str, key: str) -> float:
            spelling_similarity = OSA.normalized_similarity(typed_word, word)
            return (spelling_similarity + OSA.normalized_similarity(typed_key, key)) / 2

        similarities = {}
        for key, _, word in candidates:
            similarity = calculate_similarity(word, key)
            if len(typed_word) >= MIN_UNFINISHED_CORRECTION_LENGTH:
                start_similarity = calculate_similarity(
                    word[: len(typed_word)], key[: len(typed_key)]
                )
                similarity = max(similarity, start_similarity * UNFINISHED_CORRECTION_FACTOR)
            if similarity >= MIN_CORRECTION_SIMILARITY:
                similarities[word] = similarity
        return similarities
