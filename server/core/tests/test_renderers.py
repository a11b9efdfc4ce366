import json
from datetime import UTC, datetime
from decimal import Decimal
from uuid import UUID

import pytest

from core.renderers import CachingCamelCaseJSONRenderer


def render_and_parse(data):
    return json.loads(CachingCamelCaseJSONRenderer().render(data))


def test_converts_keys_at_every_depth():
    data = {"order_lines": [{"ship_to": ({"zip_code": 1, "line1": 2},)}]}

    assert render_and_parse(data) == {"orderLines": [{"shipTo": [{"zipCode": 1, "line1": 2}]}]}


def test_does_not_convert_values():
    assert render_and_parse({"levels": ["see_doctor"]}) == {"levels": ["see_doctor"]}


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (Decimal("1.875"), 1.875),
        (datetime(2027, 1, 9, 8, tzinfo=UTC), "2027-01-09T08:00:00Z"),
        (UUID(int=1), "00000000-0000-0000-0000-000000000001"),
    ],
)
def test_encodes_the_types_of_database_rows(value, expected):
    assert render_and_parse([value]) == [expected]
