import pytest

from conditions.tests.search.sample_index import search_ids


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("100.4", "fever"),
        ("38", "fever"),
        ("38,5 °C", "fever"),
        ("fever 102.1", "fever"),
        ("fever 102.2F", "high-fever"),
        ("temp 39", "high-fever"),
        ("fever 104", "high-fever"),
        ("fever over 104", "very-high-fever"),
        ("fever 40.3", "very-high-fever"),
        ("temperature 35.8", "low-temperature"),
    ],
)
def test_temperature_selects_its_range(text, expected_id):
    assert search_ids(text)[0] == expected_id


@pytest.mark.parametrize(
    "text", ["fever for six days", "fever for a week", "day 7 of fever", "fever for 2 weeks"]
)
def test_duration_selects_its_range(text):
    assert search_ids(text)[0] == "long-fever"


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("one hundred point six", "fever"),
        ("fever one oh three", "high-fever"),
        ("temperature thirty-nine point five", "high-fever"),
        ("fever 104 point 5", "very-high-fever"),
        ("fever of a hundred and five", "very-high-fever"),
        ("temp ninety five", "low-temperature"),
    ],
)
def test_dictated_temperature_selects_its_range(text, expected_id):
    assert search_ids(text)[0] == expected_id


@pytest.mark.parametrize("text", ["temp 98.6", "temperature 36.8", "oxygen 98"])
def test_normal_reading_has_no_hits(text):
    assert search_ids(text) == []


@pytest.mark.parametrize("text", ["sats 90", "pulse ox reads 88%"])
def test_oxygen_reading_is_not_a_temperature(text):
    assert search_ids(text)[0] == "low-oxygen"


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [("nosebleed for 5 min", "nosebleed"), ("nosebleed for 25 minutes", "heavy-bleeding")],
)
def test_minutes_select_their_range(text, expected_id):
    assert search_ids(text)[0] == expected_id


@pytest.mark.parametrize(
    "text", ["he is 18 months and has a fever", "18mo with fever", "my 6 week has a fever"]
)
def test_age_is_not_a_duration(text):
    assert search_ids(text)[0] == "fever"


def test_days_into_an_illness_are_not_an_age():
    assert search_ids("she’s 6 days into a fever")[0] == "long-fever"
