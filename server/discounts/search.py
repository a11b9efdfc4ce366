from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import Func, JSONField, Max, OuterRef, QuerySet, Subquery
from django.utils import timezone

from discounts.models import DiscountOffer
from drugs.strengths import build_strength_sort_key, normalize_strength
from places.geometry import (
    Coordinates,
    build_chord_length_expression,
    calculate_chord_length,
    convert_chord_length_to_km,
)
from places.models import Place
from places.search import (
    calculate_covering_radius_km,
    filter_branches,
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
    # The BRANCH_FIELDS of the chain's nearest branch.
    branch: dict[str, Any]
    chord_length: float

    @cached_property
    def distance_km(self) -> float:
        return convert_chord_length_to_km(self.chord_length)

    @property
    def pharmacy(self) -> Place:
        """The branch, annotated for places.search.get_distance_km."""
        pharmacy: Any = Place(**self.branch)
        pharmacy.chord_length = self.chord_length
        return pharmacy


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


def attach_nearest_branches(
    offers: QuerySet[DiscountOffer], *, origin: Coordinates
) -> Iterator[LocalOffer]:
    """Yield the offers whose chain has a branch, at any distance."""
    nearest_branch = BRANCH_ROWS.order_by(build_chord_length_expression(origin))[:1]
    for offer in offers.annotate(branch_values=Subquery(nearest_branch)):
        if offer.branch_values:
            branch = dict(zip(BRANCH_FIELDS, offer.branch_values, strict=True))
            chord_length = calculate_chord_length(origin, Coordinates(branch["lat"], branch["lng"]))
            yield LocalOffer(offer, branch, chord_length)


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
        if local.offer.valid_until >= get_local_date(local.branch["time_zone"])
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
