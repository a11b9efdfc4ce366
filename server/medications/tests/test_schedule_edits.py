import pytest

from medications.tests.caregiver import TODAY, TOMORROW


@pytest.mark.parametrize(
    ("old_times", "taken_times", "edit_time", "new_times", "expected_pending"),
    [
        ("08:00 20:00", "08:00", "08:30", "09:00 20:00", "20:00"),
        ("08:00 20:00", "08:00", "08:30", "09:00 21:00", "21:00"),
        ("08:00 20:00", "08:00", "08:30", "08:00 14:00 20:00", "14:00 20:00"),
        ("08:00 20:00", "08:00", "08:30", "20:00", ""),
        ("08:00", "08:00", "08:30", "21:00", ""),
        ("08:00 12:00 16:00", "08:00 12:00", "12:30", "11:00 15:00 19:00", "19:00"),
        ("00:00 08:00 16:00", "00:00", "00:30", "07:00 15:00 23:00", "07:00 15:00 23:00"),
    ],
)
def test_moving_times_does_not_repeat_a_taken_dose(
    owner, set_clock, old_times, taken_times, edit_time, new_times, expected_pending
):
    set_clock(edit_time)
    medication_id = owner.add_medication(times=old_times.split())
    for clock_time in taken_times.split():
        owner.record_dose(medication_id, clock_time)

    owner.edit_medication(medication_id, times=new_times.split())

    assert owner.describe_day() == [
        *(f"{clock_time} taken" for clock_time in taken_times.split()),
        *(f"{clock_time} pending" for clock_time in expected_pending.split()),
    ]


def test_new_times_apply_in_full_from_tomorrow(owner, medication_id, set_clock):
    set_clock("08:30")
    owner.record_dose(medication_id)

    owner.edit_medication(medication_id, times=["09:00", "20:00"])

    assert owner.describe_day(TOMORROW) == ["09:00 pending", "20:00 pending"]


def test_moving_a_dose_that_was_taken_early_does_not_repeat_it(owner, medication_id):
    owner.record_dose(medication_id, "08:00", "07:00")

    owner.edit_medication(medication_id, times=["09:00", "20:00"])

    assert owner.describe_day() == ["08:00 taken", "20:00 pending"]


def test_moving_a_due_dose_does_not_leave_two_open_doses(owner, medication_id, set_clock):
    set_clock("08:30")

    owner.edit_medication(medication_id, times=["09:00", "20:00"])

    assert owner.describe_day() == ["08:00 pending", "20:00 pending"]


def test_moving_a_taken_dose_past_midnight_does_not_repeat_it(owner, set_clock):
    medication_id = owner.add_medication(times=["23:30"])
    set_clock("23:45")
    owner.record_dose(medication_id, "23:30")

    owner.edit_medication(medication_id, times=["00:30"])

    assert owner.describe_day(TOMORROW) == []


def test_moving_an_upcoming_dose_to_a_passed_time_keeps_it(owner, medication_id):
    owner.edit_medication(medication_id, times=["06:30", "20:00"])

    assert owner.describe_day() == ["06:30 pending", "20:00 pending"]


def test_adding_a_passed_time_creates_no_missed_dose(owner, medication_id):
    owner.edit_medication(medication_id, times=["02:00", "08:00", "20:00"])

    assert owner.describe_day() == ["08:00 pending", "20:00 pending"]


@pytest.fixture
def missed_and_moved_id(owner, set_clock):
    medication_id = owner.add_medication(times=["08:00"])
    set_clock("12:00")
    owner.edit_medication(medication_id, times=["20:00"])
    return medication_id


def test_missed_morning_dose_can_move_to_the_evening(owner, missed_and_moved_id):
    assert owner.describe_day() == ["08:00 missed", "20:00 pending"]


def test_late_record_of_a_moved_dose_removes_its_successor(owner, missed_and_moved_id):
    owner.record_dose(missed_and_moved_id, "08:00")

    assert owner.describe_day() == ["08:00 taken"]


def test_undo_of_a_moved_dose_restores_its_successor(owner, missed_and_moved_id):
    record_id = owner.record_dose(missed_and_moved_id, "08:00")

    owner.undo_record(record_id)

    assert owner.describe_day() == ["08:00 missed", "20:00 pending"]


def test_skipping_an_outdated_reminder_keeps_the_moved_dose(
    owner, member, medication_id, set_clock
):
    owner.edit_medication(medication_id, times=["09:00", "20:00"])
    set_clock("08:00")

    member.record_dose(medication_id, "08:00", status="skipped")

    assert owner.describe_day() == ["09:00 pending", "20:00 pending"]


def test_moving_west_does_not_repeat_the_morning_dose(owner, medication_id, set_clock):
    set_clock("09:00")
    owner.record_dose(medication_id)

    owner.move_baby("America/Los_Angeles")

    assert owner.describe_day() == ["05:00 taken", "20:00 pending"]


def test_moving_east_does_not_drop_the_morning_dose(owner, medication_id):
    owner.move_baby("Europe/London")

    assert owner.describe_day() == ["08:00 missed", "20:00 pending"]


def test_renaming_keeps_events_and_statuses(owner, medication_id, set_clock):
    set_clock("08:30")
    owner.record_dose(medication_id)
    expected = owner.list_events(TODAY, "2027-01-18")

    owner.edit_medication(medication_id, displayName="Pink medicine")

    assert owner.list_events(TODAY, "2027-01-18") == expected


def test_past_events_keep_their_amount(owner, medication_id, set_clock):
    set_clock("12:00")

    owner.edit_medication(medication_id, doseAmount=5)

    assert [event["doseAmount"] for event in owner.list_events()] == [2.5, 5]


def test_due_dose_takes_a_corrected_amount(owner, medication_id, set_clock):
    set_clock("08:10")

    owner.edit_medication(medication_id, doseAmount=0.25)

    assert owner.list_events()[0]["doseAmount"] == 0.25


def test_pausing_removes_future_pending_events_only(owner, medication_id, set_clock):
    set_clock("12:00")

    owner.edit_medication(medication_id, active=False)

    assert [event["status"] for event in owner.list_events(TODAY, "2027-01-18")] == ["missed"]


def test_resuming_creates_no_missed_dose(owner, medication_id, set_clock):
    owner.edit_medication(medication_id, active=False)
    set_clock("12:00", "2027-01-25")

    owner.edit_medication(medication_id, active=True)

    assert owner.describe_day("2027-01-25") == ["20:00 pending"]


def test_earlier_end_date_removes_later_events(owner, medication_id):
    owner.edit_medication(medication_id, endDate=TODAY)

    assert owner.list_events(TOMORROW, "2027-01-18") == []
