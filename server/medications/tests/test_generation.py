import pytest

from medications.tests.caregiver import TODAY, TOMORROW


def test_events_cover_today_through_seven_days_ahead(owner, medication_id):
    events = owner.list_events("2027-01-01", "2027-02-01")

    assert len(events) == 16
    assert events[0]["scheduledAt"] == "2027-01-11T13:00:00Z"
    assert events[-1]["scheduledAt"] == "2027-01-19T01:00:00Z"


def test_first_save_includes_the_times_that_passed_today(owner, set_clock):
    set_clock("12:00")

    owner.add_medication()

    assert owner.describe_day() == ["08:00 missed", "20:00 pending"]


def test_start_date_in_the_past_creates_no_earlier_events(owner):
    owner.add_medication(startDate="2027-01-01")

    assert owner.list_events("2027-01-01", "2027-01-10") == []


def test_events_stay_within_the_course(owner):
    owner.add_medication(startDate=TOMORROW, endDate=TOMORROW)

    assert owner.list_events(TODAY, "2027-02-01") == owner.list_events(TOMORROW) != []


def test_as_needed_medication_has_no_events(owner):
    owner.add_medication(isAsNeeded=True, times=[])

    assert owner.list_events() == []


def test_read_extends_the_schedule(owner, medication_id, set_clock):
    set_clock("07:00", TOMORROW)

    assert owner.describe_day("2027-01-19") == ["08:00 pending", "20:00 pending"]


def test_read_after_the_horizon_has_passed_generates_all_of_today(owner, medication_id, set_clock):
    set_clock("12:00", "2027-01-25")

    assert owner.describe_day("2027-01-25") == ["08:00 missed", "20:00 pending"]


@pytest.mark.parametrize(
    ("clock_time", "expected"), [("08:59", "pending"), ("09:00", "missed"), ("09:01", "missed")]
)
def test_pending_becomes_missed_after_60_minutes(
    owner, medication_id, set_clock, clock_time, expected
):
    set_clock(clock_time)

    assert owner.list_events()[0]["status"] == expected


@pytest.mark.parametrize(
    ("saved_day", "change_day", "clock_time", "expected_time"),
    [
        ("2027-03-13", "2027-03-14", "08:00", "08:00"),
        ("2027-03-13", "2027-03-14", "02:30", "03:30"),
        ("2027-11-06", "2027-11-07", "08:00", "08:00"),
        ("2027-11-06", "2027-11-07", "01:30", "01:30"),
    ],
)
def test_daylight_saving_change_in_new_york_yields_one_dose(
    request, set_clock, saved_day, change_day, clock_time, expected_time, db
):
    set_clock("07:00", saved_day)
    owner = request.getfixturevalue("owner")

    owner.add_medication(times=[clock_time])

    assert owner.describe_day(change_day) == [f"{expected_time} pending"]


def test_course_that_ends_today_has_its_evening_dose_at_21_in_los_angeles(owner, set_clock):
    owner.move_baby("America/Los_Angeles")
    set_clock("21:00", zone="America/Los_Angeles")

    owner.add_medication(times=["20:00", "22:00"], endDate=TODAY)

    assert owner.describe_day() == ["20:00 missed", "22:00 pending"]


@pytest.mark.parametrize("days", [(TOMORROW, TODAY), ("0001-01-01", TODAY), (TODAY, "9999-12-31")])
def test_invalid_date_range_is_refused(owner, days):
    assert owner.get_date_range("/dose-events", *days).status_code == 400


def test_event_list_query_count(owner, django_assert_num_queries):
    for _ in range(3):
        owner.add_medication()

    with django_assert_num_queries(3):
        owner.list_events(TODAY, "2027-01-18")


@pytest.mark.parametrize("medication_count", [1, 5])
def test_generation_query_count(owner, set_clock, django_assert_num_queries, medication_count):
    for _ in range(medication_count):
        owner.add_medication()
    set_clock("06:00", TOMORROW)

    with django_assert_num_queries(9):
        owner.list_events(TODAY, "2027-01-18")
