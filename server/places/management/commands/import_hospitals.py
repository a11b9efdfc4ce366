import re

from places.cms import hospitals
from places.cms.importer import ImportCommand
from places.cms.reading import Record
from places.cms.rows import UnidentifiedRowError
from places.models import Place

# A file that lacks more of the stored hospitals than this is treated as an excerpt.
MAX_CLOSED_FRACTION = 0.05


class Command(ImportCommand):
    help = "Import hospitals from the CMS Hospital General Information CSV file."

    headings = hospitals.HEADINGS
    id_prefix = "ccn-"

    def parse_identifier(self, record: Record) -> str:
        if not re.fullmatch(r"[0-9][0-9A-Z]{4,5}", record["facility_id"]):
            raise UnidentifiedRowError("invalid facility ID")
        # A spreadsheet drops the leading zero.
        return record["facility_id"].zfill(6)

    def build_place(self, record: Record) -> Place:
        return hospitals.build_hospital(record)

    def handle_absent_places(self, *, absent_ids: set[str], stored_count: int) -> None:
        """CMS omits a hospital once it has closed."""
        is_excerpt = len(absent_ids) > stored_count * MAX_CLOSED_FRACTION
        if not is_excerpt and not self.has_unidentified_rows:
            self.remove_places(list(absent_ids))
        elif absent_ids:
            self.stdout.write(
                f"Kept {len(absent_ids):,} hospitals that the file lacks: it looks incomplete."
            )
