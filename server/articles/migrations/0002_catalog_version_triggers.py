from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("articles", "0001_initial"), ("conditions", "0002_catalog_version_triggers")]

    operations = [
        migrations.RunSQL(
            sql="CREATE TRIGGER replace_catalog_version AFTER INSERT OR UPDATE OR DELETE "
            f"ON {table} FOR EACH STATEMENT EXECUTE FUNCTION replace_catalog_version()",
            reverse_sql=f"DROP TRIGGER replace_catalog_version ON {table}",
        )
        for table in ["articles_article", "articles_article_conditions"]
    ]
