"""Catalog reads. They return dictionaries, which cost far less to build than model instances."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import connection
from django.db.models import F, QuerySet
from django.utils.encoding import filepath_to_uri

from store.limits import CURRENCY
from store.models import Product, Variant
from store.search import search_products

Row = dict[str, Any]

# One row of (variants, image names) for each product id, in the order of the ids.
DETAILS_SQL = """
SELECT
    to_json(ARRAY(
        SELECT json_build_object('id', id, 'label', label, 'stock', stock) FROM store_variant
        WHERE product_id = page.product_id ORDER BY position, label
    )),
    ARRAY(
        SELECT image FROM store_productimage
        WHERE product_id = page.product_id ORDER BY position, id
    )
FROM unnest(%s::text[]) WITH ORDINALITY AS page (product_id, row_index)
ORDER BY row_index
"""


def list_products(*, category_id: str = "", search_text: str = "") -> QuerySet[Product, Any]:
    products = Product.objects.filter(is_active=True)
    if category_id:
        products = products.filter(category_id=category_id)
    if search_text:
        products = search_products(products=products, text=search_text)
    return products.values("id", "category_id", "name", "description", "price_cents")


def add_product_details(*, products: list[Row], build_url: Callable[[str], str]) -> list[Row]:
    """Return response rows for rows of list_products. `build_url` makes a URL absolute."""
    with connection.cursor() as cursor:
        cursor.execute(DETAILS_SQL, [[product["id"] for product in products]])
        details = cursor.fetchall()
    media_url = build_url(settings.MEDIA_URL)
    return [
        {
            **product,
            "currency": CURRENCY,
            "variants": variants,
            "images": [media_url + filepath_to_uri(name) for name in image_names],
        }
        for product, (variants, image_names) in zip(products, details, strict=True)
    ]


def list_availability(*, variant_ids: list[UUID]) -> QuerySet[Variant, Any]:
    """Return the current price and stock of each of `variant_ids` that is still for sale."""
    variants = Variant.objects.filter(pk__in=variant_ids, product__is_active=True)
    return variants.values("id", "stock", price_cents=F("product__price_cents"))
