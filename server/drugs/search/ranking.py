"""Ranks drugs for a query. docs/drugs.md describes the rules."""

import heapq
from collections import defaultdict
from dataclasses import dataclass

from drugs.search.documents import IndexedDrug, parse_document
from drugs.search.index import SearchIndex, get_search_index
from drugs.search.terms import Term, parse_query
from drugs.search.words import PACKAGING_WEIGHT, get_word_weight

MAX_CANDIDATE_COUNT = 20
MAX_RESULT_COUNT = 12
MAX_SUGGESTION_COUNT = 5
MIN_FRACTION_OF_BEST_SCORE = 0.6

# Applies to a term that matches the drug's category, forms or another of its names.
OUTSIDE_NAME_FACTOR = 0.8
NO_NOTE_FACTOR = 0.95
INCOMPLETE_NAME_PENALTY = 0.08
MISSING_WEIGHT_PENALTY = 0.07

# Relative to the heaviest matched term. Beside a name, a qualifier reaches it and a salt does not.
SIGNIFICANT_WEIGHT_FRACTION = 0.25


@dataclass(frozen=True, slots=True)
class DrugMatch:
    drug: IndexedDrug
    # None when only the category or a form matched.
    matched_name: str | None
    is_suggestion: bool
    score: float


def select_candidates(terms: list[Term], index: SearchIndex) -> list[IndexedDrug]:
    """Return the drugs with the highest sum of term scores, in the index's order of priority."""
    totals: dict[int, float] = defaultdict(float)
    for term in terms:
        best_scores: dict[int, float] = {}
        for word, score in sorted(term.scores_by_word.items(), key=lambda item: item[1]):
            best_scores.update(dict.fromkeys(index.postings.get_document_indexes(word), score))
        for document_index, score in best_scores.items():
            totals[document_index] += score
    best_indexes = heapq.nlargest(MAX_CANDIDATE_COUNT, sorted(totals), key=totals.__getitem__)
    documents = [index.documents[document_index] for document_index in sorted(best_indexes)]
    return [parse_document(document) for document in documents]


def calculate_completeness(name_words: list[str], matched_words: set[str]) -> float:
    """Return a factor that is 1 when each of name_words is in matched_words."""
    missing_weights = [get_word_weight(word) for word in name_words if word not in matched_words]
    if not missing_weights:
        return 1
    missing_fraction = sum(missing_weights) / sum(map(get_word_weight, name_words))
    penalty = INCOMPLETE_NAME_PENALTY if max(missing_weights) > PACKAGING_WEIGHT else 0
    return 1 - penalty - MISSING_WEIGHT_PENALTY * missing_fraction


def is_uncertain_match(matched_terms: list[Term], unmatched_terms: list[Term]) -> bool:
    """Return whether a spelling was corrected or a significant word matched nothing."""
    significant_weight = SIGNIFICANT_WEIGHT_FRACTION * max(term.weight for term in matched_terms)
    return any(term.is_corrected for term in matched_terms) or any(
        term.weight >= significant_weight for term in unmatched_terms
    )


def match_drug(drug: IndexedDrug, terms: list[Term], matched_words: set[str]) -> DrugMatch | None:
    drug_words = matched_words.intersection(drug.list_words())
    scored_terms = [(term, term.get_best_score(drug_words)) for term in terms]
    is_suggestion = is_uncertain_match(
        matched_terms=[term for term, score in scored_terms if score],
        unmatched_terms=[term for term, score in scored_terms if not score],
    )
    if is_suggestion and all(score <= PACKAGING_WEIGHT for _, score in scored_terms):
        return None

    outside_scores = [(term, score * OUTSIDE_NAME_FACTOR) for term, score in scored_terms if score]
    best_name, best_score = None, sum(score for _, score in outside_scores)
    for name, name_words in drug.names + drug.joined_names:
        if matched_words.isdisjoint(name_words):
            continue
        total = sum(max(term.get_best_score(name_words), score) for term, score in outside_scores)
        name_score = total * calculate_completeness(name_words, matched_words)
        if best_name is None or name_score > best_score:
            best_name, best_score = name, name_score

    note_factor = 1 if drug.has_note else NO_NOTE_FACTOR
    return DrugMatch(drug, best_name, is_suggestion, best_score * note_factor)


def search_drugs(*, query: str) -> list[DrugMatch]:
    """Return the best matches first. Suggestions are omitted when the best match is certain."""
    index = get_search_index()
    terms = parse_query(query, index)
    matched_words = {word for term in terms for word in term.scores_by_word}
    matches = [
        match
        for drug in select_candidates(terms, index)
        if (match := match_drug(drug, terms, matched_words))
    ]
    if not matches:
        return []
    matches.sort(key=lambda match: -match.score)
    min_score = matches[0].score * MIN_FRACTION_OF_BEST_SCORE
    matches = [match for match in matches if match.score >= min_score]
    if matches[0].is_suggestion:
        return matches[:MAX_SUGGESTION_COUNT]
    return [match for match in matches if not match.is_suggestion][:MAX_RESULT_COUNT]
