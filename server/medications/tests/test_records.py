import pytest

from medications import recording
from medications.models import DoseRecord
from medications.tests.caregiver import TODAY, TOMORROW, get_instant


@pytest.fixture(autouse=True)
def advance_past_the_morning_dose(medication_id, set_clock):
    set_clock("08:30")


def test_record_updates_its_event(owner, medication_id):
    owner.record_dose(medication_id, "08:00", "08:05", status="skipped")

    event = owner.list_events()[0]
    assert (event["status"], owner.format_time(event["actedAt"])) == ("skipped", "08:05")


def test_record_that_arrives_26_hours_late_replaces_missed(owner, medication_id, set_clock):
    set_clock("10:05", TOMORROW)
    assert owner.list_events()[0]["status"] == "missed"

    owner.record_dose(medication_id, "08:00", "08:05")

    event = owner.list_events()[0]
    assert (event["status"], owner.format_time(event["actedAt"])) == ("taken", "08:05")


def test_repeated_post_creates_one_record(owner, medication_id):
    record_id = owner.record_dose(medication_id)

    response = owner.post_record(medication_id, id=record_id)

    assert (response.status_code, DoseRecord.objects.count()) == (200, 1)


def test_undo_makes_the_event_pending(owner, medication_id):
    owner.undo_record(owner.record_dose(medication_id))

    event = owner.list_events()[0]
    assert (event["status"], event["actedAt"]) == ("pending", None)


def test_retry_after_undo_does_not_restore_the_record(owner, medication_id):
    record_id = owner.record_dose(medication_id)
    owner.undo_record(record_id)

    owner.post_record(medication_id, id=record_id)

    assert (owner.list_records(), owner.describe_day()[0]) == ([], "08:00 pending")


def test_undo_of_an_early_record_applies_later_edits(owner, medication_id):
    record_id = owner.record_dose(medication_id, "20:00", "08:30")
    owner.edit_medication(medication_id, times=["08:00", "21:00"])

    owner.undo_record(record_id)

    assert owner.describe_day() == ["08:00 pending", "21:00 pending"]


def test_phone_clock_three_minutes_fast_can_record(owner, medication_id):
    assert owner.post_record(medication_id, "08:00", "08:33").status_code == 201


@pytest.mark.parametrize(
    "fields",
    [
        {"actedAt": get_instant("12:00")},
        {"actedAt": "0001-01-01T00:00:00+14:00"},
        {"scheduledAt": get_instant("08:00", "2027-02-01")},
        {"scheduledAt": None, "status": "skipped"},
        {"status": "missed"},
        {"doseAmount": 5},
    ],
)
def test_invalid_record_is_refused(owner, medication_id, fields):
    response = owner.post_record(medication_id, **fields)

    assert (response.status_code, DoseRecord.objects.count()) == (400, 0)


@pytest.mark.parametrize("arrival_time", ["20:30", "23:00"])
def test_record_of_a_removed_event_replaces_the_moved_dose(
    owner, member, medication_id, set_clock, arrival_time
):
    owner.edit_medication(medication_id, times=["08:00", "21:00"])
    set_clock(arrival_time)

    member.record_dose(medication_id, "20:00")

    assert owner.describe_day() == ["08:00 missed", "20:00 taken"]


def test_record_is_kept_after_a_pause_removed_its_event(owner, medication_id, set_clock):
    owner.edit_medication(medication_id, active=False)
    set_clock("20:30")

    record_id = owner.record_dose(medication_id, "20:00")

    assert [record["id"] for record in owner.list_records()] == [record_id]


def test_record_keeps_the_amount_that_the_phone_showed(owner, medication_id):
    response = owner.post_record(medication_id, doseAmount=1.875, doseUnit="ml")

    assert response.json()["doseAmount"] == 1.875


def test_unscheduled_record_changes_no_event(owner, medication_id):
    owner.record_dose(medication_id, None, "08:00")

    assert owner.describe_day() == ["08:00 pending", "20:00 pending"]


def test_both_records_of_one_dose_are_kept(owner, member, medication_id):
    owner.record_dose(medication_id, "08:00", "08:05")

    member.record_dose(medication_id, "08:00", "08:10")

    assert [row["recordedBy"]["displayName"] for row in owner.list_records()] == ["Alex", "Sam"]


def test_late_skip_does_not_overwrite_taken(owner, member, medication_id):
    owner.record_dose(medication_id, "08:00", "08:05")

    member.record_dose(medication_id, "08:00", "08:01", status="skipped")

    assert owner.describe_day()[0] == "08:00 taken"


def test_undo_of_one_record_keeps_the_other(owner, member, medication_id):
    record_id = owner.record_dose(medication_id, "08:00", "08:05")
    member.record_dose(medication_id, "08:00", "08:10")

    owner.undo_record(record_id)

    assert owner.format_time(owner.list_events()[0]["actedAt"]) == "08:10"


def test_record_outlives_its_recorder(owner, member, medication_id):
    member.record_dose(medication_id)

    member.user.delete()

    assert [record["recordedBy"] for record in owner.list_records()] == [None]


def test_record_exposes_only_the_id_and_name_of_its_recorder(owner, member, medication_id):
    owner.record_dose(medication_id)

    expected = {"id": str(owner.user.id), "displayName": "Alex"}
    assert member.list_records()[0]["recordedBy"] == expected


@pytest.mark.parametrize("day", [TODAY, TOMORROW])
def test_list_finds_a_record_by_either_of_its_dates(owner, medication_id, set_clock, day):
    set_clock("01:00", TOMORROW)
    owner.record_dose(medication_id, "20:00", actedAt=get_instant("00:30", TOMORROW))

    assert len(owner.list_records(day)) == 1


def test_record_count_has_a_maximum(owner, medication_id, monkeypatch):
    monkeypatch.setattr(recording, "MAX_RECORDS_PER_MEDICATION", 1)
    owner.record_dose(medication_id)

    assert owner.post_record(medication_id).json()["code"] == "too_many_records"


def test_record_list_query_count(owner, member, medication_id, django_assert_num_queries):
    owner.record_dose(medication_id)
    member.record_dose(medication_id)

    with django_assert_num_queries(3):
        owner.list_records()


def test_history_lists_records_and_missed_doses_newest_first(owner, medication_id, set_clock):
    set_clock("08:30", TOMORROW)
    owner.record_dose(medication_id, "08:00", status="skipped")
    owner.record_dose(medication_id, None, "12:00")
    owner.undo_record(owner.record_dose(medication_id, "20:00"))

    entries = owner.client.get(f"/medications/{medication_id}/history").json()["results"]

    assert [entry["status"] for entry in entries] == ["missed", "taken", "skipped"]


def test_history_query_count(owner, member, medication_id, django_assert_num_queries):
    owner.record_dose(medication_id)
    member.record_dose(medication_id)

    with django_assert_num_queries(3):
        owner.client.get(f"/medications/{medication_id}/history")
