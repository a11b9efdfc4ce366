"""Turns a query into terms: each typed word with the indexed words that it may stand for."""

from collections.abc import Iterable
from dataclasses import dataclass

from drugs.search.index import SearchIndex
from drugs.search.words import LABEL_WORD_WEIGHTS, get_word_weight, split_words

MIN_ABBREVIATION_LENGTH = 3
MIN_JOINED_LENGTH = 5
COMPLETION_SIMILARITY = 0.9
CORRECTION_FACTOR = 0.8


@dataclass(frozen=True, slots=True)
class Term:
    weight: float
    scores_by_word: dict[str, float]
    is_corrected: bool

    def get_best_score(self, words: Iterable[str]) -> float:
        matched_words = self.scores_by_word.keys() & words
        return max(map(self.scores_by_word.__getitem__, matched_words)) if matched_words else 0


def is_split_name(first_word: str, second_word: str, index: SearchIndex) -> bool:
    if first_word in LABEL_WORD_WEIGHTS or second_word in LABEL_WORD_WEIGHTS:
        return False
    joined_word = first_word + second_word
    return len(joined_word) >= MIN_JOINED_LENGTH and index.is_name_word(joined_word)


def join_split_words(words: list[str], index: SearchIndex) -> list[str]:
    """Rejoin a name that was typed as two words, such as "mira lax"."""
    joined_words: list[str] = []
    for word in words:
        if joined_words and is_split_name(joined_words[-1], word, index):
            joined_words[-1] += word
        else:
            joined_words.append(word)
    return joined_words


def build_term(typed_word: str, index: SearchIndex, *, is_last_word: bool) -> Term:
    is_label_word = typed_word in LABEL_WORD_WEIGHTS or typed_word.isdigit()
    may_be_abbreviation = not is_label_word and len(typed_word) >= MIN_ABBREVIATION_LENGTH

    similarities: dict[str, float] = {}
    if is_last_word or may_be_abbreviation:
        completions = index.vocabulary.find_completions(typed_word)
        similarities = dict.fromkeys(completions, COMPLETION_SIMILARITY)
    if typed_word in index.postings:
        similarities[typed_word] = 1

    # A known word is never corrected: hydroxyzine must not suggest hydralazine.
    is_corrected = not similarities and not is_label_word
    if is_corrected:
        corrections = index.vocabulary.find_corrections(typed_word)
        similarities = {word: value * CORRECTION_FACTOR for word, value in corrections.items()}

    weight = get_word_weight(typed_word)
    scores_by_word = {
        word: similarity * min(weight, get_word_weight(word))
        for word, similarity in similarities.items()
    }
    return Term(weight, scores_by_word, is_corrected)


def parse_query(query: str, index: SearchIndex) -> list[Term]:
    words = join_split_words(split_words(query), index)
    return [
        build_term(word, index, is_last_word=word == words[-1]) for word in dict.fromkeys(words)
    ]
