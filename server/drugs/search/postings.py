"""The documents in which each word occurs."""

from array import array
from bisect import bisect_left
from collections import Counter
from collections.abc import Sequence
from itertools import accumulate


class Postings:
    """Holds all lists in one array, which takes a fifth of the memory of a dictionary of lists."""

    def __init__(self, document_counts_by_word: Counter[str]) -> None:
        """Reserve a slice of document_indexes for each word. add_document fills the slices."""
        self.sorted_words = sorted(document_counts_by_word)
        counts = (document_counts_by_word[word] for word in self.sorted_words)
        self.start_offsets = array("I", accumulate(counts, initial=0))
        self.end_offsets = self.start_offsets[:-1]
        self.document_indexes = array("I", [0]) * document_counts_by_word.total()

    def __contains__(self, word: str) -> bool:
        word_index = bisect_left(self.sorted_words, word)
        return word_index < len(self.sorted_words) and self.sorted_words[word_index] == word

    def add_document(self, document_index: int, words: list[str]) -> None:
        for word in words:
            word_index = bisect_left(self.sorted_words, word)
            self.document_indexes[self.end_offsets[word_index]] = document_index
            self.end_offsets[word_index] += 1

    def get_document_indexes(self, indexed_word: str) -> Sequence[int]:
        word_index = bisect_left(self.sorted_words, indexed_word)
        return self.document_indexes[self.start_offsets[word_index] : self.end_offsets[word_index]]
