import importlib
import pkgutil
from typing import Any

from django.core.management import BaseCommand, CommandParser, call_command
from django.db import transaction

from dev import sample_data
from dev.database import create_database_if_missing, drop_database


class Command(BaseCommand):
    help = "Create and migrate the database, then load the content and the sample data."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        if options["reset"]:
            drop_database()
        create_database_if_missing()
        call_command("migrate", verbosity=0)
        call_command("load_content")
        with transaction.atomic():
            for module in pkgutil.iter_modules(sample_data.__path__, "dev.sample_data."):
                importlib.import_module(module.name).load_sample_data()
