import logging
import string
from datetime import timedelta

from celery import shared_task
from django.core.mail import send_mail
from django.db import connection, transaction
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.crypto import get_random_string

from accounts.codes import hash_code
from accounts.models import DeviceSession, PasswordReset
from accounts.sessions import SESSION_IDLE_TIMEOUT
from accounts.throttling import delete_expired_counters
from babies.models import Invitation

logger = logging.getLogger(__name__)

RESET_CODE_LENGTH = 8
RESET_CODE_LIFETIME_MINUTES = 15
RESET_REQUEST_RETENTION = timedelta(days=1)


def try_lock_delivery(*, reset: PasswordReset) -> bool:
    """Exclude other workers until the transaction ends.

    A row lock would make a new request wait for SMTP, which reveals that its email is registered.
    """
    with connection.cursor() as cursor:
        query = "SELECT pg_try_advisory_xact_lock(hashtextextended(%s, 0))"
        cursor.execute(query, [f"reset_delivery.{reset.pk}"])
        return cursor.fetchone()[0]


@transaction.atomic
def send_reset_code(*, reset: PasswordReset) -> None:
    """Generate the code here, so that neither the broker nor the database holds it in clear."""
    unsent_request = PasswordReset.objects.filter(
        pk=reset.pk, requested_at=reset.requested_at, sent_at=None
    )
    if not try_lock_delivery(reset=reset) or not unsent_request.exists():
        return
    code = get_random_string(RESET_CODE_LENGTH, string.digits)
    context = {"code": code, "lifetime_minutes": RESET_CODE_LIFETIME_MINUTES}
    body = render_to_string("accounts/reset_code_email.txt", context)
    try:
        send_mail("Reset your Tendling password", body, None, [reset.user.email])
    except OSError:
        logger.exception("Sending the reset code of user %s failed", reset.pk)
        return
    # This comes last, so that a worker that is killed while sending leaves the request unsent.
    unsent_request.update(sent_at=timezone.now(), code_hash=hash_code(code))


@shared_task
def send_pending_reset_codes() -> None:
    """Runs after each request, and periodically to recover from a broker or SMTP outage."""
    for reset in PasswordReset.objects.filter(sent_at=None).select_related("user"):
        send_reset_code(reset=reset)


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    DeviceSession.objects.filter(last_used_at__lte=now - SESSION_IDLE_TIMEOUT).delete()
    PasswordReset.objects.filter(requested_at__lte=now - RESET_REQUEST_RETENTION).delete()
    Invitation.objects.filter(expires_at__lte=now).delete()
    delete_expired_counters()
