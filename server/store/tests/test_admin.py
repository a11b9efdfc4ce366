import io

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from store.tests.factories import CategoryFactory
from store.tests.shopper import get_stock

PRODUCT_FORM = {
    "name": "Silicone bib",
    "category": "feeding",
    "price": "8.00",
    "is_active": "on",
    "position": 1,
    "variants-TOTAL_FORMS": 1,
    "variants-INITIAL_FORMS": 0,
    "variants-0-label": "Lavender",
    "variants-0-position": 1,
    "images-TOTAL_FORMS": 0,
    "images-INITIAL_FORMS": 0,
}


def build_upload():
    output = io.BytesIO()
    Image.new("RGB", (8, 8)).save(output, "PNG")
    return SimpleUploadedFile("bib.png", output.getvalue())


def post_stock_change(client, variant, change):
    fields = {
        "variants-INITIAL_FORMS": 1,
        "variants-0-id": variant.pk,
        "variants-0-stock_change": change,
    }
    return client.post(f"/admin/store/product/{variant.product_id}/change/", PRODUCT_FORM | fields)


@pytest.mark.parametrize(
    "path", ["category/", "category/add/", "category/feeding/change/", "product/", "product/add/"]
)
def test_catalog_page_opens_for_an_editor(editor_client, variant, path):
    assert editor_client.get(f"/admin/store/{path}").status_code == 200


def test_product_form_shows_the_price_in_dollars(editor_client, variant):
    response = editor_client.get(f"/admin/store/product/{variant.product_id}/change/")

    assert 'name="price" value="8.00"' in response.text


def test_editor_adds_a_product_with_a_variant_and_an_image(editor_client, guest_client):
    CategoryFactory()
    fields = {
        "id": "bib",
        "price": "19.99",
        "variants-0-stock_change": 24,
        "images-TOTAL_FORMS": 1,
        "images-0-image": build_upload(),
        "images-0-position": 1,
    }

    editor_client.post("/admin/store/product/add/", PRODUCT_FORM | fields)

    product = guest_client.get("/products/bib").json()
    assert (product["priceCents"], product["variants"][0]["stock"]) == (1999, 24)
    assert guest_client.get(product["images"][0]).status_code == 200


@pytest.mark.parametrize(("change", "expected_stock"), [("", 3), (10, 13), (-3, 0)])
def test_saving_a_product_keeps_sold_units_out_of_stock(
    editor_client, shopper, variant, change, expected_stock
):
    shopper.place_order(variant, qty=2)

    assert post_stock_change(editor_client, variant, change).status_code == 302
    assert get_stock(variant) == expected_stock


def test_stock_cannot_become_negative(editor_client, variant):
    assert "Stock is 5, and must stay from 0" in post_stock_change(editor_client, variant, -6).text


def test_editor_has_no_access_to_orders(editor_client):
    assert editor_client.get("/admin/store/order/").status_code == 403


def test_fulfillment_has_no_access_to_products(fulfillment_client):
    assert fulfillment_client.get("/admin/store/product/").status_code == 403


def test_order_is_found_by_its_number(fulfillment_client, shopper, variant):
    order = shopper.place_paid_order(variant)

    response = fulfillment_client.get("/admin/store/order/", {"q": order["number"]})

    assert f"Order {order['number']}" in response.text


def test_fulfillment_ships_and_then_delivers_an_order(shopper, variant, mark_order):
    order = shopper.place_paid_order(variant)

    mark_order(order, "shipped", tracking_number="1Z999")
    mark_order(order, "delivered", tracking_number="1Z999")

    delivered = shopper.fetch_order(order)
    assert (delivered["status"], delivered["trackingNumber"]) == ("delivered", "1Z999")


def test_shipping_needs_a_tracking_number(shopper, variant, mark_order):
    order = shopper.place_paid_order(variant)

    response = mark_order(order, "shipped", tracking_number=" ")

    assert "A shipped order needs a tracking number." in response.text
    assert shopper.fetch_order(order)["status"] == "paid"


def test_unpaid_order_cannot_be_shipped(shopper, variant, mark_order):
    response = mark_order(shopper.place_order(variant), "shipped")

    assert "This order is pending payment, so it can’t be shipped." in response.text


def test_fulfillment_cancels_and_refunds_an_order(fulfillment_client, shopper, variant):
    order = shopper.place_paid_order(variant)

    fields = {"action": "cancel_orders", "_selected_action": order["id"]}
    fulfillment_client.post("/admin/store/order/", fields)

    assert shopper.fetch_order(order)["refundStatus"] == "refunded"
