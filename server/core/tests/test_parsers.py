import io

import pytest
from rest_framework.exceptions import ParseError

from core.parsers import StrictCamelCaseJSONParser


def parse_body(body):
    return StrictCamelCaseJSONParser().parse(io.BytesIO(body))


def test_converts_keys_to_snake_case():
    assert parse_body(b'{"shipTo": {"line1": "1 Main St"}}') == {"ship_to": {"line1": "1 Main St"}}


@pytest.mark.parametrize(
    "body",
    [b"{", b'{"value": NaN}', b"\xff\xfe", b"[" * 20_000],
    ids=["truncated", "nan", "invalid-utf-8", "deep-nesting"],
)
def test_rejects_malformed_json(body):
    with pytest.raises(ParseError):
        parse_body(body)
