import factory

from places.choices import HospitalType, PlaceKind
from places.models import Place


class PlaceFactory(factory.django.DjangoModelFactory):
    """A doctor at the center of zip code 78701."""

    class Meta:
        model = Place

    place_id = factory.Sequence(lambda number: f"place-{number}")
    kind = PlaceKind.DOCTOR
    name = factory.Sequence(lambda number: f"Place {number}")
    street = "100 Main St"
    city = "Austin"
    state = "TX"
    zip_code = "78701"
    lat = 30.2713
    lng = -97.7426
    time_zone = "America/Chicago"


class PharmacyFactory(PlaceFactory):
    kind = PlaceKind.PHARMACY
    chain = "Corner Drug"


class EmergencyRoomFactory(PlaceFactory):
    kind = PlaceKind.HOSPITAL
    hospital_type = HospitalType.ACUTE_CARE
    has_emergency_services = True
