from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandParser

from drugs.rxnorm.importer import import_release


class Command(BaseCommand):
    help = "Add the prescribable drugs of an RxNorm release. Written drugs keep their text."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "directory", type=Path, help="Contains RXNCONSO.RRF, RXNREL.RRF and RXNSAT.RRF."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        counts = import_release(options["directory"], show_progress=options["verbosity"] > 0)
        for outcome, count in sorted(counts.items()):
            self.stdout.write(f"{count} {outcome}")
