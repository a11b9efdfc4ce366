import pytest

from core.tests.spreadsheets import confirm_import, export_file, import_csv, upload_file
from places.models import Place
from places.resources import PlaceResource

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("gazetteer")]

ADMIN_PATH = "/admin/places/place/"
CELLS = {"kind": "doctor", "name": "Fernwood Clinic", "street": "12 Main St", "zip": "02134"}


def import_place(**cells):
    row = CELLS | cells
    return import_csv(PlaceResource, "\t".join(row) + "\n" + "\t".join(row.values()))


@pytest.mark.parametrize(
    ("cells", "attribute", "expected_value"),
    [
        ({}, "address", "12 Main St, Allston, MA 02134"),
        ({}, "is_approximate", True),
        ({"lat": "42,36", "lng": "-71,12"}, "lat", 42.36),
        ({"lat": "42.36", "lng": "-71.12"}, "is_approximate", False),
        ({"zip": "2134"}, "zip_code", "02134"),
        ({"zip": "901"}, "zip_code", "00901"),
        ({"zip": "21341234"}, "zip_code", "02134"),
        ({"zip": "02134-1234"}, "zip_code", "02134"),
        ({"state": "massachusetts"}, "state", "MA"),
        ({"phone": "+1 617.555.0100"}, "phone", "(617) 555-0100"),
        ({"kind": "Pharmacy", "chain": "cvs pharmacy"}, "chain", "CVS"),
        (
            {"specialties": "Urgent Care, Pediatric ear, nose and throat"},
            "specialties",
            ["pediatric_ent", "urgent_care"],
        ),
    ],
)
def test_cell_is_converted(cells, attribute, expected_value):
    assert import_place(**cells) == []
    assert getattr(Place.objects.get(), attribute) == expected_value


@pytest.mark.parametrize(
    ("cells", "expected_column"),
    [
        ({"kind": "vet"}, "kind"),
        ({"zip": "00000"}, "zip"),
        ({"lat": "42.36"}, "lng"),
        ({"lat": "42.36", "lng": "71.12"}, "lng"),
        ({"rating": "6"}, "rating"),
        ({"phone": "555-0100"}, "phone"),
        ({"hours": "mornings"}, "hours"),
        ({"chain": "CVS"}, "chain"),
        ({"kind": "hospital", "emergency_services": "yes"}, "hospital_type"),
    ],
)
def test_invalid_cell_is_reported_with_its_column(cells, expected_column):
    [message] = import_place(**cells)

    assert message.startswith(f"Row 2, column {expected_column}: ")


def test_row_without_id_updates_its_earlier_import():
    import_place(rating="3")

    import_place(rating="5", zip="2134")

    assert Place.objects.get().rating == 5


def test_absent_column_keeps_the_stored_value():
    import_place(hours="24/7")

    import_place(rating="5")

    assert Place.objects.get().hours == "24/7"


def test_import_records_the_edited_fields():
    import_place()

    import_place(hours="24/7")

    assert Place.objects.get().edited_fields == ["hours"]


def test_query_count_is_independent_of_the_row_count(django_assert_max_num_queries):
    rows = [f"doctor,Clinic {number},12 Main St,02134" for number in range(50)]

    with django_assert_max_num_queries(20):
        assert import_csv(PlaceResource, "\n".join([",".join(CELLS), *rows])) == []


def test_new_zip_code_moves_an_approximate_place():
    import_place(place_id="fernwood")

    import_place(place_id="fernwood", zip="02108")

    assert Place.objects.get().lng == pytest.approx(-71.07, abs=0.01)


def test_new_zip_code_replaces_the_city_that_the_file_omits():
    import_place(place_id="fernwood")

    import_place(place_id="fernwood", zip="78701")

    assert Place.objects.get().address == "12 Main St, Austin, TX 78701"


@pytest.mark.parametrize(
    ("street", "expected_is_approximate"), [("12 Main St", False), ("9 Elm St", True)]
)
def test_exact_position_lasts_until_the_address_changes(street, expected_is_approximate):
    import_place(place_id="fernwood", lat="42.36", lng="-71.12")

    import_place(place_id="fernwood", street=street, rating="5")

    assert Place.objects.get().is_approximate is expected_is_approximate


@pytest.mark.parametrize("extension", ["csv", "xlsx"])
def test_export_restores_the_same_places(editor_client, extension):
    import_place(name="=Añejo, “Kids”", lat="42.36", lng="-71.12", specialties="pediatrician")
    import_place(kind="hospital", hospital_type="childrens", emergency_services="yes", hours="24/7")
    expected_rows = list(Place.objects.order_by("pk").values())
    content = export_file(editor_client, ADMIN_PATH, extension=extension)
    Place.objects.all().delete()

    preview = upload_file(editor_client, ADMIN_PATH, content, extension=extension)
    confirm_import(editor_client, ADMIN_PATH, preview)

    assert list(Place.objects.order_by("pk").values()) == expected_rows
