import logging

from celery import shared_task
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone

from core.task_queue import enqueue_on_commit
from store.models import Order, OrderEmail
from store.money import format_cents

logger = logging.getLogger(__name__)

SUBJECTS: dict[str, str] = {
    OrderEmail.Kind.CONFIRMATION: "Your Tendling order {number} is confirmed",
    OrderEmail.Kind.SHIPPING: "Your Tendling order {number} is on its way",
    OrderEmail.Kind.REFUND: "Your Tendling order {number} was refunded",
}


@shared_task
def send_order_email(email_id: int) -> None:
    # The row lock excludes other workers, and a crash before the commit leaves the row unsent.
    unsent_emails = OrderEmail.objects.filter(sent_at=None).select_related("order__user")
    with transaction.atomic():
        locked_emails = unsent_emails.select_for_update(of=["self"], skip_locked=True)
        email = locked_emails.filter(pk=email_id).first()
        if email is None:
            return
        order = email.order
        subject = SUBJECTS[email.kind].format(number=order.number)
        context = {"order": order, "total": format_cents(order.total_cents)}
        body = render_to_string(f"store/{email.kind}_email.txt", context)
        try:
            send_mail(subject, body, None, [order.user.email])
        except OSError:
            logger.exception("Sending order email %s failed", email_id)
            return
        email.sent_at = timezone.now()
        email.save()


def queue_order_email(*, order: Order, kind: OrderEmail.Kind) -> None:
    email = OrderEmail.objects.create(order=order, kind=kind)
    enqueue_on_commit(send_order_email, email.pk)
