from dataclasses import dataclass
from datetime import date
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import Max, OuterRef, Subquery
from django.utils import timezone

from core.compiled_queries import (
    CompiledQuery,
    EqualsAny,
    Parameter,
    compile_instance_query,
    compile_row_query,
)
from discounts.models import DiscountOffer
from discounts.strengths import build_strength_sort_key, normalize_strength
from places.geometry import Coordinates, build_chord_length_expression, format_cube
from places.models import Place
from places.search import (
    calculate_covering_radius_km,
    filter_branches,
    get_distance_km,
)

# The US time zone in which a day ends last.
WESTERNMOST_TIME_ZONE = "Pacific/Pago_Pago"

CHORD_LENGTH = build_chord_length_expression(Parameter("origin"))
NEAREST_BRANCHES = filter_branches(chain_key=OuterRef("chain_key")).order_by(CHORD_LENGTH)
UNEXPIRED_OFFERS = DiscountOffer.objects.filter(
    drug=Parameter("rxcui"), valid_until__gte=Parameter("today")
)

OPTIONS_QUERY = compile_row_query(
    UNEXPIRED_OFFERS.values("strength", "quantity").annotate(unit=Max("unit"))
)
OFFERS_QUERY: CompiledQuery[Any] = compile_instance_query(
    UNEXPIRED_OFFERS.filter(strength=Parameter("strength"), quantity=Parameter("quantity")),
    branch_id=Subquery(NEAREST_BRANCHES.values("pk")[:1]),
)
PHARMACIES_QUERY = compile_instance_query(
    Place.objects.filter(EqualsAny("place_id", Parameter("place_ids"))), chord_length=CHORD_LENGTH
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


def list_offer_options(*, rxcui: str) -> list[Any]:
    """Return each {strength, quantity, unit} that has an offer, in numeric order."""
    options = OPTIONS_QUERY.bind_values(rxcui=rxcui, today=get_local_date(WESTERNMOST_TIME_ZONE))
    return sorted(
        options,
        key=lambda option: (build_strength_sort_key(option["strength"]), option["quantity"]),
    )


def list_local_offers(
    *, rxcui: str, strength: str, quantity: int, origin: Coordinates
) -> list[LocalOffer]:
    """Return the offers whose chain has a branch, at any distance."""
    cube = format_cube(origin)
    today = get_local_date(WESTERNMOST_TIME_ZONE)
    offers = list(
        OFFERS_QUERY.bind_values(
            rxcui=rxcui, today=today, strength=strength, quantity=quantity, origin=cube
        )
    )
    branch_ids = [offer.branch_id for offer in offers]
    pharmacies = PHARMACIES_QUERY.bind_values(place_ids=branch_ids, origin=cube)
    pharmacies_by_id = {place.pk: place for place in pharmacies}
    return [
        LocalOffer(offer, pharmacy, get_distance_km(pharmacy))
        for offer in offers
        if (pharmacy := pharmacies_by_id.get(offer.branch_id))
    ]


def search_offers(
    *, rxcui: str, strength: str, quantity: int, origin: Coordinates, radius_km: int
) -> OfferSearch:
    offers = list_local_offers(
        rxcui=rxcui, strength=normalize_strength(strength), quantity=quantity, origin=origin
    )
    # An offer lasts until midnight at the counter where it is shown.
    valid_offers = [
        local
        for local in offers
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
