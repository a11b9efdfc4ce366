import pytest
import yaml

from articles.loading import load_content
from articles.models import Article
from conditions.tests.factories import ConditionFactory
from core.content.files import ContentError

pytestmark = pytest.mark.django_db

ENTRY = {
    "id": "safe-sleep",
    "title": "Safe sleep",
    "summary": "A summary.",
    "cover": "crib",
    "tags": ["sleep"],
    "body": "A paragraph.",
    "sources": [{"title": "A source", "url": "https://example.org"}],
}


def load_entry(directory, **changes):
    (directory / "articles").mkdir(exist_ok=True)
    (directory / "articles" / "sleep.yaml").write_text(yaml.safe_dump([ENTRY | changes]))
    load_content(directory)


def test_entry_is_linked_to_its_conditions(tmp_path):
    condition = ConditionFactory()

    load_entry(tmp_path, conditions=[condition.id])

    assert condition.articles.get().id == "safe-sleep"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("conditions", ["unknown"]), ("cover", "unknown"), ("sources", []), ("reviewed_by", "Dr. A")],
)
def test_error_names_the_invalid_field(tmp_path, field_name, value):
    with pytest.raises(ContentError, match=rf"\(safe-sleep\): {field_name}"):
        load_entry(tmp_path, **{field_name: value})


def test_edited_article_is_not_overwritten(tmp_path):
    load_entry(tmp_path)
    Article.objects.update(title="Edited title", is_edited=True)

    load_entry(tmp_path, title="New title")

    assert Article.objects.get().title == "Edited title"
