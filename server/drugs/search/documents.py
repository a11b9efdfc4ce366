"""The searchable form of one drug, and the JSON document that the index stores for it.

A document takes about a sixth of the memory of the objects that it encodes.
"""

import json
from typing import Any, NamedTuple

from drugs.models import SUMMARY_FIELDS
from drugs.search.words import split_words

MAX_JOINED_NAME_LENGTH = 12

# A name as it is spelled, and the words that find it.
IndexedName = tuple[str, list[str]]


class IndexedDrug(NamedTuple):
    # In the order of SUMMARY_FIELDS, so that a search needs no second query.
    summary_values: list[Any]
    has_note: bool
    names: list[IndexedName]
    joined_names: list[IndexedName]
    # The words of the category and the forms.
    other_words: list[str]

    def build_summary(self) -> dict[str, Any]:
        return dict(zip(SUMMARY_FIELDS, self.summary_values, strict=True))

    def list_words(self) -> list[str]:
        name_words = [word for _, words in self.names + self.joined_names for word in words]
        return list(dict.fromkeys(name_words + self.other_words))


def list_names(row: dict[str, Any]) -> list[IndexedName]:
    texts = [row["name"], *row["brand_names"], *row["synonyms"], *row["rxnorm_names"]]
    return [(text, words) for text in dict.fromkeys(texts) if (words := split_words(text))]


def list_joined_names(names: list[IndexedName]) -> list[IndexedName]:
    """Return the short names as one word each, so that "polyvisol" finds Poly-Vi-Sol."""
    return [
        (text, [joined_word])
        for text, words in names
        if len(words) > 1 and len(joined_word := "".join(words)) <= MAX_JOINED_NAME_LENGTH
    ]


def build_document(row: dict[str, Any]) -> str:
    names = list_names(row)
    drug = IndexedDrug(
        summary_values=[row[field] for field in SUMMARY_FIELDS],
        has_note=row["has_note"],
        names=names,
        joined_names=list_joined_names(names),
        other_words=split_words(" ".join([row["category"], *row["forms"]])),
    )
    return json.dumps(drug, separators=(",", ":"))


def parse_document(document: str) -> IndexedDrug:
    return IndexedDrug(*json.loads(document))
