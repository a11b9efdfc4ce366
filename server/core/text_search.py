"""Input handling that every text search shares."""

import re
import unicodedata

from rest_framework import serializers

MAX_QUERY_LENGTH = 200
# Arguments of PostgreSQL's translate(), for generated columns, which cannot call unaccent().
ACCENTED_LETTERS = "àáâãäåçèéêëìíîïñòóôõöùúûü"
UNACCENTED_LETTERS = "aaaaaaceeeeiiiinooooouuuu"


def normalize_search_text(text: str) -> str:
    """Return `text` as lowercase words without accents, apostrophes or punctuation."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return " ".join(re.findall(r"[^\W_]+", re.sub(r"['’‘`]", "", unaccented)))


def normalize_label(text: str) -> str:
    """Return the same string for "Member ID", "memberId" and "member_id"."""
    return normalize_search_text(text).replace(" ", "")


class SearchQuerySerializer(serializers.Serializer):
    q = serializers.CharField(
        max_length=MAX_QUERY_LENGTH,
        allow_blank=True,
        default="",
        error_messages={"max_length": "Shorten your search to {max_length} characters or fewer."},
    )
