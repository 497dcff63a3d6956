import django.contrib.postgres.fields
import django.core.serializers.json
import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Baby",
            fields=[
                ("id", models.UUIDField()),
                ("version", models.BigIntegerField()),
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "user_id",
                        "id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("name", models.TextField()),
                ("birth_date", models.DateField()),
                (
                    "feeding_mode_periods",
                    models.JSONField(encoder=django.core.serializers.json.DjangoJSONEncoder),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [models.Index(fields=["user", "version"], name="baby_version")],
            },
        ),
        migrations.CreateModel(
            name="Badge",
            fields=[
                ("id", models.UUIDField()),
                ("version", models.BigIntegerField()),
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "user_id",
                        "id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("code", models.TextField()),
                ("earned_at", models.DateTimeField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [models.Index(fields=["user", "version"], name="badge_version")],
            },
        ),
        migrations.CreateModel(
            name="BottleFeed",
            fields=[
                ("id", models.UUIDField()),
                ("version", models.BigIntegerField()),
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "user_id",
                        "id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("baby_id", models.UUIDField()),
                ("batch_id", models.UUIDField(null=True)),
                ("fed_at", models.DateTimeField()),
                ("volume_ml", models.PositiveIntegerField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [models.Index(fields=["user", "version"], name="bottlefeed_version")],
            },
        ),
        migrations.CreateModel(
            name="Favorite",
            fields=[
                ("id", models.UUIDField()),
                ("version", models.BigIntegerField()),
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "user_id",
                        "id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("name", models.TextField()),
                ("foods", models.JSONField(encoder=django.core.serializers.json.DjangoJSONEncoder)),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [models.Index(fields=["user", "version"], name="favorite_version")],
            },
        ),
        migrations.CreateModel(
            name="Meal",
            fields=[
                ("id", models.UUIDField()),
                ("version", models.BigIntegerField()),
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "user_id",
                        "id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("name", models.TextField()),
                ("eaten_at", models.DateTimeField()),
                ("favorite_id", models.UUIDField(null=True)),
                ("foods", models.JSONField(encoder=django.core.serializers.json.DjangoJSONEncoder)),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [models.Index(fields=["user", "version"], name="meal_version")],
            },
        ),
        migrations.CreateModel(
            name="MilkBatch",
            fields=[
                ("id", models.UUIDField()),
                ("version", models.BigIntegerField()),
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "user_id",
                        "id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("expressed_at", models.DateTimeField()),
                ("volume_ml", models.PositiveIntegerField()),
                ("discarded_at", models.DateTimeField(null=True)),
                ("deleted_babies_volume_ml", models.PositiveIntegerField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [models.Index(fields=["user", "version"], name="milkbatch_version")],
            },
        ),
        migrations.CreateModel(
            name="NursingFeed",
            fields=[
                ("id", models.UUIDField()),
                ("version", models.BigIntegerField()),
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "user_id",
                        "id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("baby_id", models.UUIDField()),
                ("started_at", models.DateTimeField()),
                ("side", models.TextField()),
                ("minutes", models.PositiveIntegerField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [models.Index(fields=["user", "version"], name="nursingfeed_version")],
            },
        ),
        migrations.CreateModel(
            name="OtherFactor",
            fields=[
                ("id", models.UUIDField()),
                ("version", models.BigIntegerField()),
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "user_id",
                        "id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("baby_id", models.UUIDField()),
                ("type", models.TextField()),
                ("start_date", models.DateField()),
                ("end_date", models.DateField(null=True)),
                ("note", models.TextField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [models.Index(fields=["user", "version"], name="otherfactor_version")],
            },
        ),
        migrations.CreateModel(
            name="SolidFeed",
            fields=[
                ("id", models.UUIDField()),
                ("version", models.BigIntegerField()),
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "user_id",
                        "id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("baby_id", models.UUIDField()),
                ("fed_at", models.DateTimeField()),
                ("amount", models.TextField()),
                ("foods", models.JSONField(encoder=django.core.serializers.json.DjangoJSONEncoder)),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [models.Index(fields=["user", "version"], name="solidfeed_version")],
            },
        ),
        migrations.CreateModel(
            name="Symptom",
            fields=[
                ("id", models.UUIDField()),
                ("version", models.BigIntegerField()),
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "user_id",
                        "id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("baby_id", models.UUIDField()),
                ("type", models.TextField()),
                ("severity", models.PositiveSmallIntegerField()),
                ("started_at", models.DateTimeField()),
                ("duration_min", models.PositiveIntegerField(null=True)),
                ("note", models.TextField()),
                (
                    "photo_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), size=None
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [models.Index(fields=["user", "version"], name="symptom_version")],
            },
        ),
        migrations.CreateModel(
            name="Tombstone",
            fields=[
                ("id", models.UUIDField()),
                ("version", models.BigIntegerField()),
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "user_id",
                        "collection",
                        "id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("collection", models.TextField()),
                ("merged_into_id", models.UUIDField(null=True)),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [models.Index(fields=["user", "version"], name="tombstone_version")],
            },
        ),
        migrations.CreateModel(
            name="Trigger",
            fields=[
                ("id", models.UUIDField()),
                ("version", models.BigIntegerField()),
                (
                    "pk",
                    models.CompositePrimaryKey(
                        "user_id",
                        "id",
                        blank=True,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("name", models.TextField()),
                ("normalized_name", models.TextField()),
                (
                    "keywords",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.TextField(), size=None
                    ),
                ),
                ("icon", models.TextField()),
                ("tone", models.TextField()),
                ("created_at", models.DateTimeField()),
                ("is_archived", models.BooleanField()),
                ("is_pinned", models.BooleanField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [models.Index(fields=["user", "version"], name="trigger_version")],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("user", "normalized_name"), name="trigger_unique_name"
                    )
                ],
            },
        ),
    ]
