from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle, UserRateThrottle
from rest_framework.views import APIView

from accounts.models import compute_digest
from accounts.serializers import EmailSerializer


class EmailThrottle(SimpleRateThrottle):
    """Counts requests per email address, whichever client sends them."""

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        serializer = EmailSerializer(data=request.data)
        if not serializer.is_valid():
            return None
        return f"throttle_{self.scope}_{compute_digest(serializer.validated_data['email'])}"


class LoginEmailThrottle(EmailThrottle):
    scope = "login_per_email"


class LinkEmailThrottle(EmailThrottle):
    scope = "link_per_email"


class EmailChangeThrottle(UserRateThrottle):
    """Counts the account updates that send mail."""

    scope = "email_change"

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        is_email_change = isinstance(request.data, dict) and "email" in request.data
        return super().get_cache_key(request, view) if is_email_change else None
