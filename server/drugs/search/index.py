"""The inverted index of drug names, which each server process keeps in memory."""

import sys
import threading
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Q

from drugs.models import SUMMARY_FIELDS, Drug, SearchIndexVersion
from drugs.search.vocabulary import Vocabulary
from drugs.search.words import split_words

MAX_JOINED_NAME_LENGTH = 12


@dataclass(frozen=True, slots=True)
class IndexedName:
    text: str
    words: tuple[str, ...]


@dataclass(frozen=True, slots=True)
class IndexedDrug:
    # The values of SUMMARY_FIELDS, so that a search needs no second query.
    summary: dict[str, Any]
    has_note: bool
    # The names as they are spelled, followed by those of list_joined_names.
    names: list[IndexedName]
    spelled_name_count: int
    # The words of every name, the category and the forms.
    words: tuple[str, ...]
    row_hash: int


@dataclass(frozen=True)
class SearchIndex:
    # In order of priority, which decides between equal scores.
    drugs: list[IndexedDrug]
    drug_indexes_by_word: dict[str, list[int]]
    vocabulary: Vocabulary
    # The words that occur in a name as it is spelled, without those of list_joined_names.
    name_words: set[str]


def split_shared_words(text: str) -> tuple[str, ...]:
    """Intern the words, so that memory holds each of them once."""
    return tuple(map(sys.intern, split_words(text)))


def list_names(row: dict[str, Any]) -> list[IndexedName]:
    texts = [row["name"], *row["brand_names"], *row["synonyms"], *row["rxnorm_names"]]
    names = [IndexedName(text, split_shared_words(text)) for text in dict.fromkeys(texts)]
    return [name for name in names if name.words]


def list_joined_names(names: list[IndexedName]) -> list[IndexedName]:
    """Return the short names as one word each, so that "polyvisol" finds Poly-Vi-Sol."""
    return [
        IndexedName(name.text, (joined_word,))
        for name in names
        if len(name.words) > 1 and len(joined_word := "".join(name.words)) <= MAX_JOINED_NAME_LENGTH
    ]


def build_indexed_drug(row: dict[str, Any]) -> IndexedDrug:
    spelled_names = list_names(row)
    names = spelled_names + list_joined_names(spelled_names)
    words = [word for name in names for word in name.words]
    words += split_shared_words(" ".join([row["category"], *row["forms"]]))
    return IndexedDrug(
        summary={field: row[field] for field in SUMMARY_FIELDS},
        has_note=row["has_note"],
        names=names,
        spelled_name_count=len(spelled_names),
        words=tuple(dict.fromkeys(words)),
        row_hash=hash(repr(row)),
    )


def load_indexed_drugs(*, previous_drugs: list[IndexedDrug]) -> list[IndexedDrug]:
    """Reuse those of `previous_drugs` whose row has not changed."""
    rows: Iterable[Any] = (
        Drug.objects.annotate(has_note=~Q(note=""))
        .order_by("-is_common", "-has_note", "ingredients__len", "name")
        .values(*SUMMARY_FIELDS, "synonyms", "rxnorm_names", "has_note")
        .iterator()
    )
    drugs_by_row_hash = {drug.row_hash: drug for drug in previous_drugs}
    return [drugs_by_row_hash.get(hash(repr(row))) or build_indexed_drug(row) for row in rows]


def build_search_index(drugs: list[IndexedDrug]) -> SearchIndex:
    drug_indexes_by_word = defaultdict(list)
    name_words: set[str] = set()
    for drug_index, drug in enumerate(drugs):
        for name in drug.names[: drug.spelled_name_count]:
            name_words.update(name.words)
        for word in drug.words:
            drug_indexes_by_word[word].append(drug_index)
    written_words = {word for drug in drugs if drug.has_note for word in drug.words}
    vocabulary = Vocabulary(drug_indexes_by_word, preferred_words=written_words)
    return SearchIndex(drugs, dict(drug_indexes_by_word), vocabulary, name_words)


class SearchIndexCache:
    """One thread rebuilds an outdated index, while the others keep searching the previous one."""

    def __init__(self) -> None:
        self.build_lock = threading.Lock()
        self.index: SearchIndex | None = None
        self.version: UUID | None = None

    def get_index(self, version: UUID | None) -> SearchIndex:
        if self.index and self.build_lock.locked():
            return self.index
        with self.build_lock:
            if self.index is None or self.version != version:
                drugs = load_indexed_drugs(previous_drugs=self.index.drugs if self.index else [])
                self.index, self.version = build_search_index(drugs), version
            return self.index


index_cache = SearchIndexCache()


def get_search_index() -> SearchIndex:
    """Return the current index. It costs one query unless a drug has changed."""
    return index_cache.get_index(SearchIndexVersion.objects.values_list("value", flat=True).first())
