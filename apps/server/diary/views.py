from typing import ClassVar
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework.viewsets import ViewSet

from accounts.authentication import get_user
from core.schema import describe_responses
from diary.record_types import TRIGGERS, RecordType
from diary.serializers import TriggerDeletionSerializer
from diary.sync import get_sync_page
from diary.sync_serializers import SyncPageSerializer, SyncQuerySerializer
from diary.writes import delete_record, save_record


class RecordViewSet(ViewSet):
    record_type: ClassVar[RecordType]

    def create(self, request: Request) -> Response:
        """Create the record, or replace it when its id is known."""
        return self._save_body(request)

    def update(self, request: Request, id: UUID) -> Response:
        """Replace the record, or create it when its id is unknown."""
        return self._save_body(request, path_id=id)

    def destroy(self, request: Request, id: UUID) -> Response:
        """Delete the record. An unknown or already deleted id succeeds too."""
        options = {}
        if self.record_type is TRIGGERS:
            options = TriggerDeletionSerializer.parse_data(request.query_params)
        delete_record(user=get_user(request), record_type=self.record_type, record_id=id, **options)
        return Response(status=204)

    def _save_body(self, request: Request, path_id: UUID | None = None) -> Response:
        serializer = self.record_type.serializer_class(data=request.data)
        serializer.is_valid(raise_exception=True)
        values = serializer.validated_data
        if path_id not in (None, values["id"]):
            raise ValidationError({"id": "The id in the body differs from the id in the path."})
        record = save_record(user=get_user(request), record_type=self.record_type, values=values)
        return Response(serializer.to_representation(record))


class SyncView(APIView):
    @extend_schema(
        parameters=[SyncQuerySerializer], responses=describe_responses(SyncPageSerializer)
    )
    def get(self, request: Request) -> Response:
        """Return one page of the records and deletions that changed after `cursor`."""
        cursor = SyncQuerySerializer.parse_data(request.query_params)["cursor"]
        page = get_sync_page(user=get_user(request), cursor=cursor)
        return Response(SyncPageSerializer(page).data)
