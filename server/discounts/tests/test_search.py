from datetime import date

import pytest
import time_machine

from drugs.tests.factories import DrugFactory
from places.tests.factories import PharmacyFactory
from places.tests.positions import ORIGIN, calculate_latitude

QUERY = {"rxcui": "723", "strength": "400 mg/5 mL", "quantity": 100, **ORIGIN}


def list_offers(client, **parameters):
    return client.get("/discounts", QUERY | parameters).json()["results"]


def list_options(client):
    options = client.get("/discounts/options", {"rxcui": "723"}).json()
    return [(option["strength"], option["quantity"]) for option in options]


def test_offers_are_sorted_by_numeric_price(guest_client, create_offer):
    for price in ("100.00", "7.40", "11.20"):
        create_offer(price=price, pharmacy_chain=PharmacyFactory(chain=f"Chain {price}").chain)

    assert [offer["price"] for offer in list_offers(guest_client)] == [7.4, 11.2, 100]


def test_equal_prices_are_sorted_by_distance(guest_client, create_offer):
    for chain, distance_km in (("Far", 9), ("Near", 1)):
        PharmacyFactory(chain=chain, lat=calculate_latitude(distance_km))
        create_offer(pharmacy_chain=chain)

    assert [offer["pharmacyChain"] for offer in list_offers(guest_client)] == ["Near", "Far"]


def test_offer_has_the_nearest_branch_of_its_chain(guest_client, create_offer):
    PharmacyFactory(chain="Other chain")
    PharmacyFactory(lat=calculate_latitude(9))
    expected_branch = PharmacyFactory(lat=calculate_latitude(2))
    create_offer()

    [offer] = list_offers(guest_client)

    assert offer["pharmacy"]["placeId"] == expected_branch.place_id


def test_chain_matches_without_case_and_punctuation(guest_client, create_offer):
    PharmacyFactory(chain="Doug’s Drugs")
    create_offer(pharmacy_chain="DOUGS DRUGS")

    assert len(list_offers(guest_client)) == 1


def test_chain_matches_without_accents(guest_client, create_offer):
    PharmacyFactory(chain="Farmacia Peña")
    create_offer(pharmacy_chain="Farmacia Pena")

    assert len(list_offers(guest_client)) == 1


def test_chain_without_a_branch_is_omitted(guest_client, create_offer):
    create_offer()

    assert list_offers(guest_client) == []


def test_chain_outside_the_radius_gives_a_wider_radius(guest_client, create_offer):
    PharmacyFactory(lat=calculate_latitude(26))
    create_offer()

    page = guest_client.get("/discounts", QUERY).json()

    assert (page["results"], page["widerRadiusKm"]) == ([], 50)


def test_other_prescriptions_are_omitted(guest_client, create_offer):
    PharmacyFactory()
    create_offer(quantity=75)
    create_offer(strength="250 mg/5 mL")
    create_offer(drug=DrugFactory())

    assert list_offers(guest_client) == []


def test_strength_matches_in_another_spelling(guest_client, create_offer):
    PharmacyFactory()
    create_offer()

    assert len(list_offers(guest_client, strength="400MG/5ML")) == 1


def test_codes_keep_their_leading_zeros(guest_client, create_offer):
    PharmacyFactory()
    create_offer(bin="003858", group="0071", member_id="000123")

    [offer] = list_offers(guest_client)

    assert (offer["bin"], offer["group"], offer["memberId"]) == ("003858", "0071", "000123")


@pytest.mark.parametrize(
    ("time_zone", "local_time", "expected_count"),
    [
        ("America/New_York", "2027-01-09T23:59:00-05:00", 1),
        ("America/New_York", "2027-01-10T00:00:00-05:00", 0),
        ("Pacific/Honolulu", "2027-01-09T23:59:00-10:00", 1),
        ("Pacific/Pago_Pago", "2027-01-09T23:59:00-11:00", 1),
        ("Pacific/Pago_Pago", "2027-01-10T00:00:00-11:00", 0),
    ],
)
def test_offer_lasts_until_midnight_at_the_pharmacy(
    guest_client, create_offer, time_zone, local_time, expected_count
):
    PharmacyFactory(time_zone=time_zone)
    create_offer(valid_until=date(2027, 1, 9))

    with time_machine.travel(local_time, tick=False):
        assert len(list_offers(guest_client)) == expected_count


@pytest.mark.parametrize(
    ("parameter", "value"),
    [("lat", "91"), ("lng", "NaN"), ("lng", ""), ("quantity", "0"), ("rxcui", "amoxicillin")],
)
def test_invalid_parameter_gets_400_that_names_it(guest_client, parameter, value):
    response = guest_client.get("/discounts", QUERY | {parameter: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [parameter])


def test_options_are_distinct_and_in_numeric_order(guest_client, create_offer):
    create_offer(strength="125 mg", quantity=100)
    create_offer(strength="125 mg", quantity=100, pharmacy_chain="Other chain")
    create_offer(strength="125 mg", quantity=20)
    create_offer(strength="50 mg", quantity=30)

    assert list_options(guest_client) == [("50 mg", 30), ("125 mg", 20), ("125 mg", 100)]


def test_options_omit_expired_offers(guest_client, create_offer):
    create_offer(valid_until=date(2020, 1, 1))

    assert list_options(guest_client) == []


@pytest.mark.parametrize("list_rows", [list_offers, list_options])
def test_query_count_is_constant(guest_client, create_offer, django_assert_num_queries, list_rows):
    for chain in ("First", "Second", "Third"):
        create_offer(pharmacy_chain=PharmacyFactory(chain=chain).chain)

    with django_assert_num_queries(1):
        list_rows(guest_client)
