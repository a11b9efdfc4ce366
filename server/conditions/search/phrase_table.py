"""Longest-match lookup of phrases in a sequence of stems."""

from collections.abc import Iterator, Sequence
from typing import Generic, TypeVar

Value = TypeVar("Value")


class PhraseTable(Generic[Value]):
    def __init__(self, values_by_phrase: dict[tuple[str, ...], Value]) -> None:
        self.values_by_phrase = values_by_phrase
        # The length of the longest phrase that starts with each stem.
        self.max_lengths = {phrase[0]: len(phrase) for phrase in sorted(values_by_phrase, key=len)}

    def split_stems(self, stems: Sequence[str]) -> Iterator[tuple[str, Value | None]]:
        """Yield the first stem and value of each phrase, and each other stem with None."""
        index = 0
        while index < len(stems):
            phrase = tuple(stems[index : index + self.max_lengths.get(stems[index], 0)])
            while phrase and phrase not in self.values_by_phrase:
                phrase = phrase[:-1]
            yield stems[index], self.values_by_phrase.get(phrase)
            index += len(phrase) or 1
