"""The inverted index of drug names, which each server process keeps in memory."""

import threading
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache
from typing import Any
from uuid import UUID

from django.db.models import Q

from drugs.models import SUMMARY_FIELDS, Drug, SearchIndexVersion
from drugs.search.vocabulary import Vocabulary
from drugs.search.words import split_words

MAX_JOINED_NAME_LENGTH = 12

build_lock = threading.Lock()


@dataclass(frozen=True, slots=True)
class IndexedName:
    text: str
    words: tuple[str, ...]


@dataclass(frozen=True, slots=True)
class IndexedDrug:
    # The values of SUMMARY_FIELDS, so that a search needs no second query.
    summary: dict[str, Any]
    has_note: bool
    names: list[IndexedName]
    # The words of every name, the category and the forms.
    words: tuple[str, ...]


@dataclass(frozen=True)
class SearchIndex:
    # In order of priority, which decides between equal scores.
    drugs: list[IndexedDrug]
    drug_indexes_by_word: dict[str, list[int]]
    vocabulary: Vocabulary
    # The words that occur in a name as it is spelled, without those of list_joined_names.
    name_words: set[str]


def list_names(row: dict[str, Any]) -> list[IndexedName]:
    texts = [row["name"], *row["brand_names"], *row["synonyms"], *row["rxnorm_names"]]
    names = [IndexedName(text, tuple(split_words(text))) for text in dict.fromkeys(texts)]
    return [name for name in names if name.words]


def list_joined_names(names: list[IndexedName]) -> list[IndexedName]:
    """Return the short names as one word each, so that "polyvisol" finds Poly-Vi-Sol."""
    return [
        IndexedName(name.text, (joined_word,))
        for name in names
        if len(name.words) > 1 and len(joined_word := "".join(name.words)) <= MAX_JOINED_NAME_LENGTH
    ]


@lru_cache(maxsize=1)
def build_search_index(version: UUID | None) -> SearchIndex:
    """`version` is only the cache key."""
    rows: Iterable[Any] = (
        Drug.objects.annotate(has_note=~Q(note=""))
        .order_by("-is_common", "-has_note", "ingredients__len", "name")
        .values(*SUMMARY_FIELDS, "synonyms", "rxnorm_names", "has_note")
    )
    drugs: list[IndexedDrug] = []
    drug_indexes_by_word = defaultdict(list)
    name_words: set[str] = set()
    for drug_index, row in enumerate(rows):
        names = list_names(row)
        name_words.update(word for name in names for word in name.words)
        names += list_joined_names(names)
        words = [word for name in names for word in name.words]
        words += split_words(" ".join([row["category"], *row["forms"]]))
        summary = {field: row[field] for field in SUMMARY_FIELDS}
        drug = IndexedDrug(summary, row["has_note"], names, tuple(dict.fromkeys(words)))
        drugs.append(drug)
        for word in drug.words:
            drug_indexes_by_word[word].append(drug_index)
    written_words = {word for drug in drugs if drug.has_note for word in drug.words}
    vocabulary = Vocabulary(drug_indexes_by_word, preferred_words=written_words)
    return SearchIndex(drugs, dict(drug_indexes_by_word), vocabulary, name_words)


def get_search_index() -> SearchIndex:
    """Return the current index. It costs one query unless a drug has changed."""
    version = SearchIndexVersion.objects.values_list("value", flat=True).first()
    with build_lock:
        return build_search_index(version)
