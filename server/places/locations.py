"""Resolution of a typed zip code, city or state to coordinates."""

import re
from dataclasses import dataclass

from django.contrib.postgres.search import TrigramSimilarity
from django.db.models import Q

from core.errors import ApiError
from core.text_search import normalize_search_text
from places.city_names import build_search_key
from places.geometry import Coordinates
from places.models import City, ZipCode
from places.states import find_state

MAX_CHOICE_COUNT = 10
MAX_STATE_WORD_COUNT = 3
MIN_PREFIX_LENGTH = 3
MIN_SIMILARITY = 0.3
# "Saint Louis" means the one in Missouri, whereas "Portland" is ambiguous.
DOMINANT_SIZE_RATIO = 15
NICKNAMES = {"la": "los angeles ca", "nyc": "new york ny", "sf": "san francisco ca"}
COUNTRY_SUFFIX = re.compile(r" (u s|u s a|usa?|united states( of america)?)$")


@dataclass
class Location:
    label: str
    lat: float
    lng: float

    @property
    def coordinates(self) -> Coordinates:
        return Coordinates(self.lat, self.lng)


@dataclass
class Resolution:
    """Either the one location that the text means, or the cities to choose from."""

    location: Location | None
    choices: list[Location]


def build_city_location(city: City) -> Location:
    return Location(str(city), city.lat, city.lng)


def resolve_zip_code(words: list[str]) -> Location:
    """Resolve text that contains a number: "78701", or an address that ends with it."""
    code = words[-1]
    if not re.fullmatch(r"[0-9]{5}", code):
        raise ApiError("A zip code must be exactly 5 digits.", code="invalid_zip", field="q")
    zip_code = ZipCode.objects.filter(code=code).first()
    if zip_code is None:
        message = f"We don’t know the zip code {code}. Check it, or type a city and state."
        raise ApiError(message, code="unknown_zip", field="q")
    return Location(str(zip_code), zip_code.lat, zip_code.lng)


def list_interpretations(words: list[str]) -> list[tuple[str, Q]]:
    """Return each (city search key, state filter) that `words` can mean, longest state first.

    "Port Washington" is both a city without a state and a city named Port in Washington.
    """
    interpretations = []
    for index in range(max(1, len(words) - MAX_STATE_WORD_COUNT), len(words)):
        if state := find_state(" ".join(words[index:])):
            interpretations.append((build_search_key(" ".join(words[:index])), Q(state=state)))
    return [*interpretations, (build_search_key(" ".join(words)), Q())]


def list_named_cities(words: list[str]) -> list[City]:
    if full_name := NICKNAMES.get("".join(words)):
        words = full_name.split()
    condition = Q()
    for search_key, state_filter in list_interpretations(words):
        condition |= Q(state_filter, search_key=search_key)
    return list(City.objects.filter(condition).order_by("-zip_count", "-is_postal_name", "state"))


def list_state_choices(state: str, named_cities: list[City]) -> list[City]:
    """Return the largest among the state's cities and `named_cities`, such as Washington, DC."""
    in_state = City.objects.filter(state=state, is_postal_name=True).order_by("-zip_count", "name")
    cities = {*named_cities, *in_state[:MAX_CHOICE_COUNT]}
    return sorted(cities, key=lambda city: (-city.zip_count, str(city)))[:MAX_CHOICE_COUNT]


def list_similar_cities(words: list[str]) -> list[City]:
    """Return suggestions for an incomplete or misspelled name."""
    search_key, state_filter = list_interpretations(words)[0]
    if len(search_key) < MIN_PREFIX_LENGTH:
        return []
    cities = City.objects.filter(state_filter, is_postal_name=True).order_by("-zip_count", "state")
    completions = cities.filter(search_key__startswith=search_key)
    corrections = cities.alias(similarity=TrigramSimilarity("search_key", search_key)).filter(
        search_key__startswith=search_key[:2], similarity__gte=MIN_SIMILARITY
    )
    return list(completions[:MAX_CHOICE_COUNT] or corrections[:MAX_CHOICE_COUNT])


def is_first_city_dominant(cities: list[City]) -> bool:
    return all(cities[0].zip_count >= city.zip_count * DOMINANT_SIZE_RATIO for city in cities[1:])


def resolve_location(*, text: str) -> Resolution:
    words = COUNTRY_SUFFIX.sub("", normalize_search_text(text)).split()
    if any(word[0].isdigit() for word in words):
        return Resolution(resolve_zip_code(words), [])

    cities = list_named_cities(words)
    if state := find_state(" ".join(words)):
        cities = list_state_choices(state, cities)
    elif cities and is_first_city_dominant(cities):
        return Resolution(build_city_location(cities[0]), [])

    cities = cities or list_similar_cities(words)
    if not cities:
        message = "We couldn’t find that city. Check the spelling, or type a zip code."
        raise ApiError(message, code="unknown_location", field="q")
    return Resolution(None, [build_city_location(city) for city in cities])
