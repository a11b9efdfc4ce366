from datetime import date

import pytest

from articles.models import WORDS_PER_MINUTE, Article
from articles.tests.factories import ArticleFactory
from conditions.tests.factories import ConditionFactory


def list_ids(client, **params):
    return [row["id"] for row in client.get("/articles", params).json()["results"]]


def test_list_is_ordered_by_position_and_then_title(guest_client):
    ArticleFactory(id="teething")
    ArticleFactory(id="bathing")
    ArticleFactory(id="safe-sleep", position=1)

    assert list_ids(guest_client) == ["safe-sleep", "bathing", "teething"]


def test_list_continues_on_the_next_page(guest_client):
    ArticleFactory.create_batch(26)

    next_url = guest_client.get("/articles").json()["next"]

    assert len(guest_client.get(next_url).json()["results"]) == 1


def test_list_filters_by_tag(guest_client):
    ArticleFactory(id="safe-sleep", tags=["sleep", "safety"])
    ArticleFactory(id="bathing", tags=["daily_care"])

    assert list_ids(guest_client, tag="safety") == ["safe-sleep"]


def test_list_filters_by_a_condition_that_was_linked_after_the_last_request(guest_client):
    condition = ConditionFactory()
    linked_article, _ = ArticleFactory.create_batch(2)
    list_ids(guest_client)

    linked_article.conditions.add(condition)

    assert list_ids(guest_client, conditionId=condition.id) == [linked_article.id]


def test_search_ranks_a_title_above_a_mention_in_the_body(guest_client):
    ArticleFactory(id="crying", body="Swaddling can help.")
    ArticleFactory(id="swaddling")
    ArticleFactory(id="bathing")

    assert list_ids(guest_client, q="swaddling") == ["swaddling", "crying"]


def test_search_applies_the_tag_filter(guest_client):
    ArticleFactory(id="safe-sleep", tags=["safety"])
    ArticleFactory(id="sleep-training", tags=["research"])

    assert list_ids(guest_client, q="sleep", tag="research") == ["sleep-training"]


@pytest.mark.parametrize("path", ["/articles", "/articles?q=sleep", "/articles/safe-sleep"])
def test_repeated_request_takes_one_query(guest_client, django_assert_num_queries, path):
    ArticleFactory(id="safe-sleep").conditions.add(ConditionFactory())
    guest_client.get(path)

    with django_assert_num_queries(1):
        guest_client.get(path)


@pytest.mark.parametrize("params", [{"tag": "unknown"}, {"q": "a" * 201}, {"conditionId": "\0"}])
def test_malformed_filter_is_refused(guest_client, params):
    assert guest_client.get("/articles", params).status_code == 400


def test_page_lists_its_conditions(guest_client):
    article = ArticleFactory()
    article.conditions.add(ConditionFactory(id="croup"))

    page = guest_client.get(f"/articles/{article.id}").json()

    assert page["conditions"] == [{"id": "croup", "title": "Croup"}]


def test_page_names_its_reviewer(guest_client):
    article = ArticleFactory(reviewed_by="Dr. Example", reviewed_at=date(2026, 11, 2))

    page = guest_client.get(f"/articles/{article.id}").json()

    assert (page["reviewedBy"], page["reviewedAt"]) == ("Dr. Example", "2026-11-02")


def test_page_that_was_deleted_after_the_last_request_is_not_found(guest_client):
    article = ArticleFactory(id="safe-sleep")
    guest_client.get("/articles/safe-sleep")

    article.delete()

    assert guest_client.get("/articles/safe-sleep").status_code == 404


@pytest.mark.parametrize(
    ("word_count", "expected_minutes"), [(1, 1), (WORDS_PER_MINUTE, 1), (WORDS_PER_MINUTE + 1, 2)]
)
def test_reading_time_is_rounded_up(word_count, expected_minutes):
    assert Article(body="word " * word_count).reading_minutes == expected_minutes
