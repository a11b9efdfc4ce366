import pytest

from places.models import Place
from places.tests.factories import PlaceFactory

pytestmark = pytest.mark.usefixtures("gazetteer")

ADMIN_PATH = "/admin/places/place/"
FORM = {"kind": "doctor", "name": "Fernwood Clinic", "street": "12 Main St", "zip_code": "02134"}


def test_form_locates_a_place_by_its_zip_code(editor_client):
    editor_client.post(f"{ADMIN_PATH}add/", FORM | {"place_id": "fernwood"})

    assert Place.objects.get().lat == pytest.approx(42.35, abs=0.01)


def test_form_refuses_an_unknown_zip_code(editor_client):
    response = editor_client.post(
        f"{ADMIN_PATH}add/", FORM | {"place_id": "a", "zip_code": "00000"}
    )

    assert list(response.context["adminform"].form.errors) == ["zip_code"]


def test_form_leaves_approximate_coordinates_blank(editor_client):
    PlaceFactory(place_id="fernwood", is_approximate=True)

    response = editor_client.get(f"{ADMIN_PATH}fernwood/change/")

    assert response.context["adminform"].form["lat"].value() is None


def test_form_records_the_edited_fields(editor_client):
    editor_client.post(f"{ADMIN_PATH}add/", FORM | {"place_id": "fernwood"})

    editor_client.post(f"{ADMIN_PATH}fernwood/change/", FORM | {"hours": "24/7"})

    assert Place.objects.get().edited_fields == ["hours"]
