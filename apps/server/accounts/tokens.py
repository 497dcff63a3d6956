from datetime import timedelta

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.errors import AccountDeletedError, InvalidTokenError
from accounts.models import DeletionMarker, Session, compute_digest

TOKEN_LIFETIME = timedelta(days=365)


class SessionToken(AccessToken):
    lifetime = TOKEN_LIFETIME


def issue_token(session: Session) -> str:
    token = SessionToken.for_user(session.user)
    token["session_id"] = str(session.id)
    return str(token)


def authenticate_token(encoded_token: str) -> Session:
    """Return the token's session with its user, or raise an `AuthenticationFailed` subclass."""
    try:
        token = SessionToken(encoded_token)
    except TokenError as error:
        raise InvalidTokenError from error

    try:
        return Session.objects.select_related("user").get(id=token["session_id"])
    except Session.DoesNotExist as error:
        if DeletionMarker.objects.filter(user_id_digest=compute_digest(token["user_id"])).exists():
            raise AccountDeletedError from error
        raise InvalidTokenError from error
