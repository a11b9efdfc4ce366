from django.db import transaction

from accounts.credentials import verify_password
from accounts.models import User
from accounts.sessions import revoke_sessions
from babies.profiles import delete_baby
from babies.sharing import publish_caregiver_change
from store.account_closure import block_new_orders, cancel_unshipped_orders


def delete_account(*, user: User, password: str) -> None:
    """Delete every row and file of `user`. A failed refund raises, and deletes nothing."""
    verify_password(user=user, password=password, field="password")
    # This calls the payment gateway, so it runs outside the transaction.
    cancel_unshipped_orders(user=user)
    with transaction.atomic():
        block_new_orders(user=user)
        for baby in user.owned_babies.order_by("pk"):
            delete_baby(baby_id=baby.pk, user=user)
        publish_caregiver_change(user=user)
        revoke_sessions(sessions=user.device_sessions.all())
        user.delete()
