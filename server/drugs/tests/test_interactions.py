from itertools import combinations

import pytest
from django.db import IntegrityError

from drugs.models import InteractionPair
from drugs.tests.factories import DrugFactory, create_combination, create_interaction_pair


def check_drugs(client, *drugs):
    return client.post("/interactions", {"rxcuis": [drug.rxcui for drug in drugs]}).json()


def list_severities(client, *drugs):
    return [interaction["severity"] for interaction in check_drugs(client, *drugs)]


def test_stored_pair_is_returned_in_rxcui_order(guest_client):
    warfarin = DrugFactory(rxcui="11289", name="warfarin")
    ibuprofen = DrugFactory(rxcui="5640", name="ibuprofen")
    create_interaction_pair(ibuprofen, warfarin, description="Bleeding.")

    assert check_drugs(guest_client, ibuprofen, warfarin) == [
        {
            "rxcuiA": "11289",
            "rxcuiB": "5640",
            "nameA": "warfarin",
            "nameB": "ibuprofen",
            "severity": "major",
            "description": "Bleeding.",
            "sharedIngredients": [],
        }
    ]


def test_pair_with_a_drug_that_was_not_entered_is_omitted(guest_client):
    first, second, third = DrugFactory.create_batch(3)
    create_interaction_pair(first, third)

    assert check_drugs(guest_client, first, second) == []


def test_most_severe_interaction_is_first(guest_client):
    first, second, third = DrugFactory.create_batch(3)
    create_interaction_pair(first, second, severity="minor")
    create_interaction_pair(first, third, severity="moderate")
    create_interaction_pair(second, third, severity="major")

    assert list_severities(guest_client, first, second, third) == ["major", "moderate", "minor"]


def test_combination_merges_the_interactions_of_its_ingredients(guest_client):
    first, second, other = DrugFactory.create_batch(3)
    create_interaction_pair(first, other, severity="minor", description="Nausea.")
    create_interaction_pair(second, other, severity="major", description="Bleeding.")

    [interaction] = check_drugs(guest_client, create_combination(first, second), other)

    assert interaction["severity"] == "major"
    assert interaction["description"] == "Bleeding.\n\nNausea."


def test_ingredients_of_one_product_are_not_compared_with_each_other(guest_client):
    first, second, other = DrugFactory.create_batch(3)
    create_interaction_pair(first, second)

    assert check_drugs(guest_client, create_combination(first, second), other) == []


def test_shared_ingredient_is_a_double_dose_without_a_stored_pair(guest_client):
    acetaminophen = DrugFactory(name="acetaminophen")
    cold_product = create_combination(acetaminophen, DrugFactory())

    [interaction] = check_drugs(guest_client, acetaminophen, cold_product)

    assert interaction["severity"] == "major"
    assert interaction["sharedIngredients"] == ["acetaminophen"]
    assert "double dose" in interaction["description"]


def test_local_combination_does_not_inherit_interactions(guest_client):
    first, second, other = DrugFactory.create_batch(3)
    create_interaction_pair(first, other)

    assert check_drugs(guest_client, create_combination(first, second, is_local=True), other) == []


def test_local_combination_has_its_own_stored_pairs(guest_client):
    ear_drops = create_combination(*DrugFactory.create_batch(2), is_local=True)
    other = DrugFactory()
    create_interaction_pair(ear_drops, other, severity="minor")

    assert list_severities(guest_client, ear_drops, other) == ["minor"]


def test_ingredient_shared_with_a_local_combination_is_moderate(guest_client):
    ingredient = DrugFactory()
    ear_drops = create_combination(ingredient, DrugFactory(), is_local=True)

    assert list_severities(guest_client, ear_drops, ingredient) == ["moderate"]


def test_ingredient_shared_by_two_local_combinations_is_minor(guest_client):
    ingredient = DrugFactory()
    eye_drops = create_combination(ingredient, DrugFactory(), is_local=True)
    ointment = create_combination(ingredient, DrugFactory(), is_local=True)

    assert list_severities(guest_client, eye_drops, ointment) == ["minor"]


@pytest.mark.parametrize("drug_count", [2, 10])
def test_check_costs_two_queries(guest_client, django_assert_num_queries, drug_count):
    drugs = DrugFactory.create_batch(drug_count)
    pairs = [create_interaction_pair(*pair) for pair in combinations(drugs, 2)]

    with django_assert_num_queries(2):
        assert len(check_drugs(guest_client, *drugs)) == len(pairs)


@pytest.mark.parametrize(
    ("rxcuis", "expected_cause"),
    [
        ([], "at least 2"),
        (["1"], "Add at least 2 medicines to check."),
        ([str(number) for number in range(11)], "at most 10"),
        (["1", "1"], "1 is repeated"),
        (["1", "404"], "don’t know the medicine with the code 404"),
        (["1", "tylenol"], "An rxcui is a number"),
    ],
)
def test_invalid_list_is_refused_with_its_cause(guest_client, rxcuis, expected_cause):
    DrugFactory(rxcui="1")

    response = guest_client.post("/interactions", {"rxcuis": rxcuis})

    assert response.status_code == 400
    assert expected_cause in response.json()["message"]


@pytest.mark.parametrize(("rxcui_a", "rxcui_b"), [("2", "1"), ("1", "1")])
def test_database_refuses_a_pair_that_is_not_in_order(db, rxcui_a, rxcui_b):
    DrugFactory(rxcui="1")
    DrugFactory(rxcui="2")

    with pytest.raises(IntegrityError, match="interaction_pair_is_ordered"):
        InteractionPair.objects.create(drug_a_id=rxcui_a, drug_b_id=rxcui_b, severity="major")
