import pytest
from django.core.management import CommandError

from places.cms import importer, nppes
from places.editing import record_edited_fields
from places.models import Place
from places.tests.cms_files import import_file, import_records

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("gazetteer")]

PEDIATRICIAN = {
    "npi": "1000000001",
    "entity_type": "1",
    "first_name": "ANN",
    "last_name": "MCKAY",
    "credentials": "M.D.",
    "street_1": "12 MAIN ST",
    "street_2": "STE 4",
    "city": "ALLSTON",
    "state": "MA",
    "zip": "021341234",
    "country": "US",
    "phone": "6175550100",
    "taxonomy_1": "208000000X",
}
PHARMACY = PEDIATRICIAN | {
    "entity_type": "2",
    "legal_name": "WALGREEN CO",
    "taxonomy_1": "3336C0003X",
}


@pytest.fixture
def import_providers(tmp_path):
    return lambda *records: import_records(
        "import_nppes", path=tmp_path / "npidata.csv", headings=nppes.HEADINGS, records=records
    )


def edit_place(**fields):
    place = Place.objects.get()
    for name, value in fields.items():
        setattr(place, name, value)
    record_edited_fields(place, stored_place=Place.objects.get(pk=place.pk))
    place.save()


@pytest.mark.parametrize(
    ("attribute", "expected_value"),
    [
        ("place_id", "npi-1000000001"),
        ("name", "Ann McKay, MD"),
        ("phone", "(617) 555-0100"),
        ("address", "12 Main St, Ste 4, Allston, MA 02134"),
    ],
)
def test_cell_is_converted(import_providers, attribute, expected_value):
    import_providers(PEDIATRICIAN)

    assert getattr(Place.objects.get(), attribute) == expected_value


def test_codes_saved_as_decimal_numbers_change_nothing(import_providers):
    import_providers(PHARMACY)

    report = import_providers(PHARMACY | {"npi": "1000000001.0", "entity_type": "2.0"})

    assert "1 unchanged" in report


def test_file_without_rows_is_refused(import_providers):
    with pytest.raises(CommandError, match="no rows below its header"):
        import_providers()


def test_position_is_the_center_of_the_zip_code(import_providers):
    import_providers(PEDIATRICIAN)

    place = Place.objects.get()
    assert (place.lat, place.lng) == pytest.approx((42.35, -71.13), abs=0.01)
    assert place.is_approximate


@pytest.mark.parametrize(
    ("primary_code", "expected_specialties"),
    [
        pytest.param("207R00000X", ["pediatrician"], id="internist"),
        pytest.param("207Q00000X", ["family_medicine", "pediatrician"], id="family doctor"),
        pytest.param("2080P0202X", ["pediatric_cardiology"], id="cardiologist"),
    ],
)
def test_specialties_depend_on_the_primary_taxonomy(
    import_providers, primary_code, expected_specialties
):
    import_providers(PEDIATRICIAN | {"taxonomy_15": primary_code, "is_primary_15": "Y"})

    assert Place.objects.get().specialties == expected_specialties


def test_pharmacy_has_its_trade_name_and_chain(import_providers):
    import_providers(PHARMACY | {"other_name": "WALGREENS #0421", "other_name_type": "3"})

    place = Place.objects.get()
    assert (place.kind, place.name, place.chain) == ("pharmacy", "Walgreens #0421", "Walgreens")


def test_withheld_trade_name_gives_the_legal_name(import_providers):
    import_providers(PHARMACY | {"other_name": "<UNAVAIL>", "other_name_type": "3"})

    assert Place.objects.get().name == "Walgreen Co"


