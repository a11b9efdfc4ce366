from django.db import migrations

# A trigger also covers bulk inserts and updates, which do not call Product.save().
CREATE_FUNCTION = r"""
CREATE FUNCTION insert_search_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO store_searchword (word)
    SELECT word FROM regexp_split_to_table(lower(NEW.name || ' ' || NEW.keywords), '\W+') AS word
    WHERE word ~ '^[a-z]{3,}$'
    ORDER BY word
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$
"""

CREATE_TRIGGER = """
CREATE TRIGGER insert_search_words AFTER INSERT OR UPDATE OF name, keywords ON store_product
FOR EACH ROW EXECUTE FUNCTION insert_search_words()
"""


class Migration(migrations.Migration):
    dependencies = [("store", "0001_initial")]

    operations = [
        migrations.RunSQL(
            sql=[CREATE_FUNCTION, CREATE_TRIGGER],
            reverse_sql="DROP FUNCTION insert_search_words CASCADE",
        )
    ]
