import logging

from celery import shared_task
from django.conf import settings
from django.core.mail import EmailMessage
from django.db import transaction

from support.models import SupportRequest

logger = logging.getLogger(__name__)


@shared_task
def send_support_mails() -> None:
    """Mail every stored request that is still unsent. The hourly run retries the failures."""
    unsent_requests = SupportRequest.objects.filter(is_mailed=False, user__deleted_at=None)
    for request_id in unsent_requests.values_list("id", flat=True):
        # The row lock keeps two workers from mailing the same request.
        locked_requests = unsent_requests.select_for_update(skip_locked=True, of=["self"])
        try:
            with transaction.atomic():
                if support_request := locked_requests.filter(id=request_id).first():
                    _send_mail(support_request)
        except OSError:
            logger.exception("Could not mail support request %d.", request_id)


def _send_mail(support_request: SupportRequest) -> None:
    user = support_request.user
    EmailMessage(
        subject=f"Milktrail priority support #{support_request.id}",
        body=f"{support_request.message}\n\n-- \nAccount: {user.email} ({user.id})",
        to=[settings.SUPPORT_EMAIL],
        reply_to=[user.email],
    ).send()
    support_request.is_mailed = True
    support_request.save(update_fields=["is_mailed"])
