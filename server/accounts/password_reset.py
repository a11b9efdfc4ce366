"""Password reset by an emailed code. accounts.tasks generates and sends the code."""

from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from accounts.codes import hash_code
from accounts.credentials import replace_password
from accounts.models import PasswordReset, User
from accounts.tasks import RESET_CODE_LIFETIME_MINUTES, send_pending_reset_codes
from core.errors import ApiError
from core.task_queue import enqueue_on_commit

MAX_FAILED_ATTEMPTS = 5


def request_password_reset(*, email: str) -> None:
    if user := User.objects.filter(email=email, is_active=True).first():
        PasswordReset.objects.bulk_create(
            [PasswordReset(user=user, requested_at=timezone.now())],
            update_conflicts=True,
            unique_fields=["user"],
            update_fields=["requested_at", "sent_at", "failed_attempt_count"],
        )
        enqueue_on_commit(send_pending_reset_codes)


def lock_usable_reset(*, email: str) -> PasswordReset | None:
    return (
        PasswordReset.objects.select_for_update(of=["self"])
        .filter(
            user__email=email,
            user__is_active=True,
            sent_at__gt=timezone.now() - timedelta(minutes=RESET_CODE_LIFETIME_MINUTES),
            failed_attempt_count__lt=MAX_FAILED_ATTEMPTS,
        )
        .first()
    )


def reset_password(*, email: str, code: str, new_password: str) -> User:
    """Consume `code` and set the password. A refused `new_password` leaves the code usable."""
    with transaction.atomic():
        if reset := lock_usable_reset(email=email):
            if constant_time_compare(reset.code_hash, hash_code(code)):
                replace_password(user=reset.user, new_password=new_password)
                return reset.user
            reset.failed_attempt_count += 1
            reset.save(update_fields=["failed_attempt_count"])
    # Raised after the commit, so that the failed attempt stays counted.
    message = "That code is wrong or has expired. Check it, or ask for a new one."
    raise ApiError(message, code="invalid_code", field="code")
