from unittest.mock import patch

import pytest

from accounts.tests.factories import UserFactory
from dev.payments.fake_gateway import FakeGateway
from store.apps import FULFILLMENT_GROUP
from store.payments.gateway import GatewayError
from store.tests.factories import VariantFactory
from store.tests.shopper import Shopper
from store.tests.stripe_server import StripeServer


@pytest.fixture
def variant(db):
    return VariantFactory(stock=5, product__price_cents=800)


@pytest.fixture
def shopper(user_client):
    return Shopper(user_client)


@pytest.fixture
def create_shopper(create_client):
    return lambda: Shopper(create_client(UserFactory()))


@pytest.fixture
def fulfillment_client(create_staff_client):
    return create_staff_client(FULFILLMENT_GROUP)


@pytest.fixture
def mark_order(fulfillment_client):
    """Return a function that submits the admin's order form."""

    def submit_order_form(order, status, tracking_number="9400 1000"):
        fields = {"next_status": status, "tracking_number": tracking_number}
        return fulfillment_client.post(f"/admin/store/order/{order['id']}/change/", fields)

    return submit_order_form


@pytest.fixture
def fail_gateway_call():
    """Return a context manager in which one method of the fake gateway raises GatewayError."""
    return lambda method_name: patch.object(FakeGateway, method_name, side_effect=GatewayError)


@pytest.fixture
def stripe_server(settings):
    """Replace the fake gateway with StripeGateway, pointed at a loopback server."""
    server = StripeServer()
    settings.PAYMENT_GATEWAY = "store.payments.stripe_gateway.StripeGateway"
    settings.STRIPE_API_URL = server.url
    settings.STRIPE_SECRET_KEY = "sk_test_loopback"
    settings.STRIPE_WEBHOOK_SECRET = "whsec_loopback"
    yield server
    server.stop()
