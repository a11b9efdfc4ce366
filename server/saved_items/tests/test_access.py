import pytest

from articles.tests.factories import ArticleFactory
from saved_items.models import SavedItem
from saved_items.tests.factories import SavedItemFactory


@pytest.fixture
def other_item(db):
    return SavedItemFactory()


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_guest_cannot_list_or_save(guest_client, method):
    assert guest_client.generic(method, "/saved-items").status_code == 401


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_guest_cannot_read_or_remove_an_item(guest_client, other_item, method):
    assert guest_client.generic(method, f"/saved-items/{other_item.pk}").status_code == 401


def test_list_omits_the_items_of_another_user(user_client, other_item):
    assert user_client.get("/saved-items").json()["results"] == []


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_item_of_another_user_is_not_found(user_client, other_item, method):
    response = user_client.generic(method, f"/saved-items/{other_item.pk}")

    assert response.status_code == 404
    assert SavedItem.objects.contains(other_item)


def test_item_cannot_be_saved_for_another_user(user, user_client, other_item):
    body = {"type": "article", "refId": ArticleFactory().pk, "userId": other_item.user_id}

    response = user_client.post("/saved-items", body)

    assert response.json()["userId"] == str(user.pk)
