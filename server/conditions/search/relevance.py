"""Relevance of documents to a query. Each term is weighted by its IDF."""

from collections import defaultdict
from dataclasses import dataclass

from conditions.search.negation import NEGATION, NEGATIVE_TERMS
from conditions.search.postings import Phrase, Postings
from conditions.search.query import QueryTerm

# The share of the score that the best single phrase decides. The rest is the document as a whole.
PHRASE_SHARE = 0.5
# Caregivers add words freely, but a phrase's missing word usually makes it another symptom.
QUERY_COVERAGE_EXPONENT = 0.35
PHRASE_COVERAGE_EXPONENT = 0.9
# The number of phrases with a term at which the document gets half of the credit for it.
HALF_CREDIT_FREQUENCY = 0.4
MISSING_NEGATION_FACTOR = 0.5


# (credit, indexed term) of a query term's best match in each phrase.
MatchesByPhrase = dict[Phrase, tuple[float, str]]


@dataclass(frozen=True)
class TermMatches:
    # The query term's share of the query's total IDF.
    share: float
    by_phrase: MatchesByPhrase


def get_idf(postings: Postings, query_term: QueryTerm) -> float:
    """A term that is not indexed takes the IDF of its most frequent match."""
    idfs = postings.term_idfs
    match_idfs = (idfs[term] for term in query_term.credits if term in idfs)
    return query_term.weight * (idfs.get(query_term.term) or min(match_idfs, default=1))


def match_term(postings: Postings, query_term: QueryTerm) -> MatchesByPhrase:
    # In ascending order of credit, so that a better match overwrites a worse one.
    return {
        phrase: (credit, term)
        for term, credit in sorted(query_term.credits.items(), key=lambda item: item[1])
        for phrase in postings.phrases_by_term.get(term, ())
        if not query_term.is_denied or term in phrase.negated_terms
    }


def match_negation(
    postings: Postings, negation: QueryTerm, query_terms: list[QueryTerm]
) -> MatchesByPhrase:
    """The "not" of "rash that does not itch" must not match that of "does not fade"."""
    terms = {term for query_term in query_terms for term in query_term.credits} - NEGATIVE_TERMS
    return {
        phrase: match
        for phrase, match in match_term(postings, negation).items()
        if not terms or not terms.isdisjoint(phrase.negated_terms)
    }


def score_best_phrases(
    postings: Postings, candidates: set[Phrase], matches: list[TermMatches], *, is_negative: bool
) -> dict[str, float]:
    """Score each document by how well one of its phrases and the query cover each other."""
    scores: dict[str, float] = {}
    for phrase in candidates:
        query_coverage = phrase_coverage = 0.0
        unmatched_shares = postings.term_shares[phrase].copy()
        for term_matches in matches:
            if match := term_matches.by_phrase.get(phrase):
                credit, term = match
                query_coverage += term_matches.share * credit
                phrase_coverage += unmatched_shares.pop(term, 0) * credit
        score = (
            phrase.weight
            * query_coverage**QUERY_COVERAGE_EXPONENT
            * phrase_coverage**PHRASE_COVERAGE_EXPONENT
        )
        if NEGATION in phrase.terms and not is_negative:
            score *= MISSING_NEGATION_FACTOR
        if score > scores.get(phrase.document_id, 0):
            scores[phrase.document_id] = score
    return scores


def score_whole_documents(candidates: set[Phrase], matches: list[TermMatches]) -> dict[str, float]:
    """Score each document by how much of the query its phrases cover together."""
    scores: dict[str, float] = defaultdict(float)
    for term_matches in matches:
        credits_by_document: dict[str, list[float]] = defaultdict(list)
        for phrase, (credit, _) in term_matches.by_phrase.items():
            if phrase in candidates:
                credits_by_document[phrase.document_id].append(credit * phrase.weight)
        for document_id, credits in credits_by_document.items():
            saturation = sum(credits) / (sum(credits) + HALF_CREDIT_FREQUENCY)
            scores[document_id] += term_matches.share * max(credits) * saturation
    return scores


def score_documents(postings: Postings, query_terms: list[QueryTerm]) -> dict[str, float]:
    """Return a score from 0 to 1 for each document that matches."""
    query_idf = sum(get_idf(postings, query_term) for query_term in query_terms)
    matches = [
        TermMatches(
            share=get_idf(postings, query_term) / query_idf,
            by_phrase=match_negation(postings, query_term, query_terms)
            if query_term.term == NEGATION
            else match_term(postings, query_term),
        )
        for query_term in query_terms
    ]
    # "No poop for 5 days" must not find "fever for 5 days" by its modifiers alone.
    has_only_modifiers = all(query_term.is_modifier for query_term in query_terms)
    candidates = {
        phrase
        for query_term, term_matches in zip(query_terms, matches, strict=True)
        if has_only_modifiers or not query_term.is_modifier
        for phrase in term_matches.by_phrase
    }
    is_negative = any(query_term.term in NEGATIVE_TERMS for query_term in query_terms)
    phrase_scores = score_best_phrases(postings, candidates, matches, is_negative=is_negative)
    document_scores = score_whole_documents(candidates, matches)
    return {
        document_id: score**PHRASE_SHARE * document_scores[document_id] ** (1 - PHRASE_SHARE)
        for document_id, score in phrase_scores.items()
    }
