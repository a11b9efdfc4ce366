from unittest.mock import patch

from django.db import OperationalError
from rest_framework.exceptions import ValidationError

from core.errors import ApiError, build_error_body


def test_generic_message_is_prefixed_with_the_field_label():
    body = build_error_body(ValidationError({"age_band": ["This field is required."]}))

    assert body["message"] == "Age band: This field is required."


def test_message_that_names_its_field_has_no_prefix():
    body = build_error_body(ValidationError({"nickname": ["Enter a nickname."]}))

    assert body["message"] == "Enter a nickname."


def test_nested_errors_have_dotted_paths():
    body = build_error_body(ValidationError({"lines": [{}, {"qty": ["Too many."]}]}))

    assert body["field_errors"] == {"lines.1.qty": ["Too many."]}


def test_non_field_error_is_only_in_the_message():
    body = build_error_body(ValidationError({"non_field_errors": ["Not allowed."]}))

    assert body == {"code": "invalid", "message": "Not allowed.", "field_errors": {}}


def test_api_error_keeps_its_code_and_field():
    body = build_error_body(ApiError("Unknown zip.", code="unknown_zip", field="q"))

    assert body == {
        "code": "unknown_zip",
        "message": "Unknown zip.",
        "field_errors": {"q": ["Unknown zip."]},
    }


def test_unknown_path_returns_the_error_format(guest_client):
    response = guest_client.get("/no-such-path")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_a_database_failure_during_authentication_is_a_503(user_client):
    with patch("accounts.authentication.resume_session", side_effect=OperationalError):
        response = user_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_a_view_with_the_plain_json_renderer_returns_the_error_format(guest_client):
    response = guest_client.get("/products", {"categoryId": "a\0b"})

    assert list(response.json()["fieldErrors"]) == ["categoryId"]
