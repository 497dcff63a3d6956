from typing import Any

from rest_framework import serializers

from core.serializers import CamelCaseSerializer
from diary.choices import Collection
from diary.record_types import RECORD_TYPES


class SyncQuerySerializer(CamelCaseSerializer):
    cursor = serializers.IntegerField(
        min_value=0, default=0, help_text="The `cursor` of the previous page, or 0 for everything."
    )


class SyncRecordsSerializer(CamelCaseSerializer):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        return {
            record_type.collection.value: record_type.serializer_class(many=True)
            for record_type in RECORD_TYPES
        }


class DeletionSerializer(CamelCaseSerializer):
    collection = serializers.ChoiceField(Collection.choices)
    id = serializers.UUIDField()
    merged_into_id = serializers.UUIDField(allow_null=True)


class SyncPageSerializer(CamelCaseSerializer):
    cursor = serializers.IntegerField()
    has_more = serializers.BooleanField()
    records = SyncRecordsSerializer()
    deletions = DeletionSerializer(many=True)
