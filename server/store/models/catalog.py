import uuid

from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVector, SearchVectorField
from django.db import models
from django.db.models.functions import Lower

from core.text_search import ACCENTED_LETTERS, UNACCENTED_LETTERS
from store.limits import MAX_PRICE_CENTS, MIN_PRICE_CENTS


def build_search_vector(field_name: str, *, config: str, weight: str) -> SearchVector:
    """Index a column in the form that core.text_search.normalize_search_text gives a query."""
    # translate() deletes the apostrophes, which have no counterpart in the second string.
    normalized_text = models.Func(
        Lower(field_name),
        models.Value(f"{ACCENTED_LETTERS}-/.'’"),
        models.Value(f"{UNACCENTED_LETTERS}   "),
        function="translate",
        output_field=models.TextField(),
    )
    return SearchVector(normalized_text, config=config, weight=weight)


class Category(models.Model):
    id = models.SlugField(primary_key=True)
    name = models.CharField(max_length=30, unique=True)
    position = models.PositiveSmallIntegerField(default=100, help_text="Lower comes first.")

    class Meta:
        ordering = ["position", "name"]
        verbose_name_plural = "categories"

    def __str__(self) -> str:
        return self.name


class Product(models.Model):
    id = models.SlugField(primary_key=True, max_length=100)
    category = models.ForeignKey(Category, models.PROTECT, related_name="products")
    name = models.CharField(max_length=100)
    description = models.TextField(max_length=2000, blank=True)
    keywords = models.CharField(
        max_length=200, blank=True, help_text="Other words that caregivers search for."
    )
    price_cents = models.PositiveIntegerField()
    is_active = models.BooleanField("for sale", default=True)
    position = models.PositiveSmallIntegerField(default=100, help_text="Lower comes first.")
    # The "english" lexemes match word forms. The "simple" ones match a partly typed word.
    search_vector = models.GeneratedField(
        expression=build_search_vector("name", config="english", weight="A")
        + build_search_vector("name", config="simple", weight="A")
        + build_search_vector("keywords", config="english", weight="B")
        + build_search_vector("keywords", config="simple", weight="B")
        + build_search_vector("description", config="english", weight="D"),
        output_field=SearchVectorField(),
        db_persist=True,
    )

    class Meta:
        ordering = ["position", "id"]
        indexes = [
            models.Index(fields=["position", "id"], name="product_listing"),
            models.Index(fields=["category", "position", "id"], name="product_category_listing"),
            GinIndex(fields=["search_vector"], name="product_search", fastupdate=False),
        ]
        constraints = [
            models.CheckConstraint(
                name="product_price_in_range",
                condition=models.Q(price_cents__range=(MIN_PRICE_CENTS, MAX_PRICE_CENTS)),
            )
        ]

    def __str__(self) -> str:
        return self.name


class Variant(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    product = models.ForeignKey(Product, models.CASCADE, related_name="variants")
    label = models.CharField(max_length=40)
    stock = models.PositiveIntegerField(default=0, help_text="Units that no order has reserved.")
    position = models.PositiveSmallIntegerField(default=100)

    class Meta:
        ordering = ["position", "label"]
        constraints = [
            models.UniqueConstraint(fields=["product", "label"], name="unique_variant_label")
        ]

    def __str__(self) -> str:
        return self.label


class ProductImage(models.Model):
    product = models.ForeignKey(Product, models.CASCADE, related_name="images")
    image = models.ImageField(upload_to="products")
    position = models.PositiveSmallIntegerField(default=100)

    class Meta:
        ordering = ["position", "id"]

    def __str__(self) -> str:
        return str(self.image)


class SearchWord(models.Model):
    """A spelling that search corrects typos to. A trigger on Product inserts the rows."""

    word = models.TextField(primary_key=True)

    def __str__(self) -> str:
        return self.word
