from datetime import timedelta
from typing import Literal
from uuid import UUID

from celery import shared_task
from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.links import LINK_LIFETIME_MINUTES, create_link_url
from accounts.models import Session, SignInLink, User
from accounts.tokens import TOKEN_LIFETIME
from photos.storage import erase_user_files

# An old link is kept this long so that it reports `link_expired` instead of `link_invalid`.
EXPIRED_LINK_RETENTION = timedelta(days=7)

LINK_MAIL_TEXTS = {
    "sign_in": {"subject": "Your Milktrail sign-in link", "action": "Sign in to Milktrail"},
    "confirmation": {"subject": "Confirm your email for Milktrail", "action": "Confirm your email"},
}


# `smtplib.SMTPException` is a subclass of `OSError`.
@shared_task(autoretry_for=(OSError,), retry_backoff=5, max_retries=5)
def send_link_mail(email: str, purpose: Literal["sign_in", "confirmation"]) -> None:
    """Create the code here, so that it never passes through the broker."""
    texts = LINK_MAIL_TEXTS[purpose]
    context = {
        **texts,
        "url": create_link_url(email=email),
        "lifetime_minutes": LINK_LIFETIME_MINUTES,
    }
    send_mail(
        subject=texts["subject"],
        message=render_to_string("accounts/link_mail.txt", context),
        html_message=render_to_string("accounts/link_mail.html", context),
        from_email=None,
        recipient_list=[email],
    )


@shared_task
def erase_deleted_accounts() -> None:
    """Enqueue one task per account, so that a failing one does not block the others."""
    for user_id in User.objects.exclude(deleted_at=None).values_list("id", flat=True):
        erase_deleted_account.delay(user_id)


@shared_task
def erase_deleted_account(user_id: UUID) -> None:
    # Files are erased first: if storage fails, the row remains and the next run retries.
    erase_user_files(user_id=user_id)
    User.objects.filter(id=user_id).delete()


@shared_task
def erase_expired_credentials() -> None:
    now = timezone.now()
    SignInLink.objects.filter(expires_at__lt=now - EXPIRED_LINK_RETENTION).delete()
    Session.objects.filter(renewed_at__lt=now - TOKEN_LIFETIME).delete()
