"""Limits attempts at passwords and codes. settings.THROTTLE_RATES holds the rate of each scope."""

import math

from django.conf import settings
from django.db import connection, transaction
from django.template.defaultfilters import pluralize
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle, SimpleRateThrottle
from rest_framework.views import APIView

from core.errors import ApiError


class TooManyAttemptsError(ApiError):
    def __init__(self, *, wait_seconds: float) -> None:
        minutes = math.ceil(wait_seconds / 60)
        message = f"Too many tries. Please try again in {minutes} minute{pluralize(minutes)}."
        super().__init__(message, code="throttled", status_code=429)
        # REST framework copies this attribute to the Retry-After header.
        self.wait = math.ceil(wait_seconds)


class AttemptThrottle(SimpleRateThrottle):
    def __init__(self, *, scope: str, identifier: str) -> None:
        self.rate = settings.THROTTLE_RATES[scope]
        # The hash keeps email and IP addresses out of the cache table.
        self.digest = salted_hmac(f"throttle.{scope}", identifier, algorithm="sha256").hexdigest()
        super().__init__()

    def get_cache_key(self, request: Request, view: APIView) -> str:
        return self.digest

    def record_attempt(self, request: Request) -> bool:
        """Return whether the attempt is allowed. Call it inside a transaction."""
        # allow_request reads and then writes the history, which loses concurrent attempts.
        with connection.cursor() as cursor:
            cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [self.digest])
        return self.allow_request(request, APIView())


@transaction.atomic
def record_attempts(request: Request, throttles: list[AttemptThrottle]) -> AttemptThrottle | None:
    """Record the attempt in each of `throttles` until one refuses it, and return that one."""
    for throttle in throttles:
        if not throttle.record_attempt(request):
            return throttle
    return None


def throttle_attempt(request: Request, *, scope: str, identifier: str) -> None:
    """Count an attempt for the client's IP address, and for `identifier` within `scope`.

    Call it outside a transaction, because a rollback would discard the count.
    """
    ip_address = BaseThrottle().get_ident(request)
    throttles = [
        AttemptThrottle(scope="ip_address", identifier=ip_address),
        AttemptThrottle(scope=scope, identifier=identifier),
    ]
    if exceeded_throttle := record_attempts(request, throttles):
        raise TooManyAttemptsError(wait_seconds=exceeded_throttle.wait() or 1)


def delete_expired_counters() -> None:
    """The database cache counts its rows on every write, and culls them only when it is full."""
    with connection.cursor() as cursor:
        cursor.execute("DELETE FROM core_cache WHERE expires < %s", [timezone.now()])
