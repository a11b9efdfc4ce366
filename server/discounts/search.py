from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import Func, JSONField, Max, OuterRef, QuerySet, Subquery
from django.utils import timezone

from discounts.models import DiscountOffer
from drugs.strengths import build_strength_sort_key, normalize_strength
from places.geometry import Coordinates, build_chord_length_expression, calculate_chord_length
from places.models import Place
from places.search import (
    calculate_covering_radius_km,
    filter_branches,
    get_distance_km,
)

# The US time zone in which a day ends last.
WESTERNMOST_TIME_ZONE = "Pacific/Pago_Pago"

BRANCH_FIELDS = [field.name for field in Place._meta.fields if not field.generated]
# A subquery returns one column, so the values of a branch are one JSON array.
BRANCH_ROWS = filter_branches(chain_key=OuterRef("chain_key")).values_list(
    Func(*BRANCH_FIELDS, function="jsonb_build_array", output_field=JSONField())
)


@dataclass
class LocalOffer:
    offer: DiscountOffer
    # The chain's nearest branch.
    pharmacy: Place
    distance_km: float


@dataclass
class OfferSearch:
    # Cheapest first.
    offers: list[LocalOffer]
    # A radius that finds more offers, if there is one.
    wider_radius_km: int | None


def get_local_date(time_zone: str) -> date:
    return timezone.localdate(timezone=ZoneInfo(time_zone))


def filter_unexpired_offers(*, rxcui: str) -> QuerySet[DiscountOffer]:
    """Return the drug's offers that are still valid somewhere in the US."""
    today = get_local_date(WESTERNMOST_TIME_ZONE)
    return DiscountOffer.objects.filter(drug=rxcui, valid_until__gte=today)


def list_offer_options(*, rxcui: str) -> list[Any]:
    """Return each {strength, quantity, unit} that has an offer, in numeric order."""
    offers = filter_unexpired_offers(rxcui=rxcui)
    options = offers.values("strength", "quantity").annotate(unit=Max("unit"))
    return sorted(
        options,
        key=lambda option: (build_strength_sort_key(option["strength"]), option["quantity"]),
    )


def build_pharmacy(branch_values: list[Any], *, origin: Coordinates) -> Place:
    """Return the Place of a row of BRANCH_ROWS, annotated for get_distance_km."""
    pharmacy: Any = Place(**dict(zip(BRANCH_FIELDS, branch_values, strict=True)))
    pharmacy.chord_length = calculate_chord_length(origin, Coordinates(pharmacy.lat, pharmacy.lng))
    return pharmacy


def attach_nearest_branches(
    offers: QuerySet[DiscountOffer], *, origin: Coordinates
) -> Iterator[LocalOffer]:
    """Yield the offers whose chain has a branch, at any distance."""
    nearest_branch = BRANCH_ROWS.order_by(build_chord_length_expression(origin))[:1]
    for offer in offers.annotate(branch_values=Subquery(nearest_branch)):
        if offer.branch_values:
            pharmacy = build_pharmacy(offer.branch_values, origin=origin)
            yield LocalOffer(offer, pharmacy, get_distance_km(pharmacy))


def search_offers(
    *, rxcui: str, strength: str, quantity: int, origin: Coordinates, radius_km: int
) -> OfferSearch:
    offers = filter_unexpired_offers(rxcui=rxcui).filter(
        strength=normalize_strength(strength), quantity=quantity
    )
    # An offer lasts until midnight at the counter where it is shown.
    valid_offers = [
        local
        for local in attach_nearest_branches(offers, origin=origin)
        if local.offer.valid_until >= get_local_date(local.pharmacy.time_zone)
    ]
    valid_offers.sort(key=lambda local: (local.offer.price, local.distance_km, local.offer.pk))
    distances_outside = [
        local.distance_km for local in valid_offers if local.distance_km > radius_km
    ]
    return OfferSearch(
        offers=[local for local in valid_offers if local.distance_km <= radius_km],
        wider_radius_km=(
            calculate_covering_radius_km(min(distances_outside)) if distances_outside else None
        ),
    )
