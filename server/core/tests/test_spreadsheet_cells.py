from datetime import date

import pytest

from core.spreadsheets.cells import parse_date, parse_dollars, parse_identifier, parse_integer


@pytest.mark.parametrize(
    ("text", "expected_amount"),
    [
        ("7.4", "7.40"),
        ("$ 7.40", "7.40"),
        ("7,40", "7.40"),
        ("7.400 USD", "7.40"),
        ("$1,207.40", "1207.40"),
    ],
)
def test_dollars_are_read_exactly(text, expected_amount):
    assert str(parse_dollars(text)) == expected_amount


@pytest.mark.parametrize(
    "text",
    ["2027-03-04", "3/4/2027", "03/04/27", "2027-03-04 00:00:00", "Mar 4, 2027", "4-Mar-27"],
)
def test_date_is_read_in_iso_or_us_order(text):
    assert parse_date(text) == date(2027, 3, 4)


@pytest.mark.parametrize(
    ("parse", "text", "expected_message"),
    [
        (parse_dollars, "1,234", "ambiguous"),
        (parse_dollars, "7.405", "two decimal places"),
        (parse_dollars, "€7.40", "Enter a number"),
        (parse_dollars, "NaN", "Enter a number"),
        (parse_integer, "2.5", "whole number"),
        (parse_date, "04.03.2027", "ambiguous"),
        (parse_date, "31/12/2027", "MM/DD/YYYY"),
        (parse_identifier, "1.23457E+11", "rounded this code"),
    ],
)
def test_unreadable_cell_names_the_cause(parse, text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse(text)
