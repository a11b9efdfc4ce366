from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from places.gazetteer import load_gazetteer


def load_zip_codes(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    load_gazetteer()


class Migration(migrations.Migration):
    dependencies = [("places", "0001_initial")]

    operations = [migrations.RunPython(load_zip_codes, migrations.RunPython.noop)]
