from django.db import migrations

BABY_RECORD_TABLES = [
    "diary_bottlefeed",
    "diary_nursingfeed",
    "diary_otherfactor",
    "diary_solidfeed",
    "diary_symptom",
]


class Migration(migrations.Migration):
    """Makes the database enforce that a record and its baby belong to the same user."""

    dependencies = [("diary", "0001_initial")]

    operations = [
        migrations.RunSQL(
            sql=f"""
                ALTER TABLE {table} ADD CONSTRAINT {table}_baby
                FOREIGN KEY (user_id, baby_id) REFERENCES diary_baby (user_id, id)
                DEFERRABLE INITIALLY DEFERRED
            """,
            reverse_sql=f"ALTER TABLE {table} DROP CONSTRAINT {table}_baby",
        )
        for table in BABY_RECORD_TABLES
    ]
