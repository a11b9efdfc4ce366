from pathlib import Path

from conditions.content.entries import (
    CareRuleEntrySerializer,
    ConditionEntrySerializer,
    SymptomEntrySerializer,
)
from conditions.models import CareOverride, CareRule, Condition, RedFlag, Symptom
from core.content.files import Entry, read_entries
from core.content.sync import sync_entries
from core.models import EditableContent, LoadedEntry
from drugs.models import Drug

CONDITION_RELATIONS = ("characteristic_symptoms", "general_symptoms", "related_drugs")


def omit_fields(entry: Entry, *field_names: str) -> Entry:
    return {name: value for name, value in entry.items() if name not in field_names}


def get_existence_by_key(model: type[EditableContent]) -> dict[str, bool]:
    """Map each primary key to True, and the key of each entry that an editor deleted to False."""
    loaded_entries = LoadedEntry.objects.filter(model_label=model._meta.label)
    return {
        **dict.fromkeys(loaded_entries.values_list("key", flat=True), False),
        **dict.fromkeys(model._default_manager.values_list("pk", flat=True), True),
    }


def save_symptom(entry: Entry) -> None:
    symptom = Symptom(**omit_fields(entry, "red_flags"))
    symptom.save()
    symptom.red_flags.all().delete()
    RedFlag.objects.bulk_create(
        RedFlag(symptom=symptom, age_band=age_band, **omit_fields(red_flag, "age_bands"))
        for red_flag in entry["red_flags"]
        for age_band in red_flag["age_bands"]
    )


def save_care_rule(entry: Entry) -> None:
    rule = CareRule(**omit_fields(entry, "symptom_groups"))
    rule.save()
    rule.symptom_groups.all().delete()
    for symptom_ids in entry["symptom_groups"]:
        rule.symptom_groups.create().symptoms.add(*symptom_ids)


def save_condition(entry: Entry) -> None:
    condition = Condition(**omit_fields(entry, "care_overrides", *CONDITION_RELATIONS))
    condition.save()
    for relation_name in CONDITION_RELATIONS:
        getattr(condition, relation_name).set(entry[relation_name])
    condition.care_overrides.all().delete()
    CareOverride.objects.bulk_create(
        CareOverride(condition=condition, **override) for override in entry["care_overrides"]
    )


def load_content(directory: Path) -> list[str]:
    symptoms = read_entries(directory / "symptoms", SymptomEntrySerializer)
    symptom_summary = sync_entries(model=Symptom, entries=symptoms, save_entry=save_symptom)

    context = {"symptom_ids": get_existence_by_key(Symptom), "rxcuis": get_existence_by_key(Drug)}
    rules = read_entries(directory / "care_rules", CareRuleEntrySerializer, context=context)
    conditions = read_entries(directory / "conditions", ConditionEntrySerializer, context=context)
    return [
        symptom_summary,
        sync_entries(model=CareRule, entries=rules, save_entry=save_care_rule),
        sync_entries(model=Condition, entries=conditions, save_entry=save_condition),
    ]
