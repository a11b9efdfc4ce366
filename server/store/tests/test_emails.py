from unittest.mock import patch

import pytest

from store.emails import send_order_email
from store.tasks import send_pending_order_emails
from store.tests.factories import ADDRESS

pytestmark = pytest.mark.django_db(transaction=True)


def test_confirmation_lists_the_items_and_the_address(shopper, user, variant, mailoutbox):
    order = shopper.place_paid_order(variant, qty=2, shipTo={**ADDRESS, "name": "Al & Jo O'Neil"})

    [email] = mailoutbox
    assert email.to == [user.email]
    assert email.subject == f"Your Tendling order {order['number']} is confirmed"
    assert "2 × Silicone bib (Lavender): $16.00\nTotal: $16.00" in email.body
    assert "Al & Jo O'Neil\n12 Pecan Street\nAustin, TX 78701" in email.body


def test_shipping_email_has_the_tracking_number(shopper, variant, mark_order, mailoutbox):
    mark_order(shopper.place_paid_order(variant), "shipped", tracking_number="1Z999")

    assert "Tracking number: 1Z999" in mailoutbox[-1].body


def test_refund_email_has_the_amount(shopper, variant, mailoutbox):
    shopper.post_action(shopper.place_paid_order(variant), "cancel")

    assert "We’ve refunded $8.00" in mailoutbox[-1].body


@pytest.mark.parametrize(
    "outage",
    [
        patch("store.emails.send_mail", side_effect=ConnectionRefusedError),
        patch.object(send_order_email, "apply_async", side_effect=ConnectionRefusedError),
    ],
    ids=["smtp", "broker"],
)
def test_email_is_sent_once_after_an_outage(shopper, variant, mailoutbox, outage):
    with outage:
        order = shopper.place_paid_order(variant)
    assert (order["status"], mailoutbox) == ("paid", [])

    send_pending_order_emails()
    send_pending_order_emails()

    assert len(mailoutbox) == 1
