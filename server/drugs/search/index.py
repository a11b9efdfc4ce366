"""The inverted index of drug names, which each server process keeps in memory."""

import threading
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Q

from drugs.models import SUMMARY_FIELDS, Drug, SearchIndexVersion
from drugs.search.documents import build_document, parse_document
from drugs.search.postings import Postings
from drugs.search.vocabulary import Vocabulary

ROWS_PER_FETCH = 200


@dataclass(frozen=True)
class SearchIndex:
    # In order of priority, which decides between equal scores.
    documents: list[str]
    postings: Postings
    vocabulary: Vocabulary
    # The words that occur only in joined names, categories and forms.
    non_name_words: set[str]

    def is_name_word(self, word: str) -> bool:
        return word in self.postings and word not in self.non_name_words


def load_documents(*, previous_documents: list[str]) -> list[str]:
    """Reuse the equal strings of `previous_documents`, so that a rebuild holds only one copy."""
    rows: Iterable[Any] = (
        Drug.objects.annotate(has_note=~Q(note=""))
        .order_by("-is_common", "-has_note", "ingredients__len", "name")
        .values(*SUMMARY_FIELDS, "synonyms", "rxnorm_names", "has_note")
        .iterator(ROWS_PER_FETCH)
    )
    shared_documents = {document: document for document in previous_documents}
    return [shared_documents.get(document, document) for document in map(build_document, rows)]


def build_search_index(documents: list[str]) -> SearchIndex:
    document_counts_by_word: Counter[str] = Counter()
    non_name_words: set[str] = set()
    written_words: set[str] = set()
    for drug in map(parse_document, documents):
        words = drug.list_words()
        # A word enters non_name_words at its first occurrence, and leaves it with any name.
        non_name_words.update(word for word in words if word not in document_counts_by_word)
        non_name_words.difference_update(*(name_words for _, name_words in drug.names))
        document_counts_by_word.update(words)
        if drug.has_note:
            written_words.update(words)

    postings = Postings(document_counts_by_word)
    for document_index, drug in enumerate(map(parse_document, documents)):
        postings.add_document(document_index, drug.list_words())
    vocabulary = Vocabulary(list(document_counts_by_word), preferred_words=written_words)
    return SearchIndex(documents, postings, vocabulary, non_name_words)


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
                previous_documents = self.index.documents if self.index else []
                documents = load_documents(previous_documents=previous_documents)
                self.index, self.version = build_search_index(documents), version
            return self.index


index_cache = SearchIndexCache()


def get_search_index() -> SearchIndex:
    """Return the current index. It costs one query unless a drug has changed."""
    versions = SearchIndexVersion.objects.values_list("value", flat=True)
    return index_cache.get_index(next(iter(versions), None))
