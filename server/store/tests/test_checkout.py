import uuid
from unittest.mock import patch

import pytest

from dev.models import FakePayment
from store.models import Order, Product, ProductImage
from store.tests.factories import ADDRESS, OrderLineFactory, VariantFactory
from store.tests.shopper import get_stock


def test_order_starts_a_payment_for_its_total(shopper, variant):
    order = shopper.place_order(variant, VariantFactory(product__price_cents=150), qty=2)

    assert (order["status"], order["totalCents"]) == ("pending_payment", 1900)
    assert FakePayment.objects.get(client_secret=order["clientSecret"]).amount_cents == 1900


def test_each_line_reserves_its_own_quantity(shopper):
    variants = VariantFactory.create_batch(3, stock=5, product__price_cents=100)
    lines = [
        {"variantId": variant.pk, "qty": qty}
        for variant, qty in zip(variants, [1, 3, 1], strict=True)
    ]

    shopper.place_order(lines=lines, expectedTotalCents=500)

    assert [get_stock(variant) for variant in variants] == [4, 2, 4]


def test_line_keeps_the_name_and_price_of_the_purchase(shopper, variant):
    order = shopper.place_order(variant)

    Product.objects.update(name="Renamed", price_cents=900)

    [line] = shopper.fetch_order(order)["lines"]
    assert (line["name"], line["priceCents"]) == ("Silicone bib", 800)


def test_line_has_the_products_first_image(shopper, variant):
    ProductImage.objects.create(product=variant.product, image="back.jpg", position=2)
    ProductImage.objects.create(product=variant.product, image="front.jpg", position=1)

    [line] = shopper.place_order(variant)["lines"]

    assert line["imageUrl"] == "http://testserver/media/front.jpg"


def test_price_sent_by_the_client_is_ignored(shopper, variant):
    lines = [{"variantId": variant.pk, "qty": 1, "priceCents": 1}]

    shopper.place_order(variant, lines=lines, totalCents=1)

    assert FakePayment.objects.get().amount_cents == 800


@pytest.mark.parametrize("expected_total_cents", [1, 799, 801, 10**30])
def test_different_expected_total_is_refused_and_writes_nothing(
    shopper, variant, expected_total_cents
):
    response = shopper.post_order(variant, expectedTotalCents=expected_total_cents)

    assert response.status_code == 409
    assert response.json()["message"] == "Your total is now $8.00. You haven’t been charged."
    assert (Order.objects.count(), FakePayment.objects.count(), get_stock(variant)) == (0, 0, 5)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"stock": 1}, "Silicone bib (Lavender) has only 1 left."),
        ({"stock": 0}, "Silicone bib (Lavender) has sold out."),
        ({"product__is_active": False}, "An item in your cart is no longer sold."),
    ],
)
def test_unavailable_line_refuses_the_whole_order(shopper, variant, fields, expected_message):
    response = shopper.post_order(variant, VariantFactory(**fields), qty=2)

    assert response.status_code == 409
    assert response.json()["message"].startswith(expected_message)
    assert (Order.objects.count(), get_stock(variant)) == (0, 5)


@pytest.mark.parametrize("qty", [0, 11])
def test_quantity_outside_1_to_10_is_refused(shopper, qty):
    response = shopper.post_order(VariantFactory(stock=50), qty=qty)

    assert response.json()["fieldErrors"] == {"lines.0.qty": ["Choose a quantity from 1 to 10."]}


def test_repeated_variant_is_refused(shopper, variant):
    assert shopper.post_order(variant, variant).status_code == 400


def test_empty_cart_is_refused(shopper):
    assert shopper.post_order().json()["fieldErrors"] == {"lines": ["Your cart is empty."]}


def test_repeated_request_returns_the_same_order_and_payment(shopper, variant):
    order = shopper.place_order(variant, qty=5)

    response = shopper.post_order(variant, qty=5, id=order["id"])

    assert (response.status_code, response.json()) == (200, order)


def test_request_repeated_after_payment_offers_no_second_payment(shopper, variant):
    order = shopper.place_paid_order(variant)

    repeated = shopper.post_order(variant, id=order["id"]).json()

    assert (repeated["status"], repeated["clientSecret"]) == ("paid", None)


@pytest.mark.parametrize(
    ("field", "text", "expected"),
    [
        ("state", " tx ", "TX"),
        ("state", "new  york", "NY"),
        ("state", "D.C.", "DC"),
        ("state", "AE", "AE"),
        ("zip", "02134", "02134"),
        ("zip", "78701-1234", "78701-1234"),
        ("zip", "78701 1234", "78701-1234"),
        ("zip", "787011234", "78701-1234"),
        ("line1", "12 Pecan\nStreet ", "12 Pecan Street"),
    ],
)
def test_address_is_normalized(shopper, variant, field, text, expected):
    order = shopper.place_order(variant, shipTo={**ADDRESS, field: text})

    assert order["shipTo"][field] == expected


@pytest.mark.parametrize(
    ("field", "text"),
    [("state", "Ontario"), ("zip", "1234"), ("zip", "78701-12"), ("line1", " "), ("name", "a\0")],
)
def test_invalid_address_names_its_field(shopper, variant, field, text):
    response = shopper.post_order(variant, shipTo={**ADDRESS, field: text})

    assert list(response.json()["fieldErrors"]) == [f"shipTo.{field}"]


@pytest.mark.parametrize(
    ("limit_name", "expected_code"),
    [("MAX_ORDERS_PER_USER", "order_limit"), ("MAX_UNPAID_ORDERS_PER_USER", "unpaid_order_limit")],
)
def test_order_over_a_limit_is_refused(shopper, variant, limit_name, expected_code):
    with patch(f"store.checkout.{limit_name}", 1):
        shopper.place_order(variant)
        response = shopper.post_order(variant)

    assert response.json()["code"] == expected_code


def test_order_list_holds_only_the_users_orders_newest_first(
    user, user_client, django_assert_num_queries
):
    older, newer = OrderLineFactory.create_batch(2, order__user=user)
    OrderLineFactory()

    with django_assert_num_queries(3):
        orders = user_client.get("/orders").json()["results"]

    assert [uuid.UUID(order["id"]) for order in orders] == [newer.order_id, older.order_id]


for_each_order_request = pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("POST", "/confirm"), ("POST", "/abandon"), ("POST", "/cancel")],
)


@for_each_order_request
def test_guest_cannot_reach_an_order(shopper, guest_client, variant, method, suffix):
    order = shopper.place_order(variant)

    assert guest_client.generic(method, f"/orders/{order['id']}{suffix}").status_code == 401


@for_each_order_request
def test_another_user_cannot_reach_an_order(shopper, create_shopper, variant, method, suffix):
    order = shopper.place_order(variant)

    response = create_shopper().client.generic(method, f"/orders/{order['id']}{suffix}")

    assert response.status_code == 404
    assert shopper.fetch_order(order)["status"] == "pending_payment"


def test_another_user_cannot_reuse_an_order_id(shopper, create_shopper, variant):
    order = shopper.place_order(variant)

    assert create_shopper().post_order(variant, id=order["id"]).status_code == 404
