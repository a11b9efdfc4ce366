"""Properties of the YAML content that is part of this repository."""

import pytest

from conditions.choices import AgeBand
from conditions.lookup import find_symptoms

pytestmark = pytest.mark.django_db


def test_every_name_and_synonym_finds_its_symptom_first(catalog):
    misses = [
        (text, symptom.id)
        for symptom in catalog.symptoms.values()
        for text in [symptom.name, *symptom.synonyms]
        if find_symptoms(catalog=catalog, text=text, age_band=None)[:1] != [symptom]
    ]

    assert misses == []


def test_every_fever_is_a_red_flag_under_three_months(catalog):
    band = catalog.bands[AgeBand.NEWBORN]

    assert {each.id for each in band.symptoms.values() if each.is_fever} <= band.red_flags.keys()


def test_every_condition_has_a_code_and_a_source(catalog):
    conditions = catalog.conditions.values()

    assert [each.id for each in conditions if not (each.icd_code and each.sources)] == []
