import json
import time

import pytest
from stripe import WebhookSignature

from store.models import OrderEmail
from store.tests.shopper import get_stock

SUCCEEDED = "payment_intent.succeeded"
PAYMENT_FAILED = "payment_intent.payment_failed"
CANCELED = "payment_intent.canceled"


@pytest.fixture
def order(stripe_server, shopper, variant):
    return shopper.place_order(variant)


@pytest.fixture
def send_event(guest_client, settings, order):
    def post_event(
        event_type,
        object_id=order["paymentRef"],
        secret=settings.STRIPE_WEBHOOK_SECRET,
        age_seconds=0,
    ):
        event = {"object": "event", "type": event_type, "data": {"object": {"id": object_id}}}
        body = json.dumps(event)
        headers = {}
        if secret is not None:
            timestamp = int(time.time()) - age_seconds
            signature = WebhookSignature.generate_signature_header(body, secret, timestamp)
            headers["Stripe-Signature"] = signature
        return guest_client.post(
            "/payments/webhook", body, content_type="application/json", headers=headers
        )

    return post_event


@pytest.mark.parametrize(
    "event_types",
    [[SUCCEEDED], [SUCCEEDED, SUCCEEDED], [SUCCEEDED, PAYMENT_FAILED], [PAYMENT_FAILED, SUCCEEDED]],
)
def test_charged_order_is_paid_once_for_any_event_sequence(
    stripe_server, shopper, variant, order, send_event, event_types
):
    stripe_server.approve_card(order["paymentRef"])

    for event_type in event_types:
        assert send_event(event_type).status_code == 204

    assert shopper.fetch_order(order)["status"] == "paid"
    assert (OrderEmail.objects.count(), get_stock(variant)) == (1, 4)


def test_repeated_decline_events_fail_the_order_once(
    stripe_server, shopper, variant, order, send_event
):
    stripe_server.decline_card(order["paymentRef"])

    for event_type in (PAYMENT_FAILED, CANCELED, PAYMENT_FAILED):
        assert send_event(event_type).status_code == 204

    assert (shopper.fetch_order(order)["status"], get_stock(variant)) == ("failed", 5)
    assert stripe_server.intents[order["paymentRef"]]["status"] == "canceled"


def test_event_alone_does_not_mark_an_order_paid(shopper, order, send_event):
    send_event(SUCCEEDED)

    assert shopper.fetch_order(order)["status"] == "pending_payment"


@pytest.mark.parametrize(
    "signing_options", [{"secret": None}, {"secret": "whsec_other"}, {"age_seconds": 600}]
)
def test_event_without_a_valid_signature_is_refused(
    stripe_server, shopper, order, send_event, signing_options
):
    stripe_server.approve_card(order["paymentRef"])

    assert send_event(SUCCEEDED, **signing_options).status_code == 400
    assert shopper.fetch_order(order)["status"] == "pending_payment"


def test_empty_webhook_secret_accepts_no_event(settings, send_event):
    settings.STRIPE_WEBHOOK_SECRET = ""

    assert send_event(SUCCEEDED, secret="").status_code == 400


@pytest.mark.parametrize("event_type", [SUCCEEDED, "customer.created"])
def test_event_about_another_object_is_acknowledged(send_event, event_type):
    assert send_event(event_type, object_id="other").status_code == 204
