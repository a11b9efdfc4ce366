from django.db import migrations

CONTENT_TABLES = [
    "conditions_careoverride",
    "conditions_carerule",
    "conditions_condition",
    "conditions_condition_characteristic_symptoms",
    "conditions_condition_general_symptoms",
    "conditions_redflag",
    "conditions_symptom",
    "conditions_symptomgroup",
    "conditions_symptomgroup_symptoms",
]

# The version is random because a counter would repeat a value after a rollback or a restore.
CREATE_FUNCTION = """
CREATE FUNCTION replace_catalog_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO conditions_catalogversion (id, version) VALUES (1, gen_random_uuid())
    ON CONFLICT (id) DO UPDATE SET version = excluded.version;
    RETURN NULL;
END $$
"""

CREATE_TRIGGERS = [
    f"CREATE TRIGGER replace_catalog_version AFTER INSERT OR UPDATE OR DELETE ON {table} "
    "FOR EACH STATEMENT EXECUTE FUNCTION replace_catalog_version()"
    for table in CONTENT_TABLES
]


class Migration(migrations.Migration):
    dependencies = [("conditions", "0001_initial")]

    operations = [
        migrations.RunSQL(
            sql=[CREATE_FUNCTION, *CREATE_TRIGGERS],
            reverse_sql="DROP FUNCTION replace_catalog_version CASCADE",
        )
    ]
