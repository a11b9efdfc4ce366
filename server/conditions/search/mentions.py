"""Detection of whole phrases inside a longer query, such as "cough blue lips runny nose"."""

from collections import defaultdict
from collections.abc import Iterable, Set
from dataclasses import dataclass

from conditions.search.negation import NEGATION
from conditions.search.postings import Phrase, normalize_terms
from conditions.search.query import QueryTerm
from conditions.search.terms import MODIFIER_TERMS, Terms

MAX_MENTION_TERM_COUNT = 6
MIN_URGENT_PHRASE_FRACTION = 0.7


@dataclass(frozen=True)
class Mention:
    """Consecutive query terms that are, in any order, all the terms of `phrase`."""

    phrase: Phrase
    term_indexes: frozenset[int]


class MentionIndex:
    def __init__(self, phrases: Iterable[Phrase]) -> None:
        self.phrases_by_term_set: dict[Terms, tuple[Phrase, ...]] = defaultdict(tuple)
        # A document is listed once for each of its phrases that has the term.
        self.document_ids_by_term: dict[str, list[str]] = defaultdict(list)
        for phrase in phrases:
            if not MODIFIER_TERMS.issuperset(phrase.terms):
                self.phrases_by_term_set[phrase.terms] += (phrase,)
            for term in phrase.terms:
                self.document_ids_by_term[term].append(phrase.document_id)

    def list_mentions(self, terms: list[str]) -> list[Mention]:
        """Return the mentions in `terms` that do not directly follow a negation."""
        return [
            Mention(phrase, frozenset(range(start, end)))
            for start in range(len(terms))
            if start == 0 or terms[start - 1] != NEGATION
            for end in range(start + 1, min(start + MAX_MENTION_TERM_COUNT, len(terms)) + 1)
            for phrase in self.phrases_by_term_set.get(normalize_terms(terms[start:end]), ())
        ]

    def is_ambiguous(self, phrase: Phrase, urgent_ids: Set[str]) -> bool:
        """Return whether `phrase` is a single term that harmless phrases share, such as "blue"."""
        term, *other_terms = phrase.terms
        if other_terms:
            return False
        document_ids = self.document_ids_by_term[term]
        urgent_count = sum(document_id in urgent_ids for document_id in document_ids)
        return urgent_count / len(document_ids) < MIN_URGENT_PHRASE_FRACTION

    def is_covered(self, phrase: Phrase, document_id: str) -> bool:
        """Return whether the document has every term of `phrase`, which has no negation."""
        return NEGATION not in phrase.terms and all(
            document_id in self.document_ids_by_term[term] for term in phrase.terms
        )

    def list_longest_phrases(self, query: list[QueryTerm]) -> list[Phrase]:
        """Omit a phrase that is part of a longer one, as "stridor" is of "stridor when crying"."""
        mentions = self.list_mentions([query_term.term for query_term in query])
        return [
            mention.phrase
            for mention in mentions
            if not any(mention.term_indexes < other.term_indexes for other in mentions)
        ]

    def find_urgent_ids(
        self, queries: list[list[QueryTerm]], urgent_ids: Set[str], *, best_id: str
    ) -> set[str]:
        """Return those of `urgent_ids` with a phrase in `queries` that `best_id` does not cover."""
        return {
            phrase.document_id
            for query in queries
            for phrase in self.list_longest_phrases(query)
            if phrase.document_id in urgent_ids
            and not self.is_ambiguous(phrase, urgent_ids)
            and not self.is_covered(phrase, best_id)
        }
