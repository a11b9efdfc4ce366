from datetime import timedelta
from unittest.mock import call, patch

import pytest
from django.utils import timezone

from accounts.tests.factories import PASSWORD
from health_log.models import HealthLogEntry
from health_log.tests.factories import TemperatureEntryFactory

PATH = "/health-log-entries"
SYMPTOM_CHECK = {
    "symptomNames": ["Fever", "Cough"],
    "hasFever": True,
    "careLevel": "self_care",
    "urgency": None,
}


def build_temperature(degrees, unit):
    return {"degrees": degrees, "unit": unit, "method": None}


def test_owner_sees_a_members_temperature_and_recorder(create_client, member, body, list_entries):
    create_client(member.user).post(PATH, body)

    expected_recorder = {"id": str(member.user.id), "displayName": "Sam"}
    assert list_entries() == [body | {"recordedBy": expected_recorder}]


def test_symptom_check_is_stored_unchanged(user_client, body, list_entries):
    user_client.post(PATH, body | {"temperature": None, "symptomCheck": SYMPTOM_CHECK})

    [entry] = list_entries()
    assert (entry["symptomCheck"], entry["temperature"]) == (SYMPTOM_CHECK, None)


@pytest.mark.parametrize(
    ("degrees", "unit"), [(86, "F"), (111.2, "F"), (30, "C"), (37.99, "C"), (44, "C")]
)
def test_plausible_temperature_is_stored_as_typed(user_client, body, degrees, unit):
    temperature = build_temperature(degrees, unit)

    response = user_client.post(PATH, body | {"temperature": temperature})

    assert response.json()["temperature"] == temperature


@pytest.mark.parametrize(
    "changes",
    [
        {"temperature": build_temperature(38.5, "F")},
        {"temperature": build_temperature(111.3, "F")},
        {"temperature": build_temperature(29.9, "C")},
        {"temperature": build_temperature(101, "C")},
        {"temperature": build_temperature(1e300, "C")},
        {"temperature": None},
        {"symptomCheck": SYMPTOM_CHECK},
        {"observedAt": "2100-01-01T00:00:00Z"},
        {"observedAt": "0001-01-01T00:00:00+14:00"},
        {"note": "a" * 301},
        {"note": "a\x00"},
    ],
)
def test_invalid_entry_is_refused(user_client, body, changes):
    response = user_client.post(PATH, body | changes)

    assert response.status_code == 400
    assert not HealthLogEntry.objects.exists()


def test_repeated_id_creates_one_entry(user_client, body, list_entries):
    status_codes = [user_client.post(PATH, body).status_code for _ in range(2)]

    assert status_codes == [201, 200]
    assert len(list_entries()) == 1


def test_late_retry_does_not_restore_a_deleted_entry(user_client, body, list_entries):
    user_client.post(PATH, body)
    user_client.delete(f"{PATH}/{body['id']}")

    user_client.post(PATH, body)

    assert list_entries() == []


def test_restored_entry_keeps_its_recorder(user_client, baby, member, list_entries):
    entry = TemperatureEntryFactory(baby=baby, recorded_by=member.user)
    user_client.delete(f"{PATH}/{entry.id}")

    user_client.post(f"{PATH}/{entry.id}/restore")

    assert list_entries()[0]["recordedBy"]["displayName"] == "Sam"


def test_entry_remains_after_its_recorder_is_deleted(create_client, baby, member, list_entries):
    TemperatureEntryFactory(baby=baby, recorded_by=member.user)

    create_client(member.user).post("/auth/delete-account", {"password": PASSWORD})

    assert list_entries()[0]["recordedBy"] is None


def test_list_omits_a_twins_entries(user, entry, list_entries):
    TemperatureEntryFactory(baby__user=user)

    assert [row["id"] for row in list_entries()] == [str(entry.id)]


def test_list_covers_31_days_in_ascending_order(baby, list_entries):
    for day_count in (1, 32, 30):
        observed_at = timezone.now() - timedelta(days=day_count)
        TemperatureEntryFactory(baby=baby, observed_at=observed_at, note=str(day_count))

    assert [row["note"] for row in list_entries()] == ["30", "1"]


def test_list_runs_three_queries(baby, list_entries, django_assert_num_queries):
    TemperatureEntryFactory.create_batch(5, baby=baby)

    with django_assert_num_queries(3):
        list_entries()


def test_entry_over_the_maximum_is_refused(user_client, entry, body):
    with patch("health_log.entries.MAX_ENTRIES_PER_BABY", 1):
        response = user_client.post(PATH, body)

    assert response.json()["code"] == "too_many_entries"
    assert HealthLogEntry.objects.count() == 1


def test_every_change_is_published(user_client, baby, body):
    with patch("health_log.entries.publish_baby_change") as publish_baby_change:
        user_client.post(PATH, body)
        user_client.delete(f"{PATH}/{body['id']}")
        user_client.post(f"{PATH}/{body['id']}/restore")

    assert publish_baby_change.mock_calls == [call(baby_id=baby.id, resource="health-log")] * 3
