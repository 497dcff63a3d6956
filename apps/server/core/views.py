from django.db import connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.error_responses import build_error_body
from core.schema import describe_responses
from core.serializers import HealthSerializer


class PublicView(APIView):
    """An endpoint that needs no token, and ignores a stale one."""

    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicView):
    @extend_schema(responses=describe_responses(HealthSerializer))
    def get(self, request: Request) -> Response:
        """Check PostgreSQL. Redis is not checked, because entries still sync without it."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("invalid", "The request is malformed."), status=400)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("not_found", "Not found."), status=404)


def render_server_error(request: HttpRequest) -> JsonResponse:
    body = build_error_body("server_error", "Something went wrong on our side.")
    return JsonResponse(body, status=500)
