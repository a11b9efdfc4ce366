"""Every change to Variant.stock. Call these functions inside a transaction."""

from collections.abc import Iterable
from uuid import UUID

from django.db.models import F

from store.models import Order, Variant


def lock_variants(*, variant_ids: Iterable[UUID]) -> dict[UUID, Variant]:
    """Lock in primary key order, so that concurrent transactions cannot deadlock."""
    variants = (
        Variant.objects.filter(pk__in=variant_ids)
        .select_related("product")
        .select_for_update(of=["self"], no_key=True)
        .order_by("pk")
    )
    return {variant.pk: variant for variant in variants}


def adjust_stock(*, variant_id: UUID, change: int) -> None:
    Variant.objects.filter(pk=variant_id).update(stock=F("stock") + change)


def release_stock(*, order: Order) -> None:
    quantities = dict(order.lines.values_list("variant_id", "qty"))
    for variant_id in lock_variants(variant_ids=list(quantities)):
        adjust_stock(variant_id=variant_id, change=quantities[variant_id])
