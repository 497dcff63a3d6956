import secrets

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from accounts import services
from accounts.authentication import find_session, get_session, get_user
from accounts.links import LINK_LIFETIME_MINUTES, sign_in_with_link
from accounts.models import Session
from accounts.serializers import (
    AccountSerializer,
    AccountUpdateSerializer,
    EmailSerializer,
    LinkCodeSerializer,
    LoginSerializer,
    PasswordSerializer,
    SessionSerializer,
    SignUpSerializer,
)
from accounts.tasks import send_link_mail
from accounts.throttles import EmailChangeThrottle, LinkEmailThrottle, LoginEmailThrottle
from accounts.tokens import issue_token
from core.schema import describe_responses
from core.views import PublicView


def build_session_response(session: Session) -> Response:
    services.renew_session(session=session)
    return Response(
        SessionSerializer({"token": issue_token(session), "account": session.user}).data
    )


class SignUpView(PublicView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "signup"

    @extend_schema(request=SignUpSerializer, responses=describe_responses(SessionSerializer))
    def post(self, request: Request) -> Response:
        """Create an account, start its trial and mail a link that confirms the address."""
        return build_session_response(services.sign_up(**SignUpSerializer.parse_data(request.data)))


class LoginView(PublicView):
    throttle_classes = (ScopedRateThrottle, LoginEmailThrottle)
    throttle_scope = "login"

    @extend_schema(request=LoginSerializer, responses=describe_responses(SessionSerializer))
    def post(self, request: Request) -> Response:
        """Sign in with a password."""
        credentials = LoginSerializer.parse_data(request.data)
        return build_session_response(services.sign_in_with_password(**credentials))


class LinkView(PublicView):
    throttle_classes = (ScopedRateThrottle, LinkEmailThrottle)
    throttle_scope = "link"

    @extend_schema(request=EmailSerializer, responses=describe_responses())
    def post(self, request: Request) -> Response:
        """Mail a sign-in link. The response is the same for an unknown address."""
        send_link_mail.delay(EmailSerializer.parse_data(request.data)["email"], "sign_in")
        return Response(status=204)


class VerifyView(PublicView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "verify"

    @extend_schema(request=LinkCodeSerializer, responses=describe_responses(SessionSerializer))
    def post(self, request: Request) -> Response:
        """Sign in with a link's code. With the same user's token, only confirm the address."""
        session = sign_in_with_link(
            code=LinkCodeSerializer.parse_data(request.data)["code"],
            current_session=find_session(request),
        )
        return build_session_response(session)


class RefreshView(APIView):
    @extend_schema(request=None, responses=describe_responses(SessionSerializer))
    def post(self, request: Request) -> Response:
        """Issue a new token. The old one stays valid, so a lost response signs nobody out."""
        return build_session_response(get_session(request))


class LogoutView(APIView):
    @extend_schema(request=None, responses=describe_responses())
    def post(self, request: Request) -> Response:
        """Revoke every token of this session."""
        get_session(request).delete()
        return Response(status=204)


class AccountView(APIView):
    throttle_classes = (EmailChangeThrottle,)

    @extend_schema(responses=describe_responses(AccountSerializer))
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(get_user(request)).data)

    @extend_schema(request=AccountUpdateSerializer, responses=describe_responses(AccountSerializer))
    def patch(self, request: Request) -> Response:
        """Accept the disclaimer, or correct an unconfirmed address and mail it a new link."""
        changes = AccountUpdateSerializer.parse_data(request.data)
        user = services.update_account(user=get_user(request), **changes)
        return Response(AccountSerializer(user).data)

    @extend_schema(responses=describe_responses())
    def delete(self, request: Request) -> Response:
        """Lock the account at once. A periodic task erases its records and photos."""
        services.delete_account(user=get_user(request))
        return Response(status=204)


class PasswordView(APIView):
    @extend_schema(request=PasswordSerializer, responses=describe_responses())
    def put(self, request: Request) -> Response:
        """Set the password and sign out every other phone."""
        password = PasswordSerializer.parse_data(request.data)["password"]
        services.set_password(session=get_session(request), password=password)
        return Response(status=204)


@require_safe
def render_link_page(request: HttpRequest) -> HttpResponse:
    """Serve the page that hands a link's code to the app. Loading it does not consume the code."""
    nonce = secrets.token_urlsafe()
    context = {
        "app_link_url": settings.APP_LINK_URL,
        "lifetime_minutes": LINK_LIFETIME_MINUTES,
        "nonce": nonce,
    }
    response = render(request, "accounts/link_page.html", context)
    response["Content-Security-Policy"] = (
        f"default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'"
    )
    return response
