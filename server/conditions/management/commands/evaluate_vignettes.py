from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from conditions.catalog import get_catalog
from conditions.evaluation.cases import create_case_serializer
from conditions.evaluation.metrics import evaluate_cases
from core.evaluation import format_metric, read_cases


class Command(BaseCommand):
    help = "Measure the symptom checker on a JSON Lines file of vignettes or symptom queries."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)
        parser.add_argument("--show-failures", action="store_true", help="List the failed cases.")

    def handle(self, *args: Any, **options: Any) -> None:
        cases = read_cases(options["file"], create_case_serializer)
        catalog = get_catalog()
        if not catalog.symptoms:
            raise CommandError("The database has no symptoms. Run load_content first.")
        for name, metric in evaluate_cases(catalog=catalog, cases=cases).items():
            self.stdout.write(format_metric(name, metric, show_failures=options["show_failures"]))
