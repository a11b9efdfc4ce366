"""The admin of offers, and through it SpreadsheetAdminMixin."""

import csv
import io
from datetime import date

import openpyxl
import pytest

from accounts.tests.factories import UserFactory
from core.spreadsheets import admin as spreadsheet_admin
from core.tests.spreadsheets import confirm_import, export_file, upload_file
from discounts.models import DiscountOffer
from discounts.tests.offer_files import CLEAN_FILE, HEADER, ROW

pytestmark = pytest.mark.usefixtures("amoxicillin")

ADMIN_PATH = "/admin/discounts/discountoffer/"


@pytest.fixture
def preview(editor_client):
    return upload_file(editor_client, ADMIN_PATH, CLEAN_FILE.encode())


def test_preview_shows_the_rows_without_saving_them(preview):
    assert "003858" in preview.text
    assert not DiscountOffer.objects.exists()


def test_confirmation_saves_the_rows(editor_client, preview):
    confirm_import(editor_client, ADMIN_PATH, preview)

    assert DiscountOffer.objects.get().bin == "003858"


def test_second_confirmation_is_refused(editor_client, preview):
    confirm_import(editor_client, ADMIN_PATH, preview)

    assert "already imported" in confirm_import(editor_client, ADMIN_PATH, preview).text


def test_row_that_became_invalid_after_the_preview_is_reported(editor_client, preview, amoxicillin):
    amoxicillin.delete()

    response = confirm_import(editor_client, ADMIN_PATH, preview)

    assert "Nothing was imported. Row 2, column rxcui" in response.text


def test_preview_names_ignored_columns(editor_client):
    response = upload_file(editor_client, ADMIN_PATH, f"unti,{HEADER}\nmL,{ROW}".encode())

    assert "Unknown columns are not imported: unti." in response.text


def test_error_page_escapes_the_cell(editor_client):
    response = upload_file(editor_client, ADMIN_PATH, CLEAN_FILE.replace("7.40", "<b>").encode())

    assert "Row 2, column price: “&lt;b&gt;”" in response.text


def test_xlsx_numbers_and_dates_are_read_as_displayed(editor_client):
    workbook = openpyxl.Workbook()
    workbook.active.append(HEADER.split(","))
    workbook.active.append([723, "5 mg", 100.0, "CVS", 7.4, 3858, "A4", 71, 123, date(2027, 3, 4)])
    workbook.active["I2"].number_format = "000000"
    file = io.BytesIO()
    workbook.save(file)

    preview = upload_file(editor_client, ADMIN_PATH, file.getvalue(), extension="xlsx")
    confirm_import(editor_client, ADMIN_PATH, preview)

    values = DiscountOffer.objects.values_list("price", "bin", "member_id", "valid_until").get()
    assert list(map(str, values)) == ["7.40", "003858", "000123", "2027-03-04"]


@pytest.mark.parametrize(
    ("content", "extension", "expected_message"),
    [
        pytest.param(CLEAN_FILE.encode("utf-16"), "csv", "not UTF-8 text", id="UTF-16"),
        pytest.param(CLEAN_FILE.encode(), "xlsx", "not an XLSX workbook", id="wrong format"),
        pytest.param(b"\n\n", "csv", "The file is empty", id="blank"),
        pytest.param(b"a,b,c\n" * 6000, "csv", "more than 5,000 rows", id="too many rows"),
        pytest.param(b"a" * 6_000_000, "csv", "larger than 5 MB", id="too large"),
    ],
)
def test_unreadable_file_names_the_cause(editor_client, content, extension, expected_message):
    response = upload_file(editor_client, ADMIN_PATH, content, extension=extension)

    assert expected_message in response.text


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_csv_export_escapes_a_formula(editor_client, create_offer, text):
    create_offer(group=text)

    [row] = csv.DictReader(export_file(editor_client, ADMIN_PATH).decode().splitlines())

    assert row["group"] == f"'{text}"


def test_xlsx_export_stores_a_formula_as_text(editor_client, create_offer):
    create_offer(group="=1+1")

    content = export_file(editor_client, ADMIN_PATH, extension="xlsx")

    cells = openpyxl.load_workbook(io.BytesIO(content)).active[2]
    assert [cell.data_type for cell in cells if cell.value == "=1+1"] == ["s"]


def test_oversized_export_asks_for_a_filter(editor_client, create_offer, monkeypatch):
    monkeypatch.setattr(spreadsheet_admin, "MAX_EXPORT_ROW_COUNT", 0)
    create_offer()

    assert b"Filter the list first" in export_file(editor_client, ADMIN_PATH)


@pytest.mark.parametrize("action", ["import", "export"])
def test_staff_without_permission_is_refused(client, action):
    client.force_login(UserFactory(is_staff=True))

    assert client.get(f"{ADMIN_PATH}{action}/").status_code == 403


def test_form_refuses_a_duplicate_offer(editor_client, create_offer):
    create_offer(pharmacy_chain="cvs")
    form = dict(zip(HEADER.replace("rxcui", "drug").split(","), ROW.split(","), strict=True))

    response = editor_client.post(f"{ADMIN_PATH}add/", form)

    assert "An offer has this drug, strength, quantity, chain and BIN." in response.text
