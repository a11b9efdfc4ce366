"""Limits attempts at passwords and codes. settings.THROTTLE_RATES holds the rate of each scope."""

import math
from datetime import timedelta
from typing import Any

from django.conf import settings
from django.db import connection
from django.template.defaultfilters import pluralize
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from accounts.models import AttemptHistory
from core.errors import ApiError

# Writes no row while the last `limit` attempts all count. As one statement, it also counts
# concurrent attempts.
RECORD_ATTEMPT_SQL = """
INSERT INTO accounts_attempthistory AS history (digest, expiry_times)
VALUES (%(digest)s, ARRAY[%(expiry_time)s])
ON CONFLICT (digest) DO UPDATE
SET expiry_times = (excluded.expiry_times || history.expiry_times)[1:%(limit)s]
WHERE coalesce(history.expiry_times[%(limit)s] <= %(now)s, true)
"""


class TooManyAttemptsError(ApiError):
    def __init__(self, *, wait_seconds: float) -> None:
        minutes = math.ceil(wait_seconds / 60)
        message = f"Too many tries. Please try again in {minutes} minute{pluralize(minutes)}."
        super().__init__(message, code="throttled", status_code=429)
        # REST framework copies this attribute to the Retry-After header.
        self.wait = math.ceil(wait_seconds)


def parse_rate(rate: str) -> tuple[int, timedelta]:
    """Return the limit and the period of a `rate` such as "15/hour"."""
    limit, unit = rate.split("/")
    return int(limit), timedelta(**{f"{unit}s": 1})


def record_attempt(*, scope: str, identifier: str) -> None:
    limit, period = parse_rate(settings.THROTTLE_RATES[scope])
    # The hash keeps email and IP addresses out of the table.
    digest = salted_hmac(f"throttle.{scope}", identifier, algorithm="sha256").hexdigest()
    now = timezone.now()
    parameters: dict[str, Any] = {
        "digest": digest,
        "limit": limit,
        "now": now,
        "expiry_time": now + period,
    }
    with connection.cursor() as cursor:
        cursor.execute(RECORD_ATTEMPT_SQL, parameters)
        if cursor.rowcount == 0:
            retry_time = AttemptHistory.objects.get(digest=digest).expiry_times[limit - 1]
            raise TooManyAttemptsError(wait_seconds=(retry_time - now).total_seconds())


def throttle_attempt(request: Request, *, scope: str, identifier: str) -> None:
    """Count an attempt for the client's IP address, and for `identifier` within `scope`.

    Call it outside a transaction, because a rollback would discard the count.
    """
    ip_address = BaseThrottle().get_ident(request)
    record_attempt(scope="ip_address", identifier=ip_address)
    record_attempt(scope=scope, identifier=identifier)
