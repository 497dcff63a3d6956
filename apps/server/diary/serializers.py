from typing import Any

from rest_framework import serializers

from core import limits
from core.fields import CalendarDateField, TimestampField, validate_past_date, validate_past_time
from core.serializers import CamelCaseSerializer
from diary import choices
from diary.text import normalize_text

# Offline phones can overdraw one batch, so this total can exceed the batch's volume.
DELETED_BABIES_VOLUME_MAX_ML = 100 * limits.VOLUME_MAX_ML


class RecordSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()


class BabyRecordSerializer(RecordSerializer):
    baby_id = serializers.UUIDField()


class FeedingModePeriodSerializer(CamelCaseSerializer):
    start_date = CalendarDateField()
    mode = serializers.ChoiceField(choices.FEEDING_MODES)


class BabySerializer(RecordSerializer):
    name = serializers.CharField(max_length=limits.BABY_NAME_MAX_LENGTH)
    birth_date = CalendarDateField(validators=[validate_past_date])
    feeding_mode_periods = serializers.ListField(
        child=FeedingModePeriodSerializer(),
        min_length=1,
        max_length=limits.FEEDING_MODE_PERIODS_MAX_COUNT,
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        start_dates = [period["start_date"] for period in attrs["feeding_mode_periods"]]
        if start_dates[0] != attrs["birth_date"] or start_dates != sorted(start_dates):
            message = "Feeding modes must start on the birth date and be in date order."
            raise serializers.ValidationError({"feedingModePeriods": message})
        return attrs


class TriggerSerializer(RecordSerializer):
    name = serializers.CharField(max_length=limits.TRIGGER_NAME_MAX_LENGTH)
    keywords = serializers.ListField(
        child=serializers.CharField(max_length=limits.KEYWORD_MAX_LENGTH),
        max_length=limits.KEYWORDS_MAX_COUNT,
    )
    icon = serializers.ChoiceField(choices.TRIGGER_ICONS)
    tone = serializers.ChoiceField(choices.TONES)
    created_at = TimestampField()
    is_archived = serializers.BooleanField()
    is_pinned = serializers.BooleanField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        normalized_name = normalize_text(attrs["name"])
        if not normalized_name:
            raise serializers.ValidationError({"name": "Give this trigger a name."})
        return attrs | {"normalized_name": normalized_name}


class FoodItemSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=limits.FOOD_NAME_MAX_LENGTH, allow_blank=True)
    brand = serializers.CharField(max_length=limits.BRAND_MAX_LENGTH, allow_blank=True)
    trigger_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=limits.FOOD_TRIGGERS_MAX_COUNT
    )


def build_foods_field() -> serializers.ListField:
    return serializers.ListField(child=FoodItemSerializer(), max_length=limits.FOODS_MAX_COUNT)


class FavoriteSerializer(RecordSerializer):
    name = serializers.CharField(max_length=limits.MEAL_NAME_MAX_LENGTH)
    foods = build_foods_field()


class MealSerializer(RecordSerializer):
    name = serializers.CharField(max_length=limits.MEAL_NAME_MAX_LENGTH, allow_blank=True)
    eaten_at = TimestampField(validators=[validate_past_time])
    favorite_id = serializers.UUIDField(allow_null=True)
    foods = build_foods_field()


class MilkBatchSerializer(RecordSerializer):
    expressed_at = TimestampField(validators=[validate_past_time])
    volume_ml = serializers.IntegerField(min_value=1, max_value=limits.VOLUME_MAX_ML)
    discarded_at = TimestampField(allow_null=True)
    deleted_babies_volume_ml = serializers.IntegerField(
        min_value=0, max_value=DELETED_BABIES_VOLUME_MAX_ML
    )


class NursingFeedSerializer(BabyRecordSerializer):
    started_at = TimestampField(validators=[validate_past_time])
    side = serializers.ChoiceField(choices.NURSING_SIDES)
    minutes = serializers.IntegerField(min_value=1, max_value=limits.NURSING_MAX_MINUTES)


class BottleFeedSerializer(BabyRecordSerializer):
    batch_id = serializers.UUIDField(allow_null=True)
    fed_at = TimestampField(validators=[validate_past_time])
    volume_ml = serializers.IntegerField(min_value=1, max_value=limits.VOLUME_MAX_ML)


class SolidFeedSerializer(BabyRecordSerializer):
    fed_at = TimestampField(validators=[validate_past_time])
    amount = serializers.CharField(max_length=limits.SOLIDS_AMOUNT_MAX_LENGTH, allow_blank=True)
    foods = build_foods_field()


class SymptomSerializer(BabyRecordSerializer):
    type = serializers.CharField(max_length=limits.SYMPTOM_TYPE_MAX_LENGTH)
    severity = serializers.IntegerField(min_value=1, max_value=5)
    started_at = TimestampField(validators=[validate_past_time])
    duration_min = serializers.IntegerField(
        min_value=0, max_value=limits.SYMPTOM_DURATION_MAX_MINUTES, allow_null=True
    )
    note = serializers.CharField(max_length=limits.NOTE_MAX_LENGTH, allow_blank=True)
    photo_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=limits.SYMPTOM_PHOTOS_MAX_COUNT
    )


class OtherFactorSerializer(BabyRecordSerializer):
    type = serializers.ChoiceField(choices.OTHER_FACTOR_TYPES)
    start_date = CalendarDateField(validators=[validate_past_date])
    end_date = CalendarDateField(allow_null=True)
    note = serializers.CharField(max_length=limits.NOTE_MAX_LENGTH, allow_blank=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end_date"] is not None and attrs["end_date"] < attrs["start_date"]:
            raise serializers.ValidationError({"endDate": "The end is before the start."})
        return attrs


class BadgeSerializer(RecordSerializer):
    code = serializers.ChoiceField(choices.BADGE_CODES)
    earned_at = TimestampField()


class TriggerDeletionSerializer(CamelCaseSerializer):
    merged_into_id = serializers.UUIDField(
        required=False, help_text="The built-in or custom trigger that takes over the tags."
    )
