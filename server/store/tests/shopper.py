import uuid

from dev.payments.fake_gateway import charge_card
from store.models import Variant
from store.tests.factories import ADDRESS

VALID_CARD = "4242 4242 4242 4242"
DECLINED_CARD = "4000 0000 0000 0002"


def get_stock(variant):
    return Variant.objects.get(pk=variant.pk).stock


def submit_card(order, card_number=VALID_CARD):
    """Pay at the fake gateway, without telling the server."""
    charge_card(payment_ref=order["paymentRef"], card_number=card_number)


class Shopper:
    """Sends the app's requests for one signed-in user. Orders are JSON response bodies."""

    def __init__(self, client):
        self.client = client

    def post_order(self, *variants, qty=1, **fields):
        body = {
            "id": uuid.uuid4(),
            "lines": [{"variantId": variant.pk, "qty": qty} for variant in variants],
            "shipTo": ADDRESS,
            "expectedTotalCents": qty * sum(variant.product.price_cents for variant in variants),
        }
        return self.client.post("/orders", {**body, **fields})

    def place_order(self, *variants, **fields):
        response = self.post_order(*variants, **fields)
        assert response.status_code == 201, response.json()
        return response.json()

    def post_action(self, order, action):
        return self.client.post(f"/orders/{order['id']}/{action}")

    def confirm_order(self, order):
        return self.post_action(order, "confirm").json()

    def place_paid_order(self, *variants, **fields):
        order = self.place_order(*variants, **fields)
        submit_card(order)
        return self.confirm_order(order)

    def fetch_order(self, order):
        return self.client.get(f"/orders/{order['id']}").json()
