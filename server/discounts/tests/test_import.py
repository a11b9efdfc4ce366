"""The import of offers, and through it the rules that every spreadsheet shares."""

import pytest
from django.core.management import CommandError, call_command

from core.tests.spreadsheets import import_csv
from discounts.models import DiscountOffer
from discounts.resources import DiscountOfferResource
from discounts.tests.offer_files import CLEAN_FILE, HEADER, ROW

pytestmark = pytest.mark.usefixtures("amoxicillin")

EQUIVALENT_FILES = {
    "clean": CLEAN_FILE,
    "byte order mark": f"\ufeff{CLEAN_FILE}",
    "CRLF": CLEAN_FILE.replace("\n", "\r\n"),
    "semicolons and decimal comma": CLEAN_FILE.replace(",", ";").replace("7.40", "7,40"),
    "tabs": CLEAN_FILE.replace(",", "\t"),
    "padded cells": CLEAN_FILE.replace(",", " , "),
    "header case": f"{HEADER.replace('_', ' ').title()}\n{ROW}",
    "blank rows": f"\n{HEADER}\n\n,,,,\n{ROW}\n,,,,\n",
    "title": f"Offers, January, 2027\n\n{CLEAN_FILE.replace(',', ';')}",
    "repeated header": f"{CLEAN_FILE}{HEADER}",
    "extra column": f"notes,{HEADER}\nnew,{ROW}",
    "dollar sign": CLEAN_FILE.replace("7.40", "$7.40"),
    "US date": CLEAN_FILE.replace("2027-03-04", "3/4/2027"),
    "BIN without zeros": CLEAN_FILE.replace("003858", "3858"),
    "text markers": CLEAN_FILE.replace("0071", "'0071").replace("000123", '="000123"'),
    "label spelling": CLEAN_FILE.replace("400 mg/5 mL", "400MG/5ML").replace("CVS", "CVS/pharmacy"),
}


def import_offers(text):
    return import_csv(DiscountOfferResource, text)


@pytest.mark.parametrize("text", EQUIVALENT_FILES.values(), ids=list(EQUIVALENT_FILES))
def test_saved_file_gives_the_same_offer_as_a_clean_one(text):
    assert import_offers(text) == []

    values = DiscountOffer.objects.values_list("drug", *HEADER.split(",")[1:]).get()
    assert ",".join(map(str, values)) == ROW


@pytest.mark.parametrize(
    ("valid_text", "invalid_text", "expected_prefix"),
    [
        ("723", "999", "Row 2, column rxcui: “999”"),
        (",100,", ",many,", "Row 2, column quantity: “many”"),
        (",100,", ",0,", "Row 2, column quantity: "),
        (",100,", f",{10**30},", "Row 2, column quantity: "),
        ("CVS", "药房", "Row 2, column pharmacy_chain: Include the chain’s name"),
        ("7.40", "-7.40", "Row 2, column price: "),
        ("7.40", "", "Row 2, column price: Enter a value."),
        ("003858", "1234567", "Row 2, column bin: “1234567”"),
        ("A4", "A\0", "Row 2, column pcn: "),
        ("2027-03-04", "2027-02-30", "Row 2, column valid_until: “2027-02-30”"),
        ("7.40", "7,40", "Row 2 has more cells than the header."),
        ("price", "cost", "Row 1: missing columns: price."),
        ("valid_until", "valid_until,Price", "Row 1: column price appears 2 times."),
        (ROW, "", "The file has no rows below its header."),
    ],
)
def test_error_names_its_row_and_column(valid_text, invalid_text, expected_prefix):
    [message] = import_offers(CLEAN_FILE.replace(valid_text, invalid_text))

    assert message.startswith(expected_prefix)


def test_row_number_counts_title_and_blank_rows():
    [message] = import_offers(f"Offers\n\n{HEADER}\n\n{ROW.replace('7.40', 'free')}")

    assert message.startswith("Row 5, column price: ")


def test_failed_import_writes_nothing():
    import_offers(CLEAN_FILE + ROW.replace("7.40", "free"))

    assert not DiscountOffer.objects.exists()


def test_conflicting_rows_are_refused():
    messages = import_offers(CLEAN_FILE + ROW.replace("7.40", "9.00"))

    assert messages == ["Row 3: Row 2 has the same discount offer. Remove one."]


def test_query_count_is_independent_of_the_row_count(django_assert_max_num_queries):
    rows = [ROW.replace(",100,", f",{quantity},") for quantity in range(1, 51)]
    import_offers("\n".join([HEADER, *rows[:25]]).replace("7.40", "9"))

    with django_assert_max_num_queries(20):
        assert import_offers("\n".join([HEADER, *rows])) == []


@pytest.mark.parametrize("chain", ["PEÑA’S DRUG", "Penas drug"])
def test_second_import_updates_the_offer_despite_the_spelling_of_its_chain(chain):
    import_offers(CLEAN_FILE.replace("CVS", "Peña’s Drug"))

    import_offers(CLEAN_FILE.replace("CVS,7.40", f"{chain},9"))

    assert DiscountOffer.objects.get().price == 9


def test_second_import_keeps_leading_zeros_that_a_spreadsheet_dropped():
    import_offers(CLEAN_FILE)

    import_offers(CLEAN_FILE.replace("000123", "123"))

    assert DiscountOffer.objects.get().member_id == "000123"


def test_command_imports_no_file_when_one_fails(tmp_path):
    valid_path, invalid_path = tmp_path / "valid.csv", tmp_path / "invalid.csv"
    valid_path.write_text(CLEAN_FILE)
    invalid_path.write_text(CLEAN_FILE.replace("7.40", "free"))

    with pytest.raises(CommandError, match="invalid.csv: Row 2, column price"):
        call_command("import_spreadsheet", "discountoffer", valid_path, invalid_path)

    assert not DiscountOffer.objects.exists()
