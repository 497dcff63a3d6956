from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from core.schema import ERROR_RESPONSES, describe_responses
from photos.serializers import PhotoSerializer, PhotoUploadSerializer
from photos.services import get_photos, save_photo


class AcceptAnyNegotiation(DefaultContentNegotiation):
    """Ignores `Accept`: an image loader's `image/*` matches no renderer and would get a 406."""

    def get_accept_list(self, request: Request) -> list[str]:
        return ["*/*"]


class PhotoUploadView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(request=PhotoUploadSerializer, responses=describe_responses(PhotoSerializer))
    def post(self, request: Request) -> Response:
        """Store a photo upright and without metadata. Repeating an id changes nothing."""
        upload = PhotoUploadSerializer.parse_data(request.data)
        save_photo(user=get_user(request), photo_id=upload["id"], file=upload["file"])
        return Response(PhotoSerializer(upload).data)


class PhotoView(APIView):
    content_negotiation_class = AcceptAnyNegotiation

    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY, **ERROR_RESPONSES})
    def get(self, request: Request, id: UUID) -> HttpResponse:
        """Return one of the user's own photos."""
        photo = get_photos(get_user(request)).filter(client_id=id).first()
        if photo is None:
            raise NotFound
        with photo.file.open() as file:
            return HttpResponse(file.read(), content_type="image/jpeg")
