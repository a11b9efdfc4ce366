"""Look-up of the row that a saved item refers to."""

from django.db import connection
from django.db.models.expressions import RawSQL

from saved_items.models import SavedItem

# NULL when the target does not exist. The ORM takes longer to compile these four subqueries than
# PostgreSQL takes to run them.
TARGET_TITLE_SQL = """
CASE type
    WHEN 'condition' THEN (SELECT title FROM conditions_condition WHERE id = ref_id)
    WHEN 'drug' THEN (SELECT name FROM drugs_drug WHERE rxcui = ref_id)
    WHEN 'article' THEN (SELECT title FROM articles_article WHERE id = ref_id)
    ELSE (SELECT name FROM places_place WHERE place_id = ref_id AND kind = type)
END
"""

ITEMS_WITH_CURRENT_TITLE = SavedItem.objects.annotate(current_title=RawSQL(TARGET_TITLE_SQL, []))


def find_target_title(*, item_type: str, ref_id: str) -> str | None:
    with connection.cursor() as cursor:
        cursor.execute(
            f"SELECT {TARGET_TITLE_SQL} FROM (VALUES (%s, %s)) AS target (type, ref_id)",
            [item_type, ref_id],
        )
        return cursor.fetchone()[0]
