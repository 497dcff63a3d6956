from django.urls import URLPattern, path
from drf_spectacular.utils import extend_schema, extend_schema_view

from core.schema import describe_responses
from diary.record_types import RECORD_TYPES, TRIGGERS, RecordType
from diary.serializers import TriggerDeletionSerializer
from diary.views import RecordViewSet, SyncView


def build_record_urls(resource_type: RecordType) -> list[URLPattern]:
    serializer_class = resource_type.serializer_class
    save_schema = extend_schema(
        request=serializer_class, responses=describe_responses(serializer_class)
    )
    delete_schema = extend_schema(
        parameters=[TriggerDeletionSerializer] if resource_type is TRIGGERS else [],
        responses=describe_responses(),
    )

    @extend_schema_view(create=save_schema, update=save_schema, destroy=delete_schema)
    class ResourceViewSet(RecordViewSet):
        record_type = resource_type

    return [
        path(resource_type.url_path, ResourceViewSet.as_view({"post": "create"})),
        path(
            f"{resource_type.url_path}/<uuid:id>",
            ResourceViewSet.as_view({"put": "update", "delete": "destroy"}),
        ),
    ]


urlpatterns = [
    path("sync", SyncView.as_view()),
    *(pattern for record_type in RECORD_TYPES for pattern in build_record_urls(record_type)),
]
