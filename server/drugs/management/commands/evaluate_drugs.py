from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from core.evaluation import format_metric
from drugs.evaluation.metrics import evaluate_interactions, evaluate_queries
from drugs.models import Drug

EVALUATIONS = {
    "search": ("Right drug first", evaluate_queries),
    "interactions": ("Accepted severity", evaluate_interactions),
}


class Command(BaseCommand):
    help = "Measure drug search or the interaction check on a JSON Lines file of cases."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("feature", choices=EVALUATIONS)
        parser.add_argument("file", type=Path)

    def handle(self, *args: Any, **options: Any) -> None:
        if not Drug.objects.exists():
            raise CommandError("The database has no drugs. Run load_content first.")
        metric_name, evaluate_file = EVALUATIONS[options["feature"]]
        self.stdout.write(format_metric(metric_name, evaluate_file(options["file"])))
