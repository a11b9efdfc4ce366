import pytest

from conditions.models import CareOverride
from conditions.tests.factories import RedFlagFactory, create_condition
from drugs.tests.factories import DrugFactory

pytestmark = pytest.mark.django_db


def test_conditions_are_listed_by_title(guest_client):
    create_condition("thrush")
    create_condition("croup")

    page = guest_client.get("/conditions").json()

    assert ([row["id"] for row in page["results"]], page["next"]) == (["croup", "thrush"], None)


@pytest.mark.parametrize("text", ["croop", "laryngotracheitis", "J05.0", "barking"])
def test_condition_search_finds_title_synonym_code_and_symptom(guest_client, text):
    create_condition("thrush")
    create_condition(
        "croup", characteristic=["barking"], synonyms=["laryngotracheitis"], icd_code="J05.0"
    )

    page = guest_client.get("/conditions", {"q": text}).json()

    assert [row["id"] for row in page["results"]] == ["croup"]


def test_condition_detail_lists_all_symptom_ids(guest_client):
    create_condition("croup", characteristic=["barking"], general=["fever"])

    assert guest_client.get("/conditions/croup").json()["symptomIds"] == ["barking", "fever"]


def test_condition_detail_marks_symptom_that_is_always_a_red_flag(guest_client):
    RedFlagFactory(symptom__id="stridor", symptom__age_bands=["1-3y"], age_band="1-3y")
    RedFlagFactory(symptom__id="fever", age_band="0-3m")
    create_condition("croup", general=["fever", "stridor"])

    symptoms = guest_client.get("/conditions/croup").json()["generalSymptoms"]

    assert [symptom["id"] for symptom in symptoms if symptom["isDangerSign"]] == ["stridor"]


def test_condition_detail_lists_related_drugs(guest_client):
    create_condition("croup").related_drugs.add(DrugFactory(rxcui="3264", name="dexamethasone"))

    [drug] = guest_client.get("/conditions/croup").json()["relatedDrugs"]

    assert (drug["rxcui"], drug["name"]) == ("3264", "dexamethasone")


def test_condition_detail_has_care_level_of_each_age_band(guest_client):
    condition = create_condition("flu", age_bands=["1-3y", "0-3m"])
    CareOverride.objects.create(condition=condition, age_band="0-3m", care_level="emergency")

    assert guest_client.get("/conditions/flu").json()["careByAgeBand"] == [
        {"ageBand": "0-3m", "careLevel": "emergency", "urgency": None},
        {"ageBand": "1-3y", "careLevel": "self_care", "urgency": None},
    ]
