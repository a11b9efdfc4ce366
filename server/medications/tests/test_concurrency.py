import uuid

import pytest

from core.tests.concurrency import run_concurrently
from medications.models import DoseRecord, Medication
from medications.scheduling import extend_outdated_schedules
from medications.tests.caregiver import TOMORROW


def test_read_that_started_before_an_edit_does_not_restore_the_old_times(
    owner, medication_id, set_clock
):
    set_clock("07:00", TOMORROW)
    medications_before_edit = list(Medication.objects.all())
    owner.edit_medication(medication_id, times=["09:00"])

    extend_outdated_schedules(medications=medications_before_edit)

    assert owner.describe_day("2027-01-19") == ["09:00 pending"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_reads_generate_each_event_once(owner, medication_id, set_clock):
    set_clock("07:00", TOMORROW)

    days = run_concurrently(*[lambda: owner.describe_day("2027-01-19")] * 3)

    assert days == [["08:00 pending", "20:00 pending"]] * 3


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_create_one_medication(owner):
    medication_id = uuid.uuid4()

    responses = run_concurrently(*[lambda: owner.post_medication(id=medication_id)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 200, 201]


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_create_one_record(owner, medication_id, set_clock):
    set_clock("08:30")
    record_id = uuid.uuid4()

    responses = run_concurrently(*[lambda: owner.post_record(medication_id, id=record_id)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 200, 201]
    assert DoseRecord.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_taken_wins_over_a_concurrent_skip(owner, member, medication_id, set_clock):
    set_clock("08:30")

    run_concurrently(
        lambda: owner.record_dose(medication_id),
        lambda: member.record_dose(medication_id, status="skipped"),
    )

    assert owner.describe_day()[0] == "08:00 taken"