@pytest.mark.parametrize(
    ("record", "expected_reason"),
    [
        (PEDIATRICIAN | {"taxonomy_1": "207X00000X"}, "other specialty"),
        (PEDIATRICIAN | {"taxonomy_2": "2080N0001X", "is_primary_2": "Y"}, "hospital-based doctor"),
        (PHARMACY | {"taxonomy_1": "3336M0002X"}, "not a walk-in pharmacy"),
        (PEDIATRICIAN | {"country": "DE", "zip": "10001"}, "outside the US"),
        (PEDIATRICIAN | {"zip": "00000"}, "unknown zip code"),
        (PEDIATRICIAN | {"npi": "1E+09"}, "invalid NPI"),
        (PHARMACY | {"entity_type": "Organization"}, "Entity Type Code is neither 1 nor 2"),
        (PEDIATRICIAN | {"last_name": "A" * 300}, "invalid name"),
    ],
)
def test_skipped_row_is_reported_with_its_reason(import_providers, record, expected_reason):
    report = import_providers(record)

    assert f"Skipped 1: {expected_reason}" in report
    assert not Place.objects.exists()


def test_second_import_updates_by_npi(import_providers):
    import_providers(PEDIATRICIAN)

    import_providers(PEDIATRICIAN | {"last_name": "LEE"})

    assert Place.objects.get().name == "Ann Lee, MD"


def test_every_batch_is_saved(import_providers, monkeypatch):
    monkeypatch.setattr(importer, "BATCH_SIZE", 2)

    import_providers(*(PEDIATRICIAN | {"npi": f"100000000{digit}"} for digit in range(5)))

    assert Place.objects.count() == 5


@pytest.mark.parametrize(
    "record",
    [
        {"npi": PEDIATRICIAN["npi"], "deactivation_date": "02/12/2026"},
        PEDIATRICIAN | {"deactivation_date": "02/12/2026", "reactivation_date": "11/01/2025"},
        PEDIATRICIAN | {"taxonomy_1": "207X00000X"},
    ],
    ids=["deactivated", "deactivated again", "changed specialty"],
)
def test_provider_that_no_longer_qualifies_is_removed(import_providers, record):
    import_providers(PEDIATRICIAN)

    import_providers(record)

    assert not Place.objects.exists()


@pytest.mark.parametrize(
    "record",
    [
        PEDIATRICIAN | {"deactivation_date": "11/01/2025", "reactivation_date": "02/12/2026"},
        PEDIATRICIAN | {"zip": "N/A"},
        PEDIATRICIAN | {"npi": "1000000002"},
    ],
    ids=["reactivated", "invalid row", "absent from a weekly file"],
)
def test_stored_provider_is_kept(import_providers, record):
    import_providers(PEDIATRICIAN)

    import_providers(record)

    assert Place.objects.filter(pk="npi-1000000001").exists()


def test_import_updates_only_the_fields_that_no_editor_changed(import_providers):
    import_providers(PEDIATRICIAN)
    edit_place(name="Dr. Ann", hours="24/7")

    import_providers(PEDIATRICIAN | {"phone": "6175550199"})

    place = Place.objects.get()
    assert (place.name, place.hours, place.phone) == ("Dr. Ann", "24/7", "(617) 555-0199")


@pytest.mark.parametrize(
    ("street", "expected_is_approximate"), [("12 MAIN ST", False), ("9 ELM ST", True)]
)
def test_exact_position_lasts_until_the_address_changes(
    import_providers, street, expected_is_approximate
):
    import_providers(PEDIATRICIAN)
    edit_place(lat=42.36, lng=-71.12, is_approximate=False)

    import_providers(PEDIATRICIAN | {"street_1": street})

    assert Place.objects.get().is_approximate is expected_is_approximate


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [(b"", "no “NPI” column"), (b"a,b,c\n", "no “NPI” column"), (b"PK\x03\x04\xff", "not UTF-8")],
)
def test_other_file_is_refused(tmp_path, content, expected_message):
    path = tmp_path / "npidata.csv"
    path.write_bytes(content)

    with pytest.raises(CommandError, match=expected_message):
        import_file("import_nppes", path=path)
