import uuid
from threading import Event

import pytest
from django.db import connection, transaction

from core.tests.concurrency import run_concurrently
from medications.models import DoseRecord, Medication
from medications.scheduling import extend_events, extend_outdated_schedules
from medications.tests.caregiver import TOMORROW
from system_tests.support.waiting import wait_until


def test_read_that_started_before_an_edit_does_not_restore_the_old_times(
    owner, medication_id, set_clock
):
    set_clock("07:00", TOMORROW)
    medications_before_edit = list(Medication.objects.all())
    owner.edit_medication(medication_id, times=["09:00"])

    extend_outdated_schedules(medications=medications_before_edit)

    assert owner.describe_day("2027-01-19") == ["09:00 pending"]


def test_write_that_waited_for_a_time_zone_change_keeps_the_new_zone(owner, baby, medication_id):
    owner.client.patch(f"/babies/{baby.id}", {"timeZone": "Asia/Tokyo"})
    medication = Medication.objects.get()
    medication.baby = baby

    extend_events(medications=[medication])

    assert Medication.objects.get().generated_time_zone == "Asia/Tokyo"


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.rowcount > 0


@pytest.mark.django_db(transaction=True)
def test_baby_is_deleted_while_a_dose_is_being_recorded(owner, member, baby, medication_id):
    dose_recorded = Event()

    @transaction.atomic
    def record_dose():
        member.record_dose(medication_id, "08:00", "07:00")
        dose_recorded.set()
        wait_until(is_blocking_another_connection)

    def delete_baby():
        wait_until(dose_recorded.is_set)
        return owner.client.delete(f"/babies/{baby.id}")

    _, response = run_concurrently(record_dose, delete_baby)

    assert response.status_code == 204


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
