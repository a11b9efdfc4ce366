"""Spelling correction and completion of typed words."""

from collections import Counter
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA

from conditions.search.terms import EVERYDAY_WORDS, stem_word
from core.spelling import PhoneticEncoder, list_words_with_prefix

MIN_CORRECTED_LENGTH = 3
MIN_SIMILARITY = 0.74
SOUND_WEIGHT = 1.5

# Applied in order, so that words that sound alike get the same key.
PHONETIC_ENCODER = PhoneticEncoder(
    [
        (r"[oa]ugh(?!t)", "of"),
        (r"ph", "f"),
        (r"igh", "i"),
        (r"^[kp]n", "n"),
        (r"(?<=[wr])h|(?<=[aeiou])h$", ""),
        (r"ier", "iar"),
        (r"tch", "ch"),
        (r"ache", "ake"),
        (r"[ts]ion", "shun"),
        (r"c(?=[eiy])|z", "s"),
        (r"ck|c(?!h)|q", "k"),
        (r"x", "ks"),
        (r"oa", "o"),
        (r"oo", "u"),
        (r"ea|ei|ie", "e"),
        (r"e?y", "i"),
        (r"(?<=.[^aeiou])e$", ""),
        (r"(.)\1", r"\1"),
    ]
)


def has_same_first_sound(first_word: str, second_word: str) -> bool:
    return (
        first_word[0] == second_word[0]
        or PHONETIC_ENCODER.build_key(first_word)[0] == PHONETIC_ENCODER.build_key(second_word)[0]
    )


def find_close_indexes(text: str, choices: list[str]) -> list[int]:
    hits = process.extract(
        text, choices, scorer=OSA.normalized_similarity, score_cutoff=MIN_SIMILARITY
    )
    return [index for _, _, index in hits]


def calculate_similarity(first_word: str, second_word: str) -> float:
    """Return the weighted sum of the similarities in spelling and in sound."""
    keys = (PHONETIC_ENCODER.build_key(first_word), PHONETIC_ENCODER.build_key(second_word))
    sound_similarity = OSA.normalized_similarity(*keys)
    return OSA.normalized_similarity(first_word, second_word) + SOUND_WEIGHT * sound_similarity


class Vocabulary:
    def __init__(self, *, words: Iterable[str], other_valid_words: Iterable[str]) -> None:
        """`other_valid_words` are never corrected, and never offered as a correction."""
        self.word_counts = Counter(word for word in words if word.isalpha())
        self.words = sorted(self.word_counts)
        self.phonetic_keys = [PHONETIC_ENCODER.build_key(word) for word in self.words]
        self.stems = {stem_word(word) for word in self.words}
        self.other_valid_words = EVERYDAY_WORDS.union(other_valid_words)

    def is_valid(self, word: str) -> bool:
        return word in self.other_valid_words or stem_word(word) in self.stems

    def list_completions(self, prefix: str) -> list[str]:
        return list_words_with_prefix(self.words, prefix)

    def split_compound(self, word: str) -> list[str]:
        """Return the two words of a compound such as "runnynose", or else only `word`."""
        if self.is_valid(word) or self.list_completions(word):
            return [word]
        indexes = range(MIN_CORRECTED_LENGTH, len(word) - MIN_CORRECTED_LENGTH + 1)
        splits = ([word[:index], word[index:]] for index in indexes)
        parts = next((split for split in splits if self.word_counts.keys() >= set(split)), None)
        return parts if parts and self.correct_spelling(word) == word else [word]

    def correct_spelling(self, word: str) -> str:
        """Return the closest word by spelling and sound, or `word` if it is valid or has none."""
        if len(word) < MIN_CORRECTED_LENGTH or not word.isalpha() or self.is_valid(word):
            return word
        close_indexes = {
            *find_close_indexes(word, self.words),
            *find_close_indexes(PHONETIC_ENCODER.build_key(word), self.phonetic_keys),
        }
        close_words = (self.words[index] for index in sorted(close_indexes))
        return max(
            # A different first sound means another word, such as "zapped" and "slapped".
            (candidate for candidate in close_words if has_same_first_sound(candidate, word)),
            key=lambda candidate: (
                calculate_similarity(candidate, word),
                self.word_counts[candidate],
            ),
            default=word,
        )
