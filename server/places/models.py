from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GistIndex
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import Q

from core.specialties import Specialty
from places.chains import build_chain_key_field, validate_chain_name
from places.choices import HospitalType, PlaceKind
from places.cleaning import clean_place
from places.geometry import CubeField, build_position_expression

# Other hospitals, such as psychiatric ones, can have emergency services that do not take babies.
EMERGENCY_ROOM_TYPES = [value for value in HospitalType.values if value != HospitalType.OTHER]
IS_EMERGENCY_ROOM = Q(has_emergency_services=True, hospital_type__in=EMERGENCY_ROOM_TYPES)


def build_position_index(name: str, condition: Q | None = None) -> GistIndex:
    return GistIndex(name=f"nearest_{name}", fields=["position"], condition=condition)


class Place(models.Model):
    """A doctor, hospital or pharmacy."""

    place_id = models.SlugField("place ID", primary_key=True, max_length=64)
    kind = models.CharField(max_length=10, choices=PlaceKind)
    name = models.CharField(max_length=200)
    street = models.CharField(max_length=200)
    zip_code = models.CharField(max_length=5)
    # clean() derives blank values of the following fields from zip_code.
    city = models.CharField(max_length=60, blank=True)
    state = models.CharField(max_length=2, blank=True)
    lat = models.FloatField(
        "latitude", blank=True, validators=[MinValueValidator(-90), MaxValueValidator(90)]
    )
    lng = models.FloatField(
        "longitude", blank=True, validators=[MinValueValidator(-180), MaxValueValidator(180)]
    )
    is_approximate = models.BooleanField(
        default=False, help_text="The coordinates are the center of the zip code."
    )
    time_zone = models.CharField(max_length=40, blank=True)
    phone = models.CharField(max_length=30, blank=True)
    rating = models.FloatField(
        null=True, blank=True, validators=[MinValueValidator(1), MaxValueValidator(5)]
    )
    hours = models.CharField(
        max_length=300,
        blank=True,
        help_text="Such as “Mon-Fri 8am-5pm; Sat 09:00-13:00” or “24/7”. Blank means unknown.",
    )
    specialties = ArrayField(
        models.CharField(max_length=40, choices=Specialty), default=list, blank=True
    )
    chain = models.CharField(
        max_length=100,
        blank=True,
        validators=[validate_chain_name],
        help_text="Links a pharmacy to its chain’s discount offers.",
    )
    hospital_type = models.CharField(max_length=20, choices=HospitalType, blank=True)
    has_emergency_services = models.BooleanField(default=False)
    edited_fields = ArrayField(
        models.CharField(max_length=40),
        default=list,
        blank=True,
        help_text="The fields that an editor changed. Imports of the CMS files keep them.",
    )
    chain_key = build_chain_key_field("chain")
    position = models.GeneratedField(
        expression=build_position_expression(), output_field=CubeField(), db_persist=True
    )

    class Meta:
        # One partial index per filter, so that a search reads only the rows that it returns.
        indexes = [
            build_position_index("place"),
            build_position_index("emergency_room", IS_EMERGENCY_ROOM),
            *(build_position_index(kind, Q(kind=kind)) for kind in PlaceKind.values),
            *(
                build_position_index(
                    specialty.removeprefix("pediatric_"), Q(specialties__contains=[specialty])
                )
                for specialty in Specialty.values
            ),
            GistIndex(
                name="nearest_branch", fields=["chain_key", "position"], condition=~Q(chain="")
            ),
        ]
        constraints = [
            models.CheckConstraint(
                name="place_values_in_range",
                condition=Q(lat__range=(-90, 90), lng__range=(-180, 180), rating__range=(1, 5)),
            ),
            models.CheckConstraint(
                name="place_fields_match_kind",
                condition=(Q(kind="doctor") | Q(specialties=[]))
                & (Q(kind="pharmacy") | Q(chain=""))
                & (Q(kind="hospital") | Q(hospital_type="", has_emergency_services=False)),
            ),
        ]

    def __str__(self) -> str:
        return self.name

    def clean(self) -> None:
        clean_place(self, zip_code=ZipCode.objects.filter(code=self.zip_code).first())

    def clear_approximate_coordinates(self) -> None:
        """Blank what clean() derived, so that a new zip code also moves the place."""
        if self.is_approximate:
            self.lat = self.lng = None  # type: ignore[assignment]

    @property
    def address(self) -> str:
        return f"{self.street}, {self.city}, {self.state} {self.zip_code}"

    @property
    def has_emergency_room(self) -> bool:
        return self.has_emergency_services and self.hospital_type in EMERGENCY_ROOM_TYPES


class ZipCode(models.Model):
    """The center of a zip code. Filled by places.gazetteer."""

    code = models.CharField(primary_key=True, max_length=5, db_collation="C")
    city = models.CharField(max_length=60)
    state = models.CharField(max_length=2)
    lat = models.FloatField()
    lng = models.FloatField()
    time_zone = models.CharField(max_length=40)

    def __str__(self) -> str:
        return f"{self.city}, {self.state} {self.code}"


class City(models.Model):
    """The center of a city, town or neighborhood. Filled by places.gazetteer."""

    # The C collation lets one B-tree serve both equality and prefix searches.
    search_key = models.CharField(max_length=60, db_collation="C")
    name = models.CharField(max_length=60)
    state = models.CharField(max_length=2, db_collation="C")
    lat = models.FloatField()
    lng = models.FloatField()
    # The source has no population, so the number of zip codes ranks cities by size.
    zip_count = models.PositiveSmallIntegerField()
    is_postal_name = models.BooleanField()

    class Meta:
        verbose_name_plural = "cities"
        indexes = [
            models.Index(
                name="largest_city_in_state",
                fields=["state", "-zip_count"],
                condition=Q(is_postal_name=True),
            )
        ]
        constraints = [models.UniqueConstraint(name="unique_city", fields=["search_key", "state"])]

    def __str__(self) -> str:
        return f"{self.name}, {self.state}"
