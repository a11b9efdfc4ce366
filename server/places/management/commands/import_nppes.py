import re

from places.cms import nppes
from places.cms.importer import ImportCommand
from places.cms.reading import Record
from places.cms.rows import UnidentifiedRowError
from places.models import Place


class Command(ImportCommand):
    help = "Import children's doctors, urgent care and pharmacies from an NPPES npidata CSV file."

    headings = nppes.HEADINGS
    id_prefix = "npi-"

    def parse_identifier(self, record: Record) -> str:
        if not re.fullmatch(r"[0-9]{10}", record["npi"]):
            raise UnidentifiedRowError("invalid NPI")
        return record["npi"]

    def build_place(self, record: Record) -> Place:
        return nppes.build_provider(record)
