import logging
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from typing import Final
from uuid import UUID

import stripe
from django.conf import settings

from store.limits import CURRENCY
from store.payments.gateway import (
    GatewayError,
    GatewayNotConfiguredError,
    InvalidWebhookError,
    Payment,
    PaymentStatus,
)

logger = logging.getLogger(__name__)

# Cancelling clears last_payment_error. This reason lets a concurrent or repeated settlement
# still recognize the decline.
DECLINE_CANCELLATION_REASON: Final = "abandoned"

STATUS_BY_INTENT_STATUS = {
    "canceled": PaymentStatus.CANCELLED,
    "processing": PaymentStatus.PROCESSING,
    "succeeded": PaymentStatus.SUCCEEDED,
}


def convert_intent(intent: stripe.PaymentIntent) -> Payment:
    status = STATUS_BY_INTENT_STATUS.get(intent.status, PaymentStatus.OPEN)
    # Stripe has no declined status: the intent returns to its initial one, with an error.
    if intent.status == "requires_payment_method" and intent.last_payment_error is not None:
        status = PaymentStatus.DECLINED
    elif intent.cancellation_reason == DECLINE_CANCELLATION_REASON:
        status = PaymentStatus.FAILED
    return Payment(ref=intent.id, status=status, client_secret=intent.client_secret)


@contextmanager
def convert_stripe_errors() -> Iterator[None]:
    try:
        yield
    except stripe.StripeError as error:
        logger.exception("A Stripe request failed with http_status %s", error.http_status)
        raise GatewayError from error


class StripeGateway:
    """Implements PaymentGateway with PaymentIntents."""

    def __init__(self) -> None:
        if not settings.STRIPE_SECRET_KEY:
            raise GatewayNotConfiguredError
        self.client = stripe.StripeClient(
            settings.STRIPE_SECRET_KEY,
            base_addresses={"api": settings.STRIPE_API_URL},
            http_client=stripe.RequestsClient(timeout=settings.STRIPE_TIMEOUT_SECONDS),
            max_network_retries=1,
        )

    @convert_stripe_errors()
    def create_payment(self, *, order_id: UUID, amount_cents: int) -> Payment:
        intent = self.client.v1.payment_intents.create(
            params={
                "amount": amount_cents,
                "currency": CURRENCY.lower(),
                "allowed_payment_method_types": ["card"],
                "metadata": {"order_id": str(order_id)},
            },
            options={"idempotency_key": f"order-{order_id}"},
        )
        return convert_intent(intent)

    @convert_stripe_errors()
    def retrieve_payment(self, *, payment_ref: str) -> Payment:
        return convert_intent(self.client.v1.payment_intents.retrieve(payment_ref))

    @convert_stripe_errors()
    def cancel_payment(self, *, payment_ref: str, is_declined: bool) -> Payment:
        reason: Final = DECLINE_CANCELLATION_REASON if is_declined else "requested_by_customer"
        try:
            intent = self.client.v1.payment_intents.cancel(
                payment_ref, {"cancellation_reason": reason}
            )
        except stripe.InvalidRequestError as error:
            if error.code != "payment_intent_unexpected_state":
                raise
            intent = self.client.v1.payment_intents.retrieve(payment_ref)
        return convert_intent(intent)

    @convert_stripe_errors()
    def refund_payment(self, *, payment_ref: str) -> bool:
        refunds = self.client.v1.refunds.list({"payment_intent": payment_ref, "limit": 100}).data
        if any(refund.status in ("pending", "requires_action") for refund in refunds):
            return False
        # Staff can refund part of a payment in the Stripe Dashboard.
        refunded_cents = sum(refund.amount for refund in refunds if refund.status == "succeeded")
        if refunded_cents == self.client.v1.payment_intents.retrieve(payment_ref).amount:
            return True
        # A fixed idempotency key would replay a failure. Stripe refuses a second full refund.
        refund = self.client.v1.refunds.create({"payment_intent": payment_ref})
        return refund.status == "succeeded"

    def parse_webhook(self, *, body: bytes, headers: Mapping[str, str]) -> str | None:
        signature = headers.get("Stripe-Signature")
        try:
            event = self.client.construct_event(body, signature, settings.STRIPE_WEBHOOK_SECRET)
        except (stripe.SignatureVerificationError, ValueError) as error:
            raise InvalidWebhookError from error
        return event.data.object["id"] if event.type.startswith("payment_intent.") else None
