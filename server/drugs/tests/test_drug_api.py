import pytest
from djangorestframework_camel_case.util import camelize

from conditions.tests.factories import ConditionFactory
from drugs.serializers import DrugRowSerializer, DrugSerializer
from drugs.tests.factories import DrugFactory, create_combination


def list_names(client, **parameters):
    return [row["name"] for row in client.get("/drugs", parameters).json()["results"]]


def get_documented_fields(serializer_class):
    return camelize(dict.fromkeys(serializer_class().fields)).keys()


def build_age_limit(level):
    return {"under_months": 24, "level": level, "message": "It can slow breathing."}


def test_list_has_the_written_drugs_by_name(guest_client):
    DrugFactory(name="ibuprofen")
    DrugFactory(name="amoxicillin")
    DrugFactory(name="metformin", note="")

    assert list_names(guest_client) == ["amoxicillin", "ibuprofen"]


def test_common_collection_has_only_common_drugs(guest_client):
    DrugFactory(name="ibuprofen", is_common=True)
    DrugFactory(name="digoxin")

    assert list_names(guest_client, collection="common") == ["ibuprofen"]


def test_unsafe_collection_has_only_drugs_with_a_do_not_give_limit(guest_client):
    DrugFactory(name="codeine", age_limits=[build_age_limit("do_not_give")])
    DrugFactory(name="ibuprofen", age_limits=[build_age_limit("ask_doctor")])

    assert list_names(guest_client, collection="unsafe") == ["codeine"]


def test_list_costs_one_query(guest_client, django_assert_num_queries):
    DrugFactory.create_batch(3)

    with django_assert_num_queries(1):
        guest_client.get("/drugs")


@pytest.mark.parametrize("query", ["", "ibuprofen"])
def test_row_has_the_documented_fields(guest_client, query):
    DrugFactory(name="ibuprofen")

    [row] = guest_client.get("/drugs", {"q": query}).json()["results"]

    assert row.keys() == get_documented_fields(DrugRowSerializer)


def test_page_has_the_documented_fields(guest_client):
    page = guest_client.get(f"/drugs/{DrugFactory().rxcui}").json()

    assert page.keys() == get_documented_fields(DrugSerializer)


def test_page_of_a_combination_lists_its_ingredients(guest_client):
    drug = create_combination(DrugFactory(name="amoxicillin"), DrugFactory(name="clavulanate"))

    page = guest_client.get(f"/drugs/{drug.rxcui}").json()

    assert page["ingredients"] == ["amoxicillin", "clavulanate"]


def test_page_costs_one_query(guest_client, django_assert_num_queries):
    drug = DrugFactory()
    drug.conditions.add(*ConditionFactory.create_batch(2))

    with django_assert_num_queries(1):
        guest_client.get(f"/drugs/{drug.rxcui}")


def test_page_lists_related_conditions(guest_client):
    drug = DrugFactory()
    drug.conditions.add(
        ConditionFactory(id="teething", title="Teething"), ConditionFactory(id="flu", title="Flu")
    )

    page = guest_client.get(f"/drugs/{drug.rxcui}").json()

    assert page["relatedConditions"] == [
        {"id": "flu", "title": "Flu"},
        {"id": "teething", "title": "Teething"},
    ]


def test_most_common_related_condition_is_first(guest_client):
    drug = DrugFactory()
    drug.conditions.add(
        ConditionFactory(title="Burn", prevalence="uncommon"),
        ConditionFactory(title="Cold", prevalence="very_common"),
    )

    conditions = guest_client.get(f"/drugs/{drug.rxcui}").json()["relatedConditions"]

    assert [condition["title"] for condition in conditions] == ["Cold", "Burn"]


def test_page_without_related_conditions_has_an_empty_list(guest_client):
    assert guest_client.get(f"/drugs/{DrugFactory().rxcui}").json()["relatedConditions"] == []


@pytest.mark.parametrize("rxcui", ["404", "tylenol", "%00", "9" * 40])
def test_unknown_rxcui_is_not_found(guest_client, rxcui):
    assert guest_client.get(f"/drugs/{rxcui}").status_code == 404
