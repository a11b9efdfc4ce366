from pathlib import Path
from typing import Any

from django.apps import apps
from django.conf import settings
from django.core.management import BaseCommand
from django.db import transaction
from django.utils.module_loading import import_string


class Command(BaseCommand):
    """Calls each AppConfig's `content_loader`: (content directory) -> summary lines."""

    help = "Validate the YAML files in content/ and load them. Editors' changes are kept."

    def handle(self, *args: Any, **options: Any) -> None:
        summary_lines: list[str] = []
        with transaction.atomic():
            for app_config in apps.get_app_configs():
                if loader_path := getattr(app_config, "content_loader", None):
                    summary_lines += import_string(loader_path)(Path(settings.CONTENT_DIRECTORY))
        for line in summary_lines:
            self.stdout.write(line)
