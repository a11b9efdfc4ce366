import csv
import io

from django.core.management import call_command


def import_records(command_name, *, path, headings, records):
    """Write `records` under their CMS headings, import the file, and return the report."""
    with path.open("w", newline="") as file:
        writer = csv.DictWriter(file, list(headings))
        writer.writerows([headings, *records])
    return import_file(command_name, path=path)


def import_file(command_name, *, path):
    output = io.StringIO()
    call_command(command_name, path, stdout=output, verbosity=0)
    return output.getvalue()
