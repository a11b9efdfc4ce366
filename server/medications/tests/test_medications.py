import uuid

import pytest

from drugs.tests.factories import DrugFactory, create_combination
from medications import editing
from medications.models import DoseEvent, DoseRecord, Medication
from medications.tests.factories import MedicationFactory


def test_repeated_post_returns_the_same_medication(owner):
    medication_id = owner.add_medication(id=uuid.uuid4())

    response = owner.post_medication(id=medication_id)

    assert (response.status_code, response.json()["id"]) == (200, medication_id)
    assert Medication.objects.count() == 1


def test_amount_keeps_three_decimal_places(owner):
    owner.add_medication(doseAmount=1.875)

    assert owner.list_events()[0]["doseAmount"] == 1.875


def test_times_are_sorted(owner):
    assert owner.post_medication(times=["20:00", "08:00"]).json()["times"] == ["08:00", "20:00"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("doseAmount", 0),
        ("doseAmount", -1),
        ("doseAmount", "1/2"),
        ("doseAmount", 1.8755),
        ("doseAmount", 10**30),
        ("doseUnit", "tsp"),
        ("displayName", " "),
        ("times", []),
        ("times", ["08:00", "08:00"]),
        ("times", ["24:00"]),
        ("times", [f"{hour:02}:00" for hour in range(13)]),
        ("startDate", "0001-01-01"),
        ("endDate", "9999-12-31"),
        ("endDate", "2027-01-10"),
        ("rxcui", "404"),
        ("minIntervalHours", 0),
        ("maxDosesPerDay", 0),
    ],
)
def test_invalid_field_is_refused(owner, field, value):
    response = owner.post_medication(**{field: value})

    assert response.status_code == 400
    assert [path.split(".")[0] for path in response.json()["fieldErrors"]] == [field]
    assert not Medication.objects.exists()


def test_patch_validates_the_end_date_against_the_stored_start_date(owner, medication_id):
    response = owner.client.patch(f"/medications/{medication_id}", {"endDate": "2027-01-10"})

    assert list(response.json()["fieldErrors"]) == ["endDate"]


def test_as_needed_medication_cannot_have_times(owner):
    assert list(owner.post_medication(isAsNeeded=True).json()["fieldErrors"]) == ["times"]


def test_medication_count_has_a_maximum(owner, medication_id, monkeypatch):
    monkeypatch.setattr(editing, "MAX_MEDICATIONS_PER_BABY", 1)

    assert owner.post_medication().json()["code"] == "too_many_medications"


def test_combination_lists_each_ingredient_with_its_limits(owner):
    acetaminophen = DrugFactory(
        rxcui="161", name="acetaminophen", min_interval_hours=4, max_doses_per_day=5
    )
    combination = create_combination(acetaminophen, DrugFactory(rxcui="5489", name="hydrocodone"))

    response = owner.post_medication(rxcui=combination.rxcui)

    assert response.json()["ingredients"] == [
        {"rxcui": "161", "name": "acetaminophen", "minIntervalHours": 4, "maxDosesPerDay": 5},
        {"rxcui": "5489", "name": "hydrocodone", "minIntervalHours": None, "maxDosesPerDay": None},
    ]


def test_list_filters_by_baby(owner, medication_id):
    MedicationFactory(baby__user=owner.user)

    response = owner.client.get("/medications", {"babyId": owner.baby.id})

    assert [row["id"] for row in response.json()["results"]] == [medication_id]


def test_list_query_count(owner, django_assert_num_queries):
    for drug in DrugFactory.create_batch(3):
        owner.add_medication(rxcui=drug.rxcui)

    with django_assert_num_queries(3):
        owner.client.get("/medications", {"babyId": owner.baby.id})


def test_delete_removes_events_and_records(owner, medication_id):
    owner.record_dose(medication_id, "08:00", "07:00")

    owner.client.delete(f"/medications/{medication_id}")

    assert (DoseEvent.objects.count(), DoseRecord.objects.count()) == (0, 0)
