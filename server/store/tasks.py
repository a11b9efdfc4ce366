"""Periodic tasks that complete what a lost request, webhook or queue message left undone."""

import logging
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from store.emails import send_order_email
from store.models import Order, OrderEmail, OrderStatus, RefundStatus
from store.payments.gateway import GatewayError
from store.refunds import attempt_refund
from store.settlement import settle_order

logger = logging.getLogger(__name__)

EMAIL_RETRY_PERIOD = timedelta(days=7)


@shared_task
def settle_pending_orders() -> None:
    for order in Order.objects.filter(status=OrderStatus.PENDING_PAYMENT).order_by("created_at"):
        try:
            settle_order(order=order)
        except GatewayError:
            logger.warning("Order %s was not settled, because the gateway failed", order.pk)


@shared_task
def retry_pending_refunds() -> None:
    for order in Order.objects.filter(refund_status=RefundStatus.PENDING).order_by("created_at"):
        attempt_refund(order=order)


@shared_task
def send_pending_order_emails() -> None:
    cutoff = timezone.now() - EMAIL_RETRY_PERIOD
    emails = OrderEmail.objects.filter(sent_at=None, created_at__gte=cutoff).order_by("created_at")
    for email_id in emails.values_list("pk", flat=True):
        send_order_email(email_id)
