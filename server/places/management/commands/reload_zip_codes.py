from typing import Any

from django.core.management import BaseCommand

from places.gazetteer import load_gazetteer
from places.models import City, ZipCode


class Command(BaseCommand):
    help = "Reload the zip code and city tables after an upgrade of the zipcodes package."

    def handle(self, *args: Any, **options: Any) -> None:
        load_gazetteer()
        self.stdout.write(f"{ZipCode.objects.count():,} zip codes, {City.objects.count():,} cities")
