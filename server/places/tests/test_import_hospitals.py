import pytest

from places.cms import hospitals
from places.models import Place
from places.tests.cms_files import import_file, import_records

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("gazetteer")]

HOSPITAL = {
    "facility_id": "070001",
    "name": "QUAIL RUN CHILDREN'S HOSPITAL, INC",
    "street": "1 HOSPITAL DR",
    "city": "HARTFORD",
    "state": "CT",
    "zip": "06103",
    "phone": "(860) 555-0100",
    "type": "Childrens",
    "emergency_services": "Yes",
    "rating": "4",
}
TWENTY_HOSPITALS = [HOSPITAL | {"facility_id": f"0700{number:02}"} for number in range(20)]


@pytest.fixture
def import_hospitals(tmp_path):
    path = tmp_path / "hospitals.csv"
    return lambda *records: import_records(
        "import_hospitals", path=path, headings=hospitals.HEADINGS, records=records
    )


@pytest.mark.parametrize(
    ("cells", "attribute", "expected_value"),
    [
        ({}, "name", "Quail Run Children's Hospital"),
        ({}, "rating", 4),
        ({"rating": "Not Available"}, "rating", None),
        ({}, "has_emergency_room", True),
        ({"emergency_services": "No"}, "has_emergency_room", False),
        ({"facility_id": "07001F"}, "place_id", "ccn-07001F"),
        ({"facility_id": "70001"}, "place_id", "ccn-070001"),
        ({"zip": "6103"}, "zip_code", "06103"),
    ],
)
def test_cell_is_converted(import_hospitals, cells, attribute, expected_value):
    import_hospitals(HOSPITAL | cells)

    assert getattr(Place.objects.get(), attribute) == expected_value


@pytest.mark.parametrize(
    "hospital_type",
    ["Psychiatric", "Acute Care - Veterans Administration", "Acute Care - Department of Defense"],
)
def test_hospital_that_does_not_take_babies_is_skipped(import_hospitals, hospital_type):
    import_hospitals(HOSPITAL | {"type": hospital_type})

    assert not Place.objects.exists()


def test_report_counts_each_outcome(import_hospitals):
    first, second, third = TWENTY_HOSPITALS[:3]
    import_hospitals(first, second)

    report = import_hospitals(first, second | {"rating": "5"}, third)

    assert report == "1 created, 1 updated, 1 unchanged, 0 removed, 0 skipped\n"


def test_hospital_absent_from_a_complete_file_is_removed(import_hospitals):
    import_hospitals(*TWENTY_HOSPITALS)

    import_hospitals(*TWENTY_HOSPITALS[1:])

    assert not Place.objects.filter(pk="ccn-070000").exists()


def test_excerpt_removes_no_hospital(import_hospitals):
    import_hospitals(*TWENTY_HOSPITALS)

    import_hospitals(*TWENTY_HOSPITALS[:10])

    assert Place.objects.count() == 20


def test_file_truncated_in_its_last_row_removes_no_hospital(import_hospitals, tmp_path):
    import_hospitals(*TWENTY_HOSPITALS)
    path = tmp_path / "hospitals.csv"
    path.write_bytes(path.read_bytes()[:-30])

    import_file("import_hospitals", path=path)

    assert Place.objects.count() == 20


def test_unreadable_facility_id_removes_no_hospital(import_hospitals):
    import_hospitals(*TWENTY_HOSPITALS)

    import_hospitals(HOSPITAL | {"facility_id": "#REF!"}, *TWENTY_HOSPITALS[1:])

    assert Place.objects.count() == 20


def test_name_with_a_control_character_is_skipped(import_hospitals):
    report = import_hospitals(HOSPITAL | {"name": "\x1b[32mQUAIL RUN"})

    assert "Skipped 1: invalid name" in report
