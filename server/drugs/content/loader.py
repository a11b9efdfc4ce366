"""Loads the drugs and interaction rules in content/."""

from pathlib import Path

from core.content.files import ContentError, Entry, read_entries
from core.content.sync import sync_entries
from core.models import EditableContent
from drugs.content.entries import (
    DrugEntrySerializer,
    DrugGroupEntrySerializer,
    InteractionRuleEntrySerializer,
)
from drugs.content.rules import expand_rules
from drugs.models import Drug, InteractionPair, invalidate_search_index

NOTE_HEADINGS = {
    "purpose": "What it’s for",
    "how_to_give": "How to give it",
    "side_effects": "Side effects",
    "when_to_call": "When to call",
}
NO_DOSE_LIMITS = dict.fromkeys(
    ["min_interval_hours", "max_doses_per_day", "max_mg_per_kg_per_dose"]
)


def validate_ingredients(entry: Entry, entries: dict[str, Entry]) -> None:
    location = f"drugs: {entry['name']} ({entry['rxcui']}): ingredients"
    if len(entry["ingredients"]) == 1:
        raise ContentError(f"{location}: A combination needs at least 2 rxcuis.")
    for rxcui in entry["ingredients"]:
        if rxcui not in entries or entries[rxcui]["ingredients"]:
            raise ContentError(f"{location}: {rxcui} is not a single-ingredient entry.")


def build_drug_fields(entry: Entry, entries: dict[str, Entry]) -> Entry:
    validate_ingredients(entry, entries)
    fields = {key: value for key, value in entry.items() if key != "interaction_note"}
    sections = [f"## {heading}\n\n{fields.pop(key)}" for key, heading in NOTE_HEADINGS.items()]
    dose_limits = NO_DOSE_LIMITS | fields.pop("dose_limits")
    ingredient_rxcuis = entry["ingredients"] or [entry["rxcui"]]
    return {
        **fields,
        **dose_limits,
        "ingredient_rxcuis": ingredient_rxcuis,
        "ingredients": [entries[rxcui]["name"] for rxcui in ingredient_rxcuis],
        "note": "\n\n".join(sections),
        "has_interaction_data": True,
    }


def index_by_name(drug_entries: dict[str, Entry]) -> dict[str, Entry]:
    drugs_by_name: dict[str, Entry] = {}
    for rxcui, entry in drug_entries.items():
        if entry["name"] in drugs_by_name:
            raise ContentError(f"drugs: {entry['name']} ({rxcui}): name: Another entry has it.")
        drugs_by_name[entry["name"]] = entry
    return drugs_by_name


def read_pairs(content_directory: Path, drug_entries: dict[str, Entry]) -> dict[str, Entry]:
    drugs_by_name = index_by_name(drug_entries)
    groups = read_entries(
        content_directory / "drug_groups",
        DrugGroupEntrySerializer,
        context={"references": drugs_by_name},
    )
    drugs_by_reference = {name: [entry] for name, entry in drugs_by_name.items()}
    for group_id, group in groups.items():
        drugs_by_reference[f"group:{group_id}"] = [drugs_by_name[name] for name in group["drugs"]]
    rules = read_entries(
        content_directory / "interactions",
        InteractionRuleEntrySerializer,
        context={"references": drugs_by_reference},
    )
    return expand_rules(rules=rules.values(), drugs_by_reference=drugs_by_reference)


def sync_rows(model: type[EditableContent], fields_by_key: dict[str, Entry]) -> str:
    """Run sync_entries, and write the changed rows in one statement."""
    changed_rows: list[Entry] = []
    summary = sync_entries(model=model, entries=fields_by_key, save_entry=changed_rows.append)
    if changed_rows:
        key_field = model._meta.pk.name
        model._default_manager.bulk_create(
            [model(**fields) for fields in changed_rows],
            update_conflicts=True,
            unique_fields=[key_field],
            update_fields=changed_rows[0].keys() - {key_field},
        )
    return summary


def load_drug_content(content_directory: Path) -> list[str]:
    entries = read_entries(content_directory / "drugs", DrugEntrySerializer, key_field="rxcui")
    drugs = {rxcui: build_drug_fields(entry, entries) for rxcui, entry in entries.items()}
    pairs = read_pairs(content_directory, entries)

    drug_summary = sync_rows(Drug, drugs)
    invalidate_search_index()
    # An editor may have deleted a drug that a rule names.
    stored_rxcuis = set(Drug.objects.filter(rxcui__in=drugs).values_list("rxcui", flat=True))
    storable_pairs = {
        pair_id: pair
        for pair_id, pair in pairs.items()
        if {pair["drug_a_id"], pair["drug_b_id"]} <= stored_rxcuis
    }
    return [drug_summary, sync_rows(InteractionPair, storable_pairs)]
