from functools import partial
from unittest.mock import call, patch

import pytest
from django.db import IntegrityError

from articles.tests.factories import ArticleFactory
from conditions.tests.factories import ConditionFactory
from core.tests.concurrency import run_concurrently
from drugs.tests.factories import DrugFactory
from places.tests.factories import EmergencyRoomFactory, PharmacyFactory, PlaceFactory
from saved_items.models import SavedItem
from saved_items.saving import MAX_SAVED_ITEM_COUNT
from saved_items.tests.factories import SavedItemFactory

for_each_type = pytest.mark.parametrize(
    ("item_type", "create_target"),
    [
        ("condition", ConditionFactory),
        ("drug", DrugFactory),
        ("doctor", PlaceFactory),
        ("hospital", EmergencyRoomFactory),
        ("pharmacy", PharmacyFactory),
        ("article", ArticleFactory),
    ],
)


def post_item(client, item_type, ref_id):
    return client.post("/saved-items", {"type": item_type, "refId": ref_id})


def list_items(client):
    return client.get("/saved-items").json()["results"]


def get_title(target):
    return getattr(target, "title", None) or target.name


def create_items(*, user, item_count):
    SavedItem.objects.bulk_create(SavedItemFactory.build_batch(item_count, user=user))


@for_each_type
def test_saved_item_takes_the_title_of_its_target(user_client, item_type, create_target):
    target = create_target()

    response = post_item(user_client, item_type, target.pk)

    assert response.status_code == 201
    assert response.json()["title"] == get_title(target)


@for_each_type
def test_saved_item_is_listed_as_available(user_client, item_type, create_target):
    response = post_item(user_client, item_type, create_target().pk)

    assert response.json()["isAvailable"]
    assert list_items(user_client) == [response.json()]


@for_each_type
def test_item_of_a_deleted_target_is_listed_as_unavailable(user_client, item_type, create_target):
    target = create_target()
    post_item(user_client, item_type, target.pk)

    target.delete()

    [item] = list_items(user_client)
    assert (item["title"], item["isAvailable"]) == (get_title(target), False)


def test_list_shows_the_new_title_of_a_renamed_target(user_client):
    article = ArticleFactory()
    post_item(user_client, "article", article.pk)

    article.title = "New title"
    article.save()

    assert list_items(user_client)[0]["title"] == "New title"


def test_list_starts_with_the_newest_item(user, user_client):
    older_item, newer_item = SavedItemFactory.create_batch(2, user=user)

    ref_ids = [item["refId"] for item in list_items(user_client)]

    assert ref_ids == [newer_item.ref_id, older_item.ref_id]


def test_longest_list_takes_two_queries(user, user_client, django_assert_num_queries):
    create_items(user=user, item_count=MAX_SAVED_ITEM_COUNT)

    with django_assert_num_queries(2):
        assert len(list_items(user_client)) == MAX_SAVED_ITEM_COUNT


def test_repeated_save_returns_the_existing_item(user_client):
    article = ArticleFactory()
    first_response = post_item(user_client, "article", article.pk)

    second_response = post_item(user_client, "article", article.pk)

    assert second_response.status_code == 200
    assert second_response.json() == first_response.json()


def test_one_ref_id_can_be_saved_under_two_types(user_client):
    post_item(user_client, "article", ArticleFactory(id="teething").pk)
    post_item(user_client, "condition", ConditionFactory(id="teething").pk)

    assert len(list_items(user_client)) == 2


def test_database_rejects_a_duplicate(user):
    item = SavedItemFactory(user=user)

    with pytest.raises(IntegrityError):
        SavedItemFactory(user=user, ref_id=item.ref_id)


@pytest.mark.django_db(transaction=True)
def test_concurrent_saves_create_one_item(user, create_client):
    article = ArticleFactory()
    requests = [partial(post_item, create_client(user), "article", article.pk) for _ in range(3)]

    responses = run_concurrently(*requests)

    assert sorted(response.status_code for response in responses) == [200, 200, 201]
    assert SavedItem.objects.count() == 1


def test_save_beyond_the_maximum_is_refused(user, user_client):
    create_items(user=user, item_count=MAX_SAVED_ITEM_COUNT)

    response = post_item(user_client, "article", ArticleFactory().pk)

    assert response.json()["code"] == "too_many_saved_items"
    assert SavedItem.objects.count() == MAX_SAVED_ITEM_COUNT


def test_unknown_target_is_not_found(user_client):
    assert post_item(user_client, "condition", "unknown").status_code == 404


def test_pharmacy_cannot_be_saved_as_a_doctor(user_client):
    assert post_item(user_client, "doctor", PharmacyFactory().pk).status_code == 404


@pytest.mark.parametrize(
    ("item_type", "ref_id"), [("product", "bib"), ("drug", ""), ("drug", "\0"), ("drug", "1" * 81)]
)
def test_malformed_target_is_refused(user_client, item_type, ref_id):
    assert post_item(user_client, item_type, ref_id).status_code == 400


def test_removed_item_leaves_the_list(user, user_client):
    item = SavedItemFactory(user=user)

    response = user_client.delete(f"/saved-items/{item.pk}")

    assert response.status_code == 204
    assert list_items(user_client) == []


def test_each_change_is_published_to_the_devices_of_the_user(user, user_client):
    with patch("saved_items.saving.publish_change") as publish_change:
        item = post_item(user_client, "article", ArticleFactory().pk).json()
        user_client.delete(f"/saved-items/{item['id']}")

    assert publish_change.mock_calls == [call(user_ids=[user.pk], resource="saved-items")] * 2
