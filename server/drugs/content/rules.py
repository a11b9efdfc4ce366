"""Expansion of interaction rules into pairs."""

import re
from collections.abc import Iterable
from itertools import product

from django.utils.text import capfirst

from core.content.files import Entry
from drugs.choices import get_severity_rank
from drugs.models import build_pair_id

SENTENCE_START_PLACEHOLDER = re.compile(r"(?:^|(?<=[.!?]\s)){(first|second)}")


def build_description(template: str, first: Entry, second: Entry) -> str:
    """Fill in {first} and {second}, and append each drug's interaction_note."""
    names = {"first": first["name"], "second": second["name"]}
    capitalized = SENTENCE_START_PLACEHOLDER.sub(lambda match: capfirst(names[match[1]]), template)
    sentences = [capitalized.format(**names), first["interaction_note"], second["interaction_note"]]
    return " ".join(filter(None, sentences))


def expand_rule(rule: Entry, drugs_by_reference: dict[str, list[Entry]]) -> dict[str, Entry]:
    first_drugs = [drug for reference in rule["first"] for drug in drugs_by_reference[reference]]
    second_drugs = [drug for reference in rule["second"] for drug in drugs_by_reference[reference]]
    pairs = {}
    for first, second in product(first_drugs, second_drugs):
        rxcui_a, rxcui_b = sorted([first["rxcui"], second["rxcui"]])
        pair_id = build_pair_id(rxcui_a, rxcui_b)
        if rxcui_a != rxcui_b and pair_id not in pairs:
            pairs[pair_id] = {
                "id": pair_id,
                "drug_a_id": rxcui_a,
                "drug_b_id": rxcui_b,
                "severity": rule["severity"],
                "description": build_description(rule["description"], first, second),
            }
    return pairs


def expand_rules(
    *, rules: Iterable[Entry], drugs_by_reference: dict[str, list[Entry]]
) -> dict[str, Entry]:
    """Return InteractionPair fields by id.

    Where rules overlap, the most severe wins, and then the one with the fewest pairs.
    """
    expansions = [(rule["severity"], expand_rule(rule, drugs_by_reference)) for rule in rules]
    expansions.sort(key=lambda expansion: (get_severity_rank(expansion[0]), len(expansion[1])))
    pairs: dict[str, Entry] = {}
    for _, rule_pairs in expansions:
        for pair_id, pair in rule_pairs.items():
            pairs.setdefault(pair_id, pair)
    return pairs
