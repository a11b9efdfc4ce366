from pathlib import Path
from typing import Any

from django.apps import apps
from django.conf import settings
from django.core.management import BaseCommand, CommandError
from django.db import transaction
from django.utils.module_loading import import_string


class Command(BaseCommand):
    """Calls each AppConfig's `content_loader`: (content directory) -> summary lines."""

    help = "Validate the YAML files in content/ and load them. Editors' changes are kept."

    def handle(self, *args: Any, **options: Any) -> None:
        directory = Path(settings.CONTENT_DIRECTORY)
        # Otherwise every entry would count as removed, and its row would be deleted.
        if not any(directory.rglob("*.y*ml")):
            raise CommandError(f"{directory} has no YAML files. Deploy it with the server.")
        summary_lines: list[str] = []
        with transaction.atomic():
            for app_config in apps.get_app_configs():
                if loader_path := getattr(app_config, "content_loader", None):
                    summary_lines += import_string(loader_path)(directory)
        for line in summary_lines:
            self.stdout.write(line)
