"""An in-memory index of documents, each a set of short phrases."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence, Set
from dataclasses import dataclass
from itertools import chain

from conditions.search.clauses import ClauseSplitter
from conditions.search.mentions import MentionIndex
from conditions.search.patterns import find_pattern_ids
from conditions.search.postings import build_phrase, build_postings
from conditions.search.query import QueryTerm, parse_clauses
from conditions.search.reassurance import BODY_PART_TERMS
from conditions.search.relevance import score_documents
from conditions.search.terms import STOP_TERMS, list_lexicon_words, split_words
from conditions.search.vocabulary import Vocabulary

NAME_WEIGHT = 1.0
SYNONYM_WEIGHT = 0.97
CONTEXT_WEIGHT = 0.7
CLAUSE_FACTOR = 0.7
MIN_URGENT_SCORE = 0.5
URGENT_MARGIN = 0.1
COMMON_BONUS = 0.02
EXACT_MATCH_BONUS = 0.35
MIN_SCORE = 0.33
MIN_FRACTION_OF_BEST_SCORE = 0.4

# Not a symptom of its own in a list, as in "welts on tummy and legs" or "navel is red and hot".
DEPENDENT_TERMS = frozenset(
    [*BODY_PART_TERMS, *STOP_TERMS, "hot", "pain", "red", "sore", "swollen", "tender", "warm"]
)


@dataclass(frozen=True)
class Document:
    id: str
    name: str
    synonyms: Sequence[str]
    # Weaker evidence, such as a description.
    context: Sequence[str]
    is_common: bool

    def list_weighted_texts(self) -> list[tuple[str, float]]:
        return [
            (self.name, NAME_WEIGHT),
            *((text, SYNONYM_WEIGHT) for text in self.synonyms),
            *((text, CONTEXT_WEIGHT) for text in self.context),
        ]


def sort_ids(scores: dict[str, float]) -> list[str]:
    return sorted(scores, key=lambda document_id: (-scores[document_id], document_id))


def find_best_id(scores: dict[str, float]) -> str:
    best_score = max(scores.values(), default=0)
    return min((each for each, score in scores.items() if score == best_score), default="")


class SearchIndex:
    def __init__(self, documents: Sequence[Document], *, other_valid_words: Iterable[str]) -> None:
        self.common_ids = {document.id for document in documents if document.is_common}
        self.ids_by_exact_text: dict[str, tuple[str, ...]] = defaultdict(tuple)
        word_counts = Counter(list_lexicon_words())
        phrases = []
        for document in documents:
            # Its texts share this tuple, which takes less memory than a list for each.
            own_ids = (document.id,)
            for text, weight in document.list_weighted_texts():
                words = split_words(text)
                word_counts.update(words)
                phrases.append(build_phrase(document_id=document.id, words=words, weight=weight))
                if words and weight > CONTEXT_WEIGHT:
                    self.ids_by_exact_text[" ".join(words)] += own_ids
        self.vocabulary = Vocabulary(
            words=word_counts.elements(), other_valid_words=other_valid_words
        )
        self.clause_splitter = ClauseSplitter(self.ids_by_exact_text, self.vocabulary)
        self.postings = build_postings(phrases, document_count=len(documents))
        self.mention_index = MentionIndex(each for each in phrases if each.weight > CONTEXT_WEIGHT)

    def score_clause(self, query: list[QueryTerm], urgent_ids: Set[str]) -> dict[str, float]:
        """Score one item of a list. A clear match with an urgent document outranks other items."""
        if all(each.term in DEPENDENT_TERMS for each in query):
            return {}
        scores = score_documents(self.postings, query)
        best_id = find_best_id(scores)
        if best_id in urgent_ids and scores[best_id] >= MIN_URGENT_SCORE:
            scores[best_id] = 1 + URGENT_MARGIN * scores[best_id]
        return {document_id: CLAUSE_FACTOR * score for document_id, score in scores.items()}

    def score_clauses(
        self, queries: list[list[QueryTerm]], urgent_ids: Set[str]
    ) -> dict[str, float]:
        """Score `queries` as one phrase ("pale, cold skin") and as a list ("fever, rash")."""
        scores = score_documents(self.postings, [term for query in queries for term in query])
        if len(queries) > 1:
            for query in queries:
                for document_id, score in self.score_clause(query, urgent_ids).items():
                    scores[document_id] = max(scores.get(document_id, 0), score)
        return scores

    def search(
        self, text: str, *, allowed_ids: Set[str], urgent_ids: Set[str] = frozenset()
    ) -> list[str]:
        """Return those of `allowed_ids` whose document matches `text`, best first.

        `urgent_ids` is a subset of `allowed_ids`. Those with a phrase or pattern in `text` lead.
        """
        clauses = self.clause_splitter.split_text(text)
        queries = parse_clauses(clauses, self.vocabulary)
        relevances = self.score_clauses(queries, urgent_ids)
        exact_ids = self.ids_by_exact_text.get(" ".join(chain(*clauses)), ())
        scores = {
            document_id: relevances.get(document_id, 0)
            + COMMON_BONUS * (document_id in self.common_ids)
            + EXACT_MATCH_BONUS * (document_id in exact_ids)
            for document_id in (relevances.keys() | exact_ids) & allowed_ids
        }
        min_score = max(MIN_SCORE, MIN_FRACTION_OF_BEST_SCORE * max(scores.values(), default=0))
        hit_ids = sort_ids({each: score for each, score in scores.items() if score >= min_score})
        if exact_ids or not urgent_ids:
            return hit_ids
        corrected_clauses = [list(map(self.vocabulary.correct_spelling, each)) for each in clauses]
        pattern_ids = find_pattern_ids(corrected_clauses).intersection(urgent_ids)
        best_pattern_id = find_best_id({each: scores.get(each, 0) for each in pattern_ids})
        best_id = best_pattern_id or next(iter(hit_ids), "")
        if not pattern_ids and best_id in urgent_ids:
            return hit_ids
        mentioned_ids = self.mention_index.find_urgent_ids(queries, urgent_ids, best_id=best_id)
        first_ids = sort_ids({each: scores.get(each, 0) for each in pattern_ids | mentioned_ids})
        return list(dict.fromkeys([*first_ids, *hit_ids]))
