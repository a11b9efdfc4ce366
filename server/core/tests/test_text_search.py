import pytest

from core.text_search import normalize_search_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  Infants’   TYLENOL ", "infants tylenol"),
        ("AMOX/CLAV", "amox clav"),
        ("Mayagüez", "mayaguez"),
        ("won't\u00a0eat", "wont eat"),
    ],
)
def test_normalizes_typed_text(text, expected):
    assert normalize_search_text(text) == expected
