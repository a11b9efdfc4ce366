import pytest

from places.chains import build_chain_key, find_chain
from places.tests.factories import PharmacyFactory


@pytest.mark.parametrize(
    ("business_name", "expected_chain"),
    [
        ("CVS/PHARMACY #00421", "CVS"),
        ("GARFIELD BEACH CVS LLC", "CVS"),
        ("HOLIDAY CVS, L.L.C.", "CVS"),
        ("WALGREEN CO", "Walgreens"),
        ("WAL-MART PHARMACY 10-1234", "Walmart"),
        ("SAM'S PHARMACY 10-4702", "Sam’s Club"),
        ("HEB PHARMACY #12", "H-E-B"),
        ("HEBRON PHARMACY", ""),
        ("WALGREENS INFUSION SERVICES", ""),
    ],
)
def test_chain_is_found_in_business_name(business_name, expected_chain):
    assert find_chain(business_name) == expected_chain


@pytest.mark.django_db
@pytest.mark.parametrize("chain", ["H-E-B", "Peña’s Drug", "FARMÁCIA 24", "Stop & Shop 药房"])
def test_python_and_the_database_build_the_same_chain_key(chain):
    assert build_chain_key(chain) == PharmacyFactory(chain=chain).chain_key
