from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from accounts.authentication import get_user
from core.schema import describe_responses
from support.serializers import SupportMessageSerializer
from support.services import submit_support_request


class SupportView(APIView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "support"

    @extend_schema(request=SupportMessageSerializer, responses=describe_responses())
    def post(self, request: Request) -> Response:
        """Store a support request and mail it. Requires Pro or the trial."""
        values = SupportMessageSerializer.parse_data(request.data)
        submit_support_request(
            user=get_user(request), request_id=values["id"], message=values["message"]
        )
        return Response(status=204)
