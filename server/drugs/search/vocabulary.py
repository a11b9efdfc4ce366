"""Finds the indexed words that an unfinished or misspelled word may stand for."""

import heapq
from array import array
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Callable

from rapidfuzz import process
from rapidfuzz.distance import OSA, JaroWinkler

from core.spelling import PhoneticEncoder, list_words_with_prefix

MAX_COMPLETION_COUNT = 30
CORRECTION_CANDIDATE_COUNT = 8
MIN_CANDIDATE_SIMILARITY = 0.6
MIN_CORRECTION_LENGTH = 4
MIN_CORRECTION_SIMILARITY = 0.72
MIN_UNFINISHED_CORRECTION_LENGTH = 5
UNFINISHED_CORRECTION_FACTOR = 0.88

PHONETIC_ENCODER = PhoneticEncoder(
    [
        ("ph", "f"),
        ("^x|z|c(?=[eiy])", "s"),
        ("x", "ks"),
        ("[cq]", "k"),
        ("(?<=.)(h|e$)", ""),
        ("[aeiouy]", "a"),
        (r"(.)\1+", r"\1"),
    ]
)


def find_nearest_keys(typed_key: str, keys: list[str], scorer: Callable[..., float]) -> list[str]:
    matches = process.extract(
        typed_key,
        keys,
        scorer=scorer,
        score_cutoff=MIN_CANDIDATE_SIMILARITY,
        limit=CORRECTION_CANDIDATE_COUNT,
    )
    return [key for key, _, _ in matches]


def calculate_similarity(typed_word: str, typed_key: str, word: str, key: str) -> float:
    """Compare spelling and sound with the whole of `word`, and with its start."""

    def compare_with(other_word: str, other_key: str) -> float:
        spelling_similarity = OSA.normalized_similarity(typed_word, other_word)
        sound_similarity = OSA.normalized_similarity(typed_key, other_key)
        # A mistyped letter can change the sound entirely, so the sound only ever raises the result.
        return max(spelling_similarity, (spelling_similarity + sound_similarity) / 2)

    if len(typed_word) < MIN_UNFINISHED_CORRECTION_LENGTH:
        return compare_with(word, key)
    start_similarity = compare_with(word[: len(typed_word)], key[: len(typed_key)])
    return max(compare_with(word, key), start_similarity * UNFINISHED_CORRECTION_FACTOR)


class Vocabulary:
    def __init__(self, words: list[str], *, preferred_words: set[str]) -> None:
        """`words` is in order of priority, which decides among too many completions."""
        self.sorted_words = sorted(words)
        # For each of sorted_words, its index in `words`.
        self.priorities = array("I", [0]) * len(words)
        # Most keys have one word, and a tuple of one is half the size of a list.
        self.words_by_key: dict[str, tuple[str, ...]] = defaultdict(tuple)
        for priority, word in enumerate(words):
            self.priorities[bisect_left(self.sorted_words, word)] = priority
            self.words_by_key[PHONETIC_ENCODER.build_key(word)] += (word,)

        # A typed word is compared with every preferred word, but with the rest only if they
        # start with the same sound.
        self.preferred_keys: list[str] = []
        self.other_keys_by_initial: dict[str, list[str]] = defaultdict(list)
        for key, key_words in self.words_by_key.items():
            if preferred_words.isdisjoint(key_words):
                self.other_keys_by_initial[key[0]].append(key)
            else:
                self.preferred_keys.append(key)

    def find_completions(self, prefix: str) -> list[str]:
        words = list_words_with_prefix(self.sorted_words, prefix)
        start_index = bisect_left(self.sorted_words, prefix)
        indexes = range(start_index, start_index + len(words))
        best_indexes = heapq.nsmallest(MAX_COMPLETION_COUNT, indexes, self.priorities.__getitem__)
        return [self.sorted_words[index] for index in best_indexes]

    def find_similar_keys(self, typed_key: str) -> set[str]:
        other_keys = self.other_keys_by_initial.get(typed_key[0], [])
        return {
            *find_nearest_keys(typed_key, self.preferred_keys, OSA.normalized_similarity),
            *find_nearest_keys(typed_key, other_keys, OSA.normalized_similarity),
            # Jaro-Winkler rewards a common prefix, so it finds the keys of unfinished words.
            *find_nearest_keys(typed_key, self.preferred_keys, JaroWinkler.normalized_similarity),
        }

    def find_corrections(self, typed_word: str) -> dict[str, float]:
        """Return the words that resemble `typed_word`, each with a similarity of up to 1."""
        if len(typed_word) < MIN_CORRECTION_LENGTH:
            return {}
        typed_key = PHONETIC_ENCODER.build_key(typed_word)
        similarities = {
            word: calculate_similarity(typed_word, typed_key, word, key)
            for key in self.find_similar_keys(typed_key)
            for word in self.words_by_key[key]
        }
        return {
            word: similarity
            for word, similarity in similarities.items()
            if similarity >= MIN_CORRECTION_SIMILARITY
        }
