"""Diary tables. The serializers hold the limits and choices of each field."""

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models


class VersionedRow(models.Model):
    # The primary key starts with the user, so the column needs no index of its own.
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+", db_index=False
    )
    id = models.UUIDField()
    # The user's `sync_cursor` at this row's latest change.
    version = models.BigIntegerField()

    class Meta:
        abstract = True
        indexes = (models.Index(fields=["user", "version"], name="%(class)s_version"),)


class Tombstone(VersionedRow):
    pk = models.CompositePrimaryKey("user_id", "collection", "id")
    collection = models.TextField()
    merged_into_id = models.UUIDField(null=True)


class Record(VersionedRow):
    """Phones choose the ids, so an id means something only within its user's diary."""

    pk = models.CompositePrimaryKey("user_id", "id")

    class Meta(VersionedRow.Meta):
        abstract = True


class BabyRecord(Record):
    # Django has no composite foreign keys; migration 0002 adds one on (user_id, baby_id).
    baby_id = models.UUIDField()

    class Meta(Record.Meta):
        abstract = True


class Baby(Record):
    name = models.TextField()
    birth_date = models.DateField()
    feeding_mode_periods = models.JSONField(encoder=DjangoJSONEncoder)


class Trigger(Record):
    name = models.TextField()
    normalized_name = models.TextField()
    keywords = ArrayField(models.TextField())
    icon = models.TextField()
    tone = models.TextField()
    created_at = models.DateTimeField()
    is_archived = models.BooleanField()
    is_pinned = models.BooleanField()

    class Meta(Record.Meta):
        constraints = (
            models.UniqueConstraint(fields=["user", "normalized_name"], name="trigger_unique_name"),
        )


class Favorite(Record):
    name = models.TextField()
    foods = models.JSONField(encoder=DjangoJSONEncoder)


class Meal(Record):
    name = models.TextField()
    eaten_at = models.DateTimeField()
    favorite_id = models.UUIDField(null=True)
    foods = models.JSONField(encoder=DjangoJSONEncoder)


class MilkBatch(Record):
    expressed_at = models.DateTimeField()
    volume_ml = models.PositiveIntegerField()
    discarded_at = models.DateTimeField(null=True)
    deleted_babies_volume_ml = models.PositiveIntegerField()


class NursingFeed(BabyRecord):
    started_at = models.DateTimeField()
    side = models.TextField()
    minutes = models.PositiveIntegerField()


class BottleFeed(BabyRecord):
    batch_id = models.UUIDField(null=True)
    fed_at = models.DateTimeField()
    volume_ml = models.PositiveIntegerField()


class SolidFeed(BabyRecord):
    fed_at = models.DateTimeField()
    amount = models.TextField()
    foods = models.JSONField(encoder=DjangoJSONEncoder)


class Symptom(BabyRecord):
    type = models.TextField()
    severity = models.PositiveSmallIntegerField()
    started_at = models.DateTimeField()
    duration_min = models.PositiveIntegerField(null=True)
    note = models.TextField()
    photo_ids = ArrayField(models.UUIDField())


class OtherFactor(BabyRecord):
    type = models.TextField()
    start_date = models.DateField()
    end_date = models.DateField(null=True)
    note = models.TextField()


class Badge(Record):
    code = models.TextField()
    earned_at = models.DateTimeField()
