from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import Session, User
from accounts.tokens import authenticate_token


class SessionTokenAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, Session] | None:
        scheme, _, token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = authenticate_token(token)
        return session.user, session

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


def find_session(request: Request) -> Session | None:
    """Return the session of a request to a public view, if it carries a valid token."""
    try:
        credentials = SessionTokenAuthentication().authenticate(request)
    except AuthenticationFailed:
        return None
    return credentials[1] if credentials else None


def get_session(request: Request) -> Session:
    """Return the session of a request that passed the `IsAuthenticated` permission."""
    assert isinstance(request.auth, Session)
    return request.auth


def get_user(request: Request) -> User:
    return get_session(request).user
