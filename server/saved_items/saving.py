from django.db import transaction
from django.http import Http404

from accounts.locking import lock_user
from accounts.models import User
from core.errors import ApiError
from live_updates.publishing import publish_change
from saved_items.models import SavedItem
from saved_items.targets import find_target_title

# The app downloads and stores the page of every saved item.
MAX_SAVED_ITEM_COUNT = 200


@transaction.atomic
def save_item(*, user: User, item_type: str, ref_id: str) -> tuple[SavedItem, bool]:
    """Return (item, is_created). Saving a target again returns its existing item."""
    title = find_target_title(item_type=item_type, ref_id=ref_id)
    if title is None:
        raise Http404
    lock_user(user=user)
    item, is_created = user.saved_items.get_or_create(
        type=item_type, ref_id=ref_id, defaults={"title": title}
    )
    if is_created:
        if user.saved_items.count() > MAX_SAVED_ITEM_COUNT:
            message = f"You can save up to {MAX_SAVED_ITEM_COUNT} items. Remove one first."
            raise ApiError(message, code="too_many_saved_items")
        publish_change(user_ids=[user.pk], resource="saved-items")
    return item, is_created


def remove_item(*, item: SavedItem) -> None:
    item.delete()
    publish_change(user_ids=[item.user_id], resource="saved-items")
