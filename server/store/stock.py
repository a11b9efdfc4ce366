"""Every change to Variant.stock. Call these functions inside a transaction."""

from collections import defaultdict
from collections.abc import Iterable

from django.db.models import F

from store.models import Order, OrderLine, Variant

# Locks in primary key order, so that concurrent transactions cannot deadlock.
LOCKED_VARIANTS = Variant.objects.select_for_update(of=["self"], no_key=True).order_by("pk")


def reserve_stock(*, lines: Iterable[OrderLine]) -> None:
    """The caller has locked the variants. Lines with the same quantity share one UPDATE."""
    variant_ids_by_qty = defaultdict(list)
    for line in lines:
        variant_ids_by_qty[line.qty].append(line.variant_id)
    for qty, variant_ids in variant_ids_by_qty.items():
        Variant.objects.filter(pk__in=variant_ids).update(stock=F("stock") - qty)


def release_stock(*, order: Order) -> None:
    """Each UPDATE locks its variant, so they run in the order of LOCKED_VARIANTS."""
    for variant_id, qty in order.lines.order_by("variant_id").values_list("variant_id", "qty"):
        Variant.objects.filter(pk=variant_id).update(stock=F("stock") + qty)
