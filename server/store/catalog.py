"""Catalog reads. They return dictionaries, which cost far less to build than model instances."""

from collections import defaultdict
from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.core.files.storage import default_storage
from django.db.models import F, QuerySet

from store.limits import CURRENCY
from store.models import Product, ProductImage, Variant
from store.search import search_products

Row = dict[str, Any]


def list_products(*, category_id: str = "", search_text: str = "") -> QuerySet[Product, Any]:
    products = Product.objects.filter(is_active=True)
    if category_id:
        products = products.filter(category_id=category_id)
    if search_text:
        products = search_products(products=products, text=search_text)
    return products.values("id", "category_id", "name", "description", "price_cents")


def group_image_names(*, product_ids: list[str]) -> dict[str, list[str]]:
    images = ProductImage.objects.filter(product_id__in=product_ids)
    names_by_product = defaultdict(list)
    for product_id, name in images.values_list("product_id", "image"):
        names_by_product[product_id].append(name)
    return names_by_product


def group_variants(*, product_ids: list[str]) -> dict[str, list[Row]]:
    variants = Variant.objects.filter(product_id__in=product_ids)
    rows = variants.values_list("product_id", "id", "label", "stock")
    variants_by_product = defaultdict(list)
    for product_id, variant_id, label, stock in rows:
        variants_by_product[product_id].append({"id": variant_id, "label": label, "stock": stock})
    return variants_by_product


def add_product_details(*, products: list[Row], build_url: Callable[[str], str]) -> list[Row]:
    """Add the variants and images to rows of list_products. `build_url` makes a URL absolute."""
    product_ids = [product["id"] for product in products]
    variants = group_variants(product_ids=product_ids)
    image_names = group_image_names(product_ids=product_ids)
    return [
        {
            **product,
            "currency": CURRENCY,
            "variants": variants[product["id"]],
            "images": [build_url(default_storage.url(name)) for name in image_names[product["id"]]],
        }
        for product in products
    ]


def list_availability(*, variant_ids: list[UUID]) -> QuerySet[Variant, Any]:
    """Return the current price and stock of each of `variant_ids` that is still for sale."""
    variants = Variant.objects.filter(pk__in=variant_ids, product__is_active=True)
    return variants.values("id", "stock", price_cents=F("product__price_cents"))
