from decimal import Decimal
from typing import Any

from django import forms
from django.contrib import admin
from django.db import models
from django.http import HttpRequest

from core.admin import FixedKeyAdmin
from core.images import ReencodedImageField
from store.limits import MAX_PRICE_CENTS, MIN_PRICE_CENTS
from store.models import Category, Product, ProductImage, Variant
from store.money import format_cents
from store.stock import LOCKED_VARIANTS

MAX_STOCK = 1_000_000


@admin.register(Category)
class CategoryAdmin(FixedKeyAdmin):
    key_source_fields = ("name",)
    fields = ["name", "id", "position"]
    list_display = ["name", "position"]


class VariantForm(forms.ModelForm):
    # An absolute count would restore the units that were sold while the page was open.
    stock_change = forms.IntegerField(
        label="Add or remove units", required=False, help_text="For example 24 or -2."
    )

    def clean_stock_change(self) -> int:
        change = self.cleaned_data["stock_change"] or 0
        stock = self.instance.stock
        if not 0 <= stock + change <= MAX_STOCK:
            raise forms.ValidationError(f"Stock is {stock}, and must stay from 0 to {MAX_STOCK:,}.")
        return change

    def save(self, commit: bool = True) -> Variant:
        self.instance.stock += self.cleaned_data["stock_change"]
        return super().save(commit)


class VariantInline(admin.TabularInline):
    model = Variant
    form = VariantForm
    fields = ["label", "stock", "stock_change", "position"]
    readonly_fields = ["stock"]
    extra = 0
    min_num = 1


class ProductImageInline(admin.TabularInline):
    model = ProductImage
    formfield_overrides = {models.ImageField: {"form_class": ReencodedImageField}}
    extra = 1
    max_num = 8


class ProductForm(forms.ModelForm):
    price = forms.DecimalField(
        label="Price in dollars",
        decimal_places=2,
        min_value=Decimal(MIN_PRICE_CENTS) / 100,
        max_value=Decimal(MAX_PRICE_CENTS) / 100,
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance.price_cents:
            self.initial["price"] = Decimal(self.instance.price_cents).scaleb(-2)

    def save(self, commit: bool = True) -> Product:
        self.instance.price_cents = int(self.cleaned_data["price"] * 100)
        return super().save(commit)


@admin.register(Product)
class ProductAdmin(FixedKeyAdmin):
    key_source_fields = ("name",)
    form = ProductForm
    fields = ["name", "id", "category", "price", "description", "keywords", "is_active", "position"]
    inlines = [VariantInline, ProductImageInline]
    list_display = ["name", "category", "format_price", "format_stock", "is_active"]
    list_filter = ["is_active", "category"]
    search_fields = ["name", "keywords"]

    def get_queryset(self, request: HttpRequest) -> models.QuerySet[Product]:
        return super().get_queryset(request).prefetch_related("variants")

    def get_object(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Product | None:
        product = super().get_object(request, *args, **kwargs)
        if product and request.method == "POST":
            # No checkout can change the stock between VariantForm's read and its write.
            list(LOCKED_VARIANTS.filter(product=product))
        return product

    @admin.display(description="Price", ordering="price_cents")
    def format_price(self, product: Product) -> str:
        return format_cents(product.price_cents)

    @admin.display(description="Stock")
    def format_stock(self, product: Product) -> str:
        return ", ".join(f"{variant.label}: {variant.stock}" for variant in product.variants.all())
