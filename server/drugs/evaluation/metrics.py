"""Measures drug search and the interaction check against labelled cases."""

from pathlib import Path

from rest_framework import serializers

from core.evaluation import Case, Metric, read_cases
from drugs.choices import Severity
from drugs.interactions import find_interactions
from drugs.queries import list_search_rows


class QueryCaseSerializer(serializers.Serializer):
    query = serializers.CharField()
    ingredient = serializers.CharField()


class InteractionCaseSerializer(serializers.Serializer):
    drug_a = serializers.CharField()
    drug_b = serializers.CharField()
    accepted_severities = serializers.ListField(child=serializers.ChoiceField(Severity.choices))


def find_query_failure(case: Case) -> str | None:
    rows = list_search_rows(query=case["query"])
    first_name = rows[0]["name"] if rows else "no result"
    if first_name.lower() == case["ingredient"].lower():
        return None
    return f"{case['query']!r}: expected {case['ingredient']}, got {first_name}"


def find_interaction_failure(case: Case) -> str | None:
    label = f"{case['drug_a']!r} with {case['drug_b']!r}"
    rxcuis = set()
    for name in (case["drug_a"], case["drug_b"]):
        rows = list_search_rows(query=name)
        if not rows or rows[0]["is_suggestion"]:
            return f"{label}: no exact match for {name!r}"
        rxcuis.add(rows[0]["rxcui"])

    if len(rxcuis) == 1:
        # The app warns about two names of one drug with its duplicate toast.
        return None if case["accepted_severities"] else f"{label}: both names match one drug"
    interactions = find_interactions(rxcuis=list(rxcuis))
    severity = interactions[0].severity if interactions else "none"
    accepted_severities = case["accepted_severities"] or ["none", Severity.MINOR]
    if severity in accepted_severities:
        return None
    return f"{label}: expected {' or '.join(accepted_severities)}, got {severity}"


def evaluate_queries(path: Path) -> Metric:
    cases = read_cases(path, QueryCaseSerializer)
    return Metric(len(cases), list(filter(None, map(find_query_failure, cases))))


def evaluate_interactions(path: Path) -> Metric:
    cases = read_cases(path, InteractionCaseSerializer)
    return Metric(len(cases), list(filter(None, map(find_interaction_failure, cases))))
