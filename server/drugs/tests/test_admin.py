import io
from datetime import date

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from drugs.models import InteractionPair
from drugs.tests.factories import DrugFactory, create_interaction_pair


@pytest.fixture(autouse=True)
def drugs(db):
    return [DrugFactory(rxcui="1", name="ibuprofen"), DrugFactory(rxcui="2", name="warfarin")]


@pytest.fixture
def reviewed_drug(db):
    return DrugFactory(
        strengths=["100,000 units/mL", "500,000 units"],
        reviewed_by="Dr. Example",
        reviewed_at=date(2026, 1, 5),
    )


def submit_drug_form(client, drug, **changes):
    """Post the change form as a browser does, with CRLF line breaks."""
    url = f"/admin/drugs/drug/{drug.rxcui}/change/"
    form = client.get(url).context["adminform"].form
    values = {
        field.name: str(field.value()).replace("\n", "\r\n") for field in form if field.value()
    }
    hidden_values = {field.html_initial_name: values.get(field.name, "") for field in form}
    response = client.post(url, hidden_values | values | changes)
    drug.refresh_from_db()
    return response


def submit_new_pair(client, rxcui_a, rxcui_b):
    values = {"drug_a": rxcui_a, "drug_b": rxcui_b, "severity": "major", "description": "Bleeding."}
    return client.post("/admin/drugs/interactionpair/add/", values)


def create_image_upload():
    output = io.BytesIO()
    Image.new("RGB", (8, 8)).save(output, "PNG")
    return SimpleUploadedFile("pill.png", output.getvalue())


def test_saving_an_untouched_drug_changes_nothing(editor_client, reviewed_drug):
    response = submit_drug_form(editor_client, reviewed_drug)

    assert response.status_code == 302
    assert reviewed_drug.strengths == ["100,000 units/mL", "500,000 units"]
    assert (reviewed_drug.reviewed_by, reviewed_drug.is_edited) == ("Dr. Example", False)


def test_changing_the_note_clears_the_review(editor_client, reviewed_drug):
    submit_drug_form(editor_client, reviewed_drug, note="New text.")

    assert (reviewed_drug.reviewed_by, reviewed_drug.reviewed_at) == ("", None)


def test_uploading_a_pill_image_keeps_the_review(editor_client, reviewed_drug):
    submit_drug_form(editor_client, reviewed_drug, pill_image=create_image_upload())

    assert reviewed_drug.pill_image
    assert reviewed_drug.reviewed_by == "Dr. Example"


def test_guest_can_download_the_pill_image(editor_client, guest_client, drugs):
    submit_drug_form(editor_client, drugs[0], pill_image=create_image_upload())

    image_url = guest_client.get("/drugs/1").json()["pillImageUrl"]

    assert guest_client.get(image_url)["Content-Type"] == "image/jpeg"


def test_ingredient_rxcuis_set_the_ingredient_names(editor_client, reviewed_drug):
    submit_drug_form(editor_client, reviewed_drug, ingredient_rxcuis="1\r\n\r\n2\r\n")

    assert reviewed_drug.ingredients == ["ibuprofen", "warfarin"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("ingredient_rxcuis", "1\n404"),
        ("forms", "lozenge"),
        ("age_limits", '[{"under_months": "6", "level": "ask_doctor", "message": "Ask."}]'),
        ("age_limits", '[{"under_months": 6, "level": "never", "message": "Ask."}]'),
    ],
)
def test_invalid_value_is_a_field_error(editor_client, reviewed_drug, field_name, value):
    response = submit_drug_form(editor_client, reviewed_drug, **{field_name: value})

    assert list(response.context["adminform"].errors) == [field_name]


@pytest.mark.parametrize("field_name", ["age_limits", "sources"])
@pytest.mark.parametrize("value", ["", "{}"])
def test_emptied_json_field_is_an_empty_list(editor_client, reviewed_drug, field_name, value):
    response = submit_drug_form(editor_client, reviewed_drug, **{field_name: value})

    assert response.status_code == 302
    assert getattr(reviewed_drug, field_name) == []


def test_editor_can_add_a_drug(editor_client, guest_client):
    editor_client.post("/admin/drugs/drug/add/", {"rxcui": "6809", "name": "metformin"})

    assert guest_client.get("/drugs/6809").json()["ingredients"] == ["metformin"]


@pytest.mark.parametrize("model_name", ["drug", "interactionpair"])
def test_admin_list_is_searchable_by_drug_name(editor_client, drugs, model_name):
    create_interaction_pair(*drugs)

    response = editor_client.get(f"/admin/drugs/{model_name}/", {"q": "warfarin"})

    assert response.context["cl"].result_count == 1


def test_pair_can_be_added_in_either_order(editor_client):
    submit_new_pair(editor_client, "2", "1")

    assert InteractionPair.objects.get().drug_a_id == "1"


def test_reversed_copy_of_a_stored_pair_is_refused(editor_client, drugs):
    create_interaction_pair(*drugs)

    assert "already exists" in submit_new_pair(editor_client, "2", "1").text
