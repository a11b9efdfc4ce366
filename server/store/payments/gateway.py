"""The interface to the card processor. Call it only outside a database transaction."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from core.errors import ApiError


class PaymentStatus(StrEnum):
    OPEN = "open"
    # A declined payment can still succeed with another card, until it is cancelled.
    DECLINED = "declined"
    PROCESSING = "processing"
    SUCCEEDED = "succeeded"
    CANCELLED = "cancelled"
    # Cancelled because of a decline.
    FAILED = "failed"


@dataclass(frozen=True)
class Payment:
    ref: str
    status: PaymentStatus
    # Authorizes the app's payment sheet to pay. It is never stored or logged.
    client_secret: str | None


class GatewayError(ApiError):
    """A gateway call failed or timed out. It may have taken effect, and it is safe to repeat."""

    def __init__(
        self,
        message: str = "We can’t reach our payment service. Please try again in a moment.",
        *,
        code: str = "gateway_unavailable",
        status_code: int = 503,
    ) -> None:
        super().__init__(message, code=code, status_code=status_code)


class GatewayNotConfiguredError(GatewayError):
    def __init__(self) -> None:
        message = "The store isn’t taking payments right now. Your cart is saved for later."
        super().__init__(message, code="payments_not_configured", status_code=409)


class InvalidWebhookError(Exception):
    """The request does not have a valid, recent signature of the gateway."""


class PaymentGateway(Protocol):
    def create_payment(self, *, order_id: UUID, amount_cents: int) -> Payment:
        """Return the same payment for every call with the same `order_id`."""

    def retrieve_payment(self, *, payment_ref: str) -> Payment:
        """Return the payment's current state."""

    def cancel_payment(self, *, payment_ref: str, is_declined: bool) -> Payment:
        """Make the payment FAILED if `is_declined`, else CANCELLED, unless a charge came first."""

    def refund_payment(self, *, payment_ref: str) -> bool:
        """Refund the full amount at most once. Return whether the refund has completed."""

    def parse_webhook(self, *, body: bytes, headers: Mapping[str, str]) -> str | None:
        """Return the event's payment ref, if it has one. Raise InvalidWebhookError if unsigned."""


def get_gateway() -> PaymentGateway:
    """Raises GatewayNotConfiguredError when the gateway has no credentials."""
    return import_string(settings.PAYMENT_GATEWAY)()
