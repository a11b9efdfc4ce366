from pathlib import Path
from typing import Any

from django.apps import apps
from django.contrib import admin
from django.core.management import BaseCommand, CommandError, CommandParser
from django.db import transaction

from core.spreadsheets.admin import SpreadsheetAdminMixin
from core.spreadsheets.formats import CsvFormat, SpreadsheetError, XlsxFormat, validate_file_size
from core.spreadsheets.resources import SpreadsheetResource, SpreadsheetResult


def get_resource_classes() -> dict[str, type[SpreadsheetResource]]:
    """Return the resource of each model whose admin imports spreadsheets, by model name."""
    models = filter(admin.site.is_registered, apps.get_models())
    return {
        str(model_admin.opts.model_name): model_admin.resource_classes[0]
        for model_admin in map(admin.site.get_model_admin, models)
        if isinstance(model_admin, SpreadsheetAdminMixin)
    }


def import_file(path: Path, resource: SpreadsheetResource) -> SpreadsheetResult:
    file_format = XlsxFormat() if path.suffix.lower() == ".xlsx" else CsvFormat()
    try:
        validate_file_size(path.stat().st_size)
        result = resource.import_data(file_format.create_dataset(path.read_bytes()))
    except (OSError, SpreadsheetError) as error:
        raise CommandError(f"Nothing was imported.\n{path}: {error}") from None
    if result.error_messages:
        lines = [f"{path}: {message}" for message in result.error_messages]
        raise CommandError("\n".join(["Nothing was imported.", *lines]))
    return result


class Command(BaseCommand):
    help = "Import CSV or XLSX files as the admin does, all in one transaction."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("model", choices=sorted(get_resource_classes()))
        parser.add_argument("files", nargs="+", type=Path, metavar="FILE")

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        resource_class = get_resource_classes()[options["model"]]
        for path in options["files"]:
            result = import_file(path, resource_class())
            summary = "{new} created, {update} updated, {skip} unchanged".format(**result.totals)
            if result.ignored_headings:
                summary += f"; unknown columns ignored: {', '.join(result.ignored_headings)}"
            self.stdout.write(f"{path}: {summary}")
