import pytest

from places.cms.capitalization import fix_capitalization
from places.cms.names import format_person_name


@pytest.mark.parametrize(
    "expected_text",
    [
        "St Mary's Hospital of McAllen",
        "The Children's Clinic",
        "UPMC Passavant",
        "O'Brien-Smith III",
        "1401 10th Ave NW, Ste 2B",
        "CVS Pharmacy #0421",
        "Peña Blvd",
    ],
)
def test_upper_case_is_fixed(expected_text):
    assert fix_capitalization(expected_text.upper()) == expected_text


def test_mixed_case_is_kept():
    assert fix_capitalization("AdventHealth DeLand") == "AdventHealth DeLand"


@pytest.mark.parametrize(
    ("credentials", "expected_name"),
    [
        ("M.D.", "Ann Lee, MD"),
        ("M. D., F.A.A.P.", "Ann Lee, MD"),
        ("DDS, MS", "Ann Lee, DDS"),
        ("DOCTOR", "Ann Lee"),
    ],
)
def test_person_name_keeps_the_leading_degree(credentials, expected_name):
    name = format_person_name(first_name="ANN", last_name="LEE", suffix="", credentials=credentials)

    assert name == expected_name
