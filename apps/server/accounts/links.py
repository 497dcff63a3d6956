"""Single-use sign-in links."""

import secrets
from datetime import timedelta

from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from accounts.errors import LinkExpiredError, LinkInvalidError, LinkUsedError
from accounts.models import Session, SignInLink, User, compute_digest

LINK_LIFETIME_MINUTES = 15


def create_link_url(*, email: str) -> str:
    code = secrets.token_urlsafe(32)
    SignInLink.objects.create(
        code_digest=compute_digest(code),
        email=email,
        expires_at=timezone.now() + timedelta(minutes=LINK_LIFETIME_MINUTES),
    )
    # A browser does not send the fragment, which keeps the code out of access logs.
    return f"{settings.PUBLIC_URL}/auth/open#code={code}"


@transaction.atomic
def sign_in_with_link(*, code: str, current_session: Session | None) -> Session:
    email = _consume_code(code)
    user, _ = User.objects.select_for_update(no_key=True).get_or_create(
        email=email, defaults={"password": make_password(None)}
    )
    if current_session is not None and current_session.user_id == user.id:
        session = current_session
        session.user = user
    else:
        if not user.is_email_confirmed:
            # The email was unconfirmed, so the sessions and password may be another person's.
            user.sessions.all().delete()
            user.set_unusable_password()
        session = Session.objects.create(user=user)

    user.is_email_confirmed = True
    user.save(update_fields=["is_email_confirmed", "password"])
    return session


def _consume_code(code: str) -> str:
    """Mark the link as used and return its address."""
    link = SignInLink.objects.select_for_update().filter(code_digest=compute_digest(code)).first()
    if link is None:
        raise LinkInvalidError
    if link.is_used:
        raise LinkUsedError
    if link.expires_at <= timezone.now():
        raise LinkExpiredError
    link.is_used = True
    link.save(update_fields=["is_used"])
    return link.email
