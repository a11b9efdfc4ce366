import json

from core.renderers import CachingCamelCaseJSONRenderer


def render_and_parse(data):
    return json.loads(CachingCamelCaseJSONRenderer().render(data))


def test_converts_keys_at_every_depth():
    data = {"order_lines": [{"ship_to": ({"zip_code": 1, "line1": 2},)}]}

    assert render_and_parse(data) == {"orderLines": [{"shipTo": [{"zipCode": 1, "line1": 2}]}]}


def test_does_not_convert_values():
    assert render_and_parse({"levels": ["see_doctor"]}) == {"levels": ["see_doctor"]}
