from datetime import date

import pytest
from django.urls import reverse

from articles.models import Article
from articles.tests.factories import ArticleFactory


@pytest.fixture
def reviewed_article(db):
    return ArticleFactory(reviewed_by="Dr. Example", reviewed_at=date(2026, 11, 2))


def build_form_data(article, **changes):
    field_names = ["id", "title", "summary", "body", "cover", "tags", "position", "reviewed_by"]
    return {
        **{name: getattr(article, name) for name in field_names},
        "reviewed_at": article.reviewed_at or "",
        "sources": "[]",
        **changes,
    }


def edit_article(client, article, **changes):
    url = reverse("admin:articles_article_change", args=[article.pk])
    client.post(url, build_form_data(article, **changes))
    article.refresh_from_db()


def add_article(client, **fields):
    form_data = build_form_data(ArticleFactory.build(id="bathing"), **fields)
    return client.post(reverse("admin:articles_article_add"), form_data)


def test_editor_publishes_an_article_with_a_cover(editor_client, guest_client):
    add_article(editor_client, cover="duck", sources="")

    assert guest_client.get("/articles/bathing").json()["cover"] == "duck"


def test_source_without_https_is_refused(editor_client):
    response = add_article(editor_client, sources='[{"title": "A", "url": "http://example.org"}]')

    assert "sources" in response.context["adminform"].form.errors
    assert not Article.objects.exists()


def test_changed_body_clears_the_review(editor_client, reviewed_article):
    edit_article(editor_client, reviewed_article, body="New advice.")

    assert (reviewed_article.body, reviewed_article.reviewed_by) == ("New advice.", "")


def test_changed_cover_keeps_the_review(editor_client, reviewed_article):
    edit_article(editor_client, reviewed_article, cover="duck")

    assert (reviewed_article.cover, reviewed_article.reviewed_by) == ("duck", "Dr. Example")
