"""Product search: PostgreSQL full-text search, with spelling correction when nothing matches."""

from django.contrib.postgres.aggregates import StringAgg
from django.contrib.postgres.search import SearchQuery, SearchRank
from django.db.models import F, QuerySet, Value
from rapidfuzz import process
from rapidfuzz.distance import OSA

from core.text_search import normalize_search_text
from store.models import Product, SearchWord

MAX_WORD_COUNT = 10
MIN_LENGTH_FOR_ONE_EDIT = 4
MIN_LENGTH_FOR_TWO_EDITS = 7


def build_all_words_query(words: list[str]) -> SearchQuery:
    """Match every word. The last one can also be the prefix of a word in the name or keywords."""
    *leading_words, last_word = words
    complete_word = SearchQuery(last_word, config="english")
    prefix = SearchQuery(f"{last_word}:*AB", config="simple", search_type="raw")
    return SearchQuery(" ".join(leading_words), config="english") & (complete_word | prefix)


def build_any_word_query(words: list[str]) -> SearchQuery:
    """Match at least one word in the name or keywords."""
    terms = " | ".join(f"{word}:AB" for word in words)
    return SearchQuery(terms, config="english", search_type="raw")


def correct_word(*, word: str, vocabulary: list[str]) -> str:
    if len(word) < MIN_LENGTH_FOR_ONE_EDIT:
        return word
    max_edit_count = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    match = process.extractOne(word, vocabulary, scorer=OSA.distance, score_cutoff=max_edit_count)
    return match[0] if match else word


def correct_words(words: list[str]) -> list[str]:
    # One string transfers several times faster than one row for each word.
    joined = SearchWord.objects.aggregate(words=StringAgg("word", " ", default=Value("")))
    vocabulary = joined["words"].split()
    return [correct_word(word=word, vocabulary=vocabulary) for word in words]


def choose_query(*, products: QuerySet[Product], words: list[str]) -> SearchQuery:
    """Return the strictest query that matches one of `products`."""
    query = build_all_words_query(words)
    if products.filter(search_vector=query).exists():
        return query
    corrected_words = correct_words(words)
    if len(words) > 1 and corrected_words != words:
        query = build_all_words_query(corrected_words)
        if products.filter(search_vector=query).exists():
            return query
    return build_any_word_query(corrected_words)


def search_products(*, products: QuerySet[Product], text: str) -> QuerySet[Product]:
    """Return the `products` that match `text`, best match first."""
    words = normalize_search_text(text).split()[:MAX_WORD_COUNT]
    if not words:
        return products.none()
    query = choose_query(products=products, words=words)
    rank = SearchRank(F("search_vector"), query)
    return products.filter(search_vector=query).order_by(rank.desc(), "position", "id")
