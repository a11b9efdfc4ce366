"""A PaymentGateway that accepts every card number except DECLINED_CARD_NUMBER."""

import re
import secrets
from collections.abc import Mapping
from uuid import UUID

from django.db.models import QuerySet

from dev.models import FakePayment
from store.payments.gateway import InvalidWebhookError, Payment, PaymentStatus

DECLINED_CARD_NUMBER = "4000000000000002"


def convert_row(row: FakePayment) -> Payment:
    return Payment(ref=row.ref, status=PaymentStatus(row.status), client_secret=row.client_secret)


def filter_chargeable(*, payment_ref: str) -> QuerySet[FakePayment]:
    statuses = [PaymentStatus.OPEN, PaymentStatus.DECLINED]
    return FakePayment.objects.filter(pk=payment_ref, status__in=statuses)


def charge_card(*, payment_ref: str, card_number: str) -> None:
    """Do what the card processor does when the payment sheet is submitted."""
    is_declined = re.sub(r"\D", "", card_number) == DECLINED_CARD_NUMBER
    status = PaymentStatus.DECLINED if is_declined else PaymentStatus.SUCCEEDED
    filter_chargeable(payment_ref=payment_ref).update(status=status)


class FakeGateway:
    def create_payment(self, *, order_id: UUID, amount_cents: int) -> Payment:
        row, _ = FakePayment.objects.get_or_create(
            ref=f"fake_{order_id.hex}",
            defaults={
                "order_id": order_id,
                "amount_cents": amount_cents,
                "client_secret": secrets.token_urlsafe(),
            },
        )
        return convert_row(row)

    def retrieve_payment(self, *, payment_ref: str) -> Payment:
        return convert_row(FakePayment.objects.get(pk=payment_ref))

    def cancel_payment(self, *, payment_ref: str, is_declined: bool) -> Payment:
        status = PaymentStatus.FAILED if is_declined else PaymentStatus.CANCELLED
        filter_chargeable(payment_ref=payment_ref).update(status=status)
        return self.retrieve_payment(payment_ref=payment_ref)

    def refund_payment(self, *, payment_ref: str) -> bool:
        charged_payment = FakePayment.objects.filter(pk=payment_ref, status=PaymentStatus.SUCCEEDED)
        return charged_payment.update(is_refunded=True) == 1

    def parse_webhook(self, *, body: bytes, headers: Mapping[str, str]) -> str | None:
        """This gateway sends no webhooks, so no request is authentic."""
        raise InvalidWebhookError
