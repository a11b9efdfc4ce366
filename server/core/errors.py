"""The API's error format: {code, message, fieldErrors}."""

import logging
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import PermissionDenied
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from core.connection_pool import discard_stale_connections

logger = logging.getLogger(__name__)

UNAVAILABLE_MESSAGE = "Tendling is unavailable right now. Please try again in a moment."
NOT_FOUND_MESSAGE = "We couldn’t find that. It may have been removed."
FIELD_LABELS = {"q": "search", "lat": "latitude", "lng": "longitude", "rxcuis": "medicines"}


class ApiError(exceptions.APIException):
    """A refused request. The app shows `message` to the caregiver, beside `field` if given."""

    def __init__(
        self, message: str, *, code: str, status_code: int = 400, field: str | None = None
    ) -> None:
        super().__init__(message, code)
        self.status_code = status_code
        self.field = field


def flatten_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield (dotted field path, message) for each message in a serializer's nested errors."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from flatten_errors(value, (*path, str(key)) if is_field else path)
    elif isinstance(detail, list):
        for index, value in enumerate(detail):
            is_message = isinstance(value, str)
            yield from flatten_errors(value, path if is_message else (*path, str(index)))
    else:
        # A message can quote the input, and UTF-8 cannot encode a lone surrogate in it.
        yield ".".join(path), str(detail).encode(errors="replace").decode()


def add_field_label(field_path: str, message: str) -> str:
    """Prefix `message` with the field's label, unless it already names the field."""
    names = [part for part in field_path.split(".") if part and not part.isdigit()]
    if not names:
        return message
    name = names[-1].removesuffix("_ids").removesuffix("_id")
    label = FIELD_LABELS.get(name, name.replace("_", " "))
    return message if label in message.lower() else f"{label.capitalize()}: {message}"


def build_error_body(error: exceptions.APIException) -> dict[str, Any]:
    field_errors: dict[str, list[str]] = {}
    if isinstance(error, exceptions.ValidationError):
        errors = list(flatten_errors(error.detail))
        for field_path, field_message in errors:
            if field_path:
                field_errors.setdefault(field_path, []).append(field_message)
        message = add_field_label(*errors[0])
        return {"code": "invalid", "message": message, "field_errors": field_errors}
    message = str(error.detail)
    if isinstance(error, ApiError) and error.field:
        field_errors[error.field] = [message]
    return {"code": error.get_codes(), "message": message, "field_errors": field_errors}


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, Http404):
        error = exceptions.NotFound(NOT_FOUND_MESSAGE)
    elif isinstance(error, PermissionDenied):
        error = exceptions.PermissionDenied()
    elif isinstance(error, InterfaceError | OperationalError):
        logger.error("A database operation failed", exc_info=error)
        discard_stale_connections(error)
        error = ApiError(UNAVAILABLE_MESSAGE, code="unavailable", status_code=503)
    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = build_error_body(error)
    return response


def build_error_response(*, status_code: int, code: str, message: str) -> JsonResponse:
    """Return the error format from code that runs outside a REST framework view."""
    return JsonResponse({"code": code, "message": message, "fieldErrors": {}}, status=status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    message = "We couldn’t read that request."
    return build_error_response(status_code=400, code="bad_request", message=message)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(status_code=404, code="not_found", message=NOT_FOUND_MESSAGE)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    message = "Sorry, something went wrong on our side. Please try again."
    return build_error_response(status_code=500, code="server_error", message=message)
