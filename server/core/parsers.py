import io
from collections.abc import Mapping
from typing import IO, Any

from djangorestframework_camel_case.settings import api_settings
from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import APIException, ParseError
from rest_framework.parsers import JSONParser

MAX_JSON_BYTES = 64 * 1024


class BodyTooLargeError(APIException):
    status_code = 413
    default_code = "body_too_large"
    default_detail = f"That is too much to send at once. The limit is {MAX_JSON_BYTES // 1024} KB."


class StrictCamelCaseJSONParser(JSONParser):
    """Unlike the library's parser, rejects NaN, oversized bodies and excessive nesting."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(MAX_JSON_BYTES + 1)
        if len(body) > MAX_JSON_BYTES:
            raise BodyTooLargeError
        try:
            data = super().parse(io.BytesIO(body), media_type, parser_context)
            return underscoreize(data, **api_settings.JSON_UNDERSCOREIZE)
        except RecursionError:
            raise ParseError("JSON parse error - the body is nested too deeply") from None
