import pytest
from django.apps import apps
from django.db import connection

from conditions.catalog import get_catalog
from conditions.models import CatalogVersion, Condition, Symptom
from conditions.tests.factories import SymptomFactory, create_condition

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("path", "query_count"),
    [
        ("/symptoms", 1),
        ("/symptoms?q=cough", 1),
        ("/conditions", 1),
        ("/conditions?q=cold", 1),
        ("/conditions/cold", 2),
    ],
)
def test_read_query_count(guest_client, django_assert_num_queries, path, query_count):
    create_condition("cold", characteristic=["cough"], general=["fever"])
    get_catalog()

    with django_assert_num_queries(query_count):
        guest_client.get(path)


def test_check_costs_one_query(guest_client, django_assert_num_queries):
    create_condition("cold", characteristic=["cough"], general=["fever"])
    get_catalog()

    with django_assert_num_queries(1):
        guest_client.post("/symptom-checks", {"ageBand": "0-3m", "symptomIds": ["cough"]})


def test_search_sees_write_that_bypasses_model(guest_client):
    SymptomFactory(id="cough")
    guest_client.get("/symptoms?q=hacking")

    Symptom.objects.update(synonyms=["hacking"])

    assert [row["id"] for row in guest_client.get("/symptoms?q=hacking").json()] == ["cough"]


def test_deleted_symptom_leaves_its_conditions():
    create_condition("cold", general=["cough", "fever"])
    get_catalog()

    Symptom.objects.filter(id="cough").delete()

    assert get_catalog().bands["0-3m"].conditions["cold"].symptom_ids == {"fever"}


def test_every_cached_table_has_version_trigger():
    models = set(apps.get_app_config("conditions").get_models(include_auto_created=True))
    cached_models = models - {CatalogVersion, Condition.related_drugs.through}

    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT event_object_table FROM information_schema.triggers "
            "WHERE trigger_name = 'replace_catalog_version'"
        )
        trigger_tables = {table for (table,) in cursor.fetchall()}

    assert trigger_tables >= {model._meta.db_table for model in cached_models}
