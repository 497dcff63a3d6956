from datetime import datetime

from django.contrib.auth import authenticate
from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction
from django.utils import timezone

from accounts.errors import (
    EmailConfirmedError,
    EmailTakenError,
    InvalidCredentialsError,
    InvalidTokenError,
)
from accounts.locks import lock_user
from accounts.models import DeletionMarker, Session, SignInLink, User, compute_digest
from accounts.tasks import send_link_mail
from core.tasks import enqueue_after_commit
from live.announcements import announce_cursor_after_commit


@transaction.atomic
def sign_up(*, email: str, password: str) -> Session:
    try:
        user = User.objects.create(email=email, password=make_password(password))
    except IntegrityError as error:
        raise EmailTakenError from error
    enqueue_after_commit(send_link_mail, email, "confirmation")
    return Session.objects.create(user=user)


def sign_in_with_password(*, email: str, password: str) -> Session:
    user = authenticate(email=email, password=password)
    if not isinstance(user, User):
        raise InvalidCredentialsError
    with transaction.atomic():
        # A link sign-in can revoke the password while its hash is being checked.
        if lock_user(user).password != user.password:
            raise InvalidCredentialsError
        return Session.objects.create(user=user)


def renew_session(*, session: Session) -> None:
    Session.objects.filter(id=session.id).update(renewed_at=timezone.now())


@transaction.atomic
def update_account(
    *, user: User, email: str | None = None, disclaimer_accepted_at: datetime | None = None
) -> User:
    user = lock_user(user)
    if email is not None:
        _change_email(user, email)
    if disclaimer_accepted_at is not None:
        user.disclaimer_accepted_at = disclaimer_accepted_at
        user.save(update_fields=["disclaimer_accepted_at"])
    return user


def _change_email(user: User, email: str) -> None:
    if user.is_email_confirmed:
        raise EmailConfirmedError
    if email != user.email:
        SignInLink.objects.filter(email=user.email).delete()
    user.email = email
    try:
        user.save(update_fields=["email"])
    except IntegrityError as error:
        raise EmailTakenError from error
    enqueue_after_commit(send_link_mail, email, "confirmation")


@transaction.atomic
def set_password(*, session: Session, password: str) -> None:
    """Replace the password and revoke every other session, which the old one may have opened."""
    password_hash = make_password(password)
    user = lock_user(session.user)
    if not user.sessions.filter(id=session.id).exists():
        raise InvalidTokenError
    user.password = password_hash
    user.save(update_fields=["password"])
    user.sessions.exclude(id=session.id).delete()


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Disable the account and release its email. `erase_deleted_accounts` removes its data."""
    user = lock_user(user)
    DeletionMarker.objects.create(user_id_digest=compute_digest(str(user.id)))
    SignInLink.objects.filter(email=user.email).delete()
    user.sessions.all().delete()
    user.email = f"{user.id}@deleted.invalid"
    user.deleted_at = timezone.now()
    user.set_unusable_password()
    # The new cursor makes connected phones pull and receive `account_deleted`.
    user.sync_cursor += 1
    user.save()
    announce_cursor_after_commit(user_id=user.id, cursor=user.sync_cursor)
