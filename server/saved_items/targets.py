"""Look-up of the row that a saved item refers to."""

from typing import Any

from django.db.models import Case, OuterRef, QuerySet, Subquery, When

from articles.models import Article
from conditions.models import Condition
from drugs.models import Drug
from places.models import Place
from saved_items.models import SavedItem, SavedType

TITLES_BY_TYPE: dict[str, QuerySet[Any, str]] = {
    SavedType.CONDITION: Condition.objects.values_list("title", flat=True),
    SavedType.DRUG: Drug.objects.values_list("name", flat=True),
    SavedType.ARTICLE: Article.objects.values_list("title", flat=True),
}


def select_place_names(*, kind: str | OuterRef) -> QuerySet[Any, str]:
    """The saved types that TITLES_BY_TYPE lacks are the kinds of Place."""
    return Place.objects.filter(kind=kind).values_list("name", flat=True)


def find_target_title(*, item_type: str, ref_id: str) -> str | None:
    titles = TITLES_BY_TYPE.get(item_type, select_place_names(kind=item_type))
    return titles.filter(pk=ref_id).first()


def build_title_subquery(titles: QuerySet[Any, str]) -> Subquery:
    return Subquery(titles.filter(pk=OuterRef("ref_id")).order_by())


# `current_title` is None when the target has been deleted.
ITEMS_WITH_CURRENT_TITLE = SavedItem.objects.annotate(
    current_title=Case(
        *(
            When(type=item_type, then=build_title_subquery(titles))
            for item_type, titles in TITLES_BY_TYPE.items()
        ),
        default=build_title_subquery(select_place_names(kind=OuterRef("type"))),
    )
)
