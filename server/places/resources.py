"""The spreadsheet columns of a place."""

import hashlib
import re
from functools import partial
from typing import Any

from django.utils.text import slugify
from import_export.results import RowResult
from tablib import Dataset

from core.specialties import Specialty
from core.spreadsheets.cells import (
    parse_boolean,
    parse_choice,
    parse_identifier,
    parse_line,
    parse_small_float,
)
from core.spreadsheets.columns import Column, Row
from core.spreadsheets.resources import SpreadsheetResource
from core.text_search import normalize_label
from places.choices import HospitalType, PlaceKind
from places.cleaning import clean_place
from places.contact_details import parse_phone_number, parse_state, parse_zip_code
from places.editing import record_edited_fields
from places.models import Place, ZipCode


def parse_specialties(text: str) -> list[str]:
    # This one label contains the list separator.
    text = re.sub(Specialty.PEDIATRIC_ENT.label, Specialty.PEDIATRIC_ENT, text, flags=re.IGNORECASE)
    names = [name for name in re.split(r"[,;|\n]", text) if name.strip()]
    return sorted({parse_choice(name, choices=Specialty) for name in names})


def build_place_id(*, name: str, street: str, zip_code: str) -> str:
    """Return a stable ID for a row that has none, so that a second import updates the place."""
    digest = hashlib.sha256(normalize_label(f"{name} {street} {zip_code}").encode()).hexdigest()
    return f"{slugify(name)[:40]}-{digest[:10]}"


class PlaceResource(SpreadsheetResource):
    place_id = Column("place_id", parse=parse_identifier, aliases=["id"])
    kind = Column(
        "kind", parse=partial(parse_choice, choices=PlaceKind), is_required=True, aliases=["type"]
    )
    name = Column("name", parse=parse_line, is_required=True)
    street = Column(
        "street", parse=parse_line, is_required=True, aliases=["address", "street address"]
    )
    city = Column("city", parse=parse_line)
    state = Column("state", parse=parse_state)
    zip = Column(
        "zip_code", parse=parse_zip_code, is_required=True, aliases=["zip code", "postal code"]
    )
    lat = Column("lat", parse=parse_small_float, blank_value=None, aliases=["latitude"])
    lng = Column(
        "lng", parse=parse_small_float, blank_value=None, aliases=["longitude", "lon", "long"]
    )
    phone = Column("phone", parse=parse_phone_number, aliases=["phone number", "telephone"])
    rating = Column("rating", parse=parse_small_float, blank_value=None)
    hours = Column("hours", parse=parse_line)
    specialties = Column(
        "specialties",
        parse=parse_specialties,
        format_value=", ".join,
        blank_value=[],
        aliases=["specialty"],
    )
    chain = Column("chain", parse=parse_line, aliases=["pharmacy chain"])
    hospital_type = Column("hospital_type", parse=partial(parse_choice, choices=HospitalType))
    emergency_services = Column(
        "has_emergency_services",
        parse=parse_boolean,
        format_value=lambda value: "yes" if value else "no",
        blank_value=False,
        aliases=["has emergency services"],
    )

    class Meta:
        model = Place
        store_instance = True
        import_id_fields = ["place_id"]
        fields = [
            *("place_id", "kind", "name", "street", "city", "state", "zip", "lat", "lng", "phone"),
            *("rating", "hours", "specialties", "chain", "hospital_type", "emergency_services"),
        ]

    def before_import(self, dataset: Dataset, **kwargs: Any) -> None:
        if "place_id" not in dataset.headers:
            dataset.append_col([""] * len(dataset), header="place_id")
        self.zip_codes = ZipCode.objects.in_bulk(self.fields["zip"].collect_valid_values(dataset))
        super().before_import(dataset, **kwargs)

    def build_key(self, row: Row) -> str:
        return self.fields["place_id"].clean(row) or build_place_id(
            name=row["name"], street=row["street"], zip_code=parse_zip_code(row["zip"])
        )

    def before_import_row(self, row: Row, **kwargs: Any) -> None:
        row["place_id"] = self.find_key(row) or row["place_id"]

    def after_init_instance(self, instance: Place, *args: Any, **kwargs: Any) -> None:
        instance.clear_approximate_coordinates()

    def import_instance(self, instance: Place, row: Row, **kwargs: Any) -> None:
        stored_zip_code, stored_street = instance.zip_code, instance.street
        super().import_instance(instance, row, **kwargs)
        # An absent column keeps its stored value, unless that belongs to the previous address.
        if instance.zip_code != stored_zip_code:
            outdated_names = ["city", "state", "lat", "lng"]
        elif normalize_label(instance.street) != normalize_label(stored_street):
            outdated_names = ["lat", "lng"]
        else:
            outdated_names = []
        for name in outdated_names:
            self.fields[name].save(instance, row)

    def clean_instance(self, instance: Place) -> None:
        clean_place(instance, zip_code=self.zip_codes.get(instance.zip_code))

    def after_import_row(self, row: Row, row_result: RowResult, **kwargs: Any) -> None:
        if row_result.is_update():
            record_edited_fields(row_result.instance, stored_place=row_result.original)
        super().after_import_row(row, row_result, **kwargs)

    def export_resource(self, instance: Place, **kwargs: Any) -> list[Any]:
        instance.clear_approximate_coordinates()
        return super().export_resource(instance, **kwargs)
