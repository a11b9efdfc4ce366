import uuid

import factory

from accounts.tests.factories import UserFactory
from store.models import Category, Order, OrderLine, Product, Variant

ADDRESS = {
    "name": "Alex Rivera",
    "line1": "12 Pecan Street",
    "line2": "",
    "city": "Austin",
    "state": "TX",
    "zip": "78701",
}


class CategoryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Category
        django_get_or_create = ["id"]

    id = "feeding"
    name = factory.LazyAttribute(lambda category: category.id.capitalize())


class ProductFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Product

    id = factory.Sequence(lambda index: f"product-{index:05}")
    category = factory.SubFactory(CategoryFactory)
    name = "Silicone bib"
    price_cents = 800


class VariantFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Variant

    product = factory.SubFactory(ProductFactory)
    label = "Lavender"
    stock = 5


class OrderFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Order

    id = factory.LazyFunction(uuid.uuid4)
    user = factory.SubFactory(UserFactory)
    total_cents = 800
    ship_to = ADDRESS


class OrderLineFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = OrderLine

    order = factory.SubFactory(OrderFactory)
    variant = factory.SubFactory(VariantFactory)
    product = factory.SelfAttribute("variant.product")
    name = factory.SelfAttribute("product.name")
    variant_label = factory.SelfAttribute("variant.label")
    price_cents = factory.SelfAttribute("product.price_cents")
    qty = 1
