from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from accounts.serializers import AccountSerializer
from billing.serializers import ReceiptSerializer
from billing.services import redeem_receipt
from core.schema import describe_responses


class VerifyReceiptView(APIView):
    @extend_schema(request=ReceiptSerializer, responses=describe_responses(AccountSerializer))
    def post(self, request: Request) -> Response:
        """Verify a store receipt and set `proExpiresAt` from it."""
        receipt = ReceiptSerializer.parse_data(request.data)["receipt"]
        user = redeem_receipt(user=get_user(request), receipt=receipt)
        return Response(AccountSerializer(user).data)
