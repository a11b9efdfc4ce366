"""Division of typed text into clauses, each of which may name another symptom."""

import re
from collections.abc import Iterable
from itertools import chain

from conditions.search.terms import LEXICON, standardize_text
from conditions.search.vocabulary import Vocabulary
from core.text_search import normalize_search_text

PUNCTUATION_PATTERN = re.compile(r"[;&+!?]|[,.](?!\d)")
BOUNDARY_WORDS = frozenset(LEXICON["boundary_words"].split())
# A clause does not end with one of these.
LINKING_WORDS = BOUNDARY_WORDS.union(LEXICON["subordinating_words"].split())


class ClauseSplitter:
    def __init__(self, indexed_texts: Iterable[str], vocabulary: Vocabulary) -> None:
        self.vocabulary = vocabulary
        texts = chain(indexed_texts, *LEXICON["equivalents"].values())
        # Each boundary word inside a phrase, with its neighbors: ("cold", "and", "clammy").
        self.indexed_trigrams = {
            tuple(words[index - 1 : index + 2])
            for words in map(str.split, texts)
            for index in range(1, len(words) - 1)
            if words[index] in BOUNDARY_WORDS
        }

    def is_boundary(self, words: list[str], index: int) -> bool:
        return (
            words[index] in BOUNDARY_WORDS
            and words[index - 1] not in LINKING_WORDS
            and tuple(words[index - 1 : index + 2]) not in self.indexed_trigrams
        )

    def split_text(self, text: str) -> list[list[str]]:
        """Return the words of each clause of `text`."""
        clauses: list[list[str]] = []
        for segment in PUNCTUATION_PATTERN.split(standardize_text(text)):
            words = self.vocabulary.split_compounds(normalize_search_text(segment).split())
            for index, word in enumerate(words):
                if index == 0 or self.is_boundary(words, index):
                    clauses.append([])
                clauses[-1].append(word)
        return clauses
