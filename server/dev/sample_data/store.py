"""The fictional catalog, and the test login that ships orders."""

from pathlib import Path
from typing import Any

import yaml
from django.contrib.auth.models import Group
from django.core.files import File
from django.utils.text import slugify

from accounts.models import User
from core.images import reencode_image
from dev.sample_data.accounts import PASSWORD
from store.apps import FULFILLMENT_GROUP
from store.models import Category, Product, ProductImage, Variant

FULFILLMENT_EMAIL = "fulfillment@tendling.example"
CATEGORY_NAMES = ["Health", "Feeding", "Bath", "Play", "Sleep", "Clothing", "On the go"]
PRODUCTS_DIRECTORY = Path(__file__).parent.parent / "sample_products"


def create_product(*, stock: dict[str, int], **fields: Any) -> None:
    product = Product.objects.create(**fields)
    Variant.objects.bulk_create(
        Variant(product=product, label=label, stock=unit_count, position=position)
        for position, (label, unit_count) in enumerate(stock.items())
    )
    with (PRODUCTS_DIRECTORY / "images" / f"{product.pk}.png").open("rb") as image_file:
        ProductImage.objects.create(product=product, image=reencode_image(File(image_file)))


def load_sample_data() -> None:
    if User.objects.filter(email=FULFILLMENT_EMAIL).exists():
        return
    staff_user = User.objects.create_user(FULFILLMENT_EMAIL, PASSWORD, is_staff=True)
    staff_user.groups.add(Group.objects.get(name=FULFILLMENT_GROUP))
    Category.objects.bulk_create(
        Category(id=slugify(name), name=name, position=position)
        for position, name in enumerate(CATEGORY_NAMES)
    )
    entries = yaml.safe_load((PRODUCTS_DIRECTORY / "products.yaml").read_bytes())
    for position, entry in enumerate(entries):
        create_product(position=position, **entry)
