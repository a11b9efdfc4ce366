import pytest

from drugs.strengths import normalize_strength


@pytest.mark.parametrize(
    ("text", "expected_strength"),
    [
        ("400MG / 5.0ML", "400 mg/5 mL"),
        (".5 %  Ointment", "0.5% ointment"),
        ("100000 units/ml", "100,000 units/mL"),
        ("100,000 units/mL", "100,000 units/mL"),
        ("90µg/puff", "90 mcg/puff"),
        ("600 mg-42.90 mg/5 mL", "600 mg-42.9 mg/5 mL"),
        ("1,234.50 mg", "1,234.5 mg"),
        ("0,05 mg", "0.05 mg"),
    ],
)
def test_strength_has_one_spelling(text, expected_strength):
    assert normalize_strength(text) == expected_strength
