from dataclasses import dataclass

from django.db.models import QuerySet

from accounts.models import User
from diary import models, serializers
from diary.choices import Collection


@dataclass(frozen=True)
class RecordType:
    collection: Collection
    url_path: str
    model: type[models.Record]
    serializer_class: type[serializers.RecordSerializer]

    def get_records(self, user: User) -> QuerySet[models.Record]:
        return self.model._default_manager.filter(user=user)


BABIES = RecordType(Collection.BABIES, "babies", models.Baby, serializers.BabySerializer)
TRIGGERS = RecordType(
    Collection.TRIGGERS, "triggers", models.Trigger, serializers.TriggerSerializer
)
FAVORITES = RecordType(
    Collection.FAVORITES, "favorites", models.Favorite, serializers.FavoriteSerializer
)
MEALS = RecordType(Collection.MEALS, "meals", models.Meal, serializers.MealSerializer)
MILK_BATCHES = RecordType(
    Collection.MILK_BATCHES, "milk-batches", models.MilkBatch, serializers.MilkBatchSerializer
)
NURSING_FEEDS = RecordType(
    Collection.NURSING_FEEDS, "nursing-feeds", models.NursingFeed, serializers.NursingFeedSerializer
)
BOTTLE_FEEDS = RecordType(
    Collection.BOTTLE_FEEDS, "bottle-feeds", models.BottleFeed, serializers.BottleFeedSerializer
)
SOLID_FEEDS = RecordType(
    Collection.SOLID_FEEDS, "solid-feeds", models.SolidFeed, serializers.SolidFeedSerializer
)
SYMPTOMS = RecordType(
    Collection.SYMPTOMS, "symptoms", models.Symptom, serializers.SymptomSerializer
)
OTHER_FACTORS = RecordType(
    Collection.OTHER_FACTORS, "other-factors", models.OtherFactor, serializers.OtherFactorSerializer
)
BADGES = RecordType(Collection.BADGES, "badges", models.Badge, serializers.BadgeSerializer)

BABY_RECORD_TYPES = (NURSING_FEEDS, BOTTLE_FEEDS, SOLID_FEEDS, SYMPTOMS, OTHER_FACTORS)
RECORD_TYPES = (BABIES, TRIGGERS, FAVORITES, MEALS, MILK_BATCHES, *BABY_RECORD_TYPES, BADGES)
