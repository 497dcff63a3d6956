from uuid import UUID

from django.db import transaction

from accounts.locks import lock_user
from accounts.models import User
from core.errors import ApiError
from core.tasks import enqueue_after_commit
from support.models import SupportRequest
from support.tasks import send_support_mails


class PlanRequiredError(ApiError):
    status_code = 403
    default_code = "plan_required"
    default_detail = "Priority support is part of Milktrail Pro."


@transaction.atomic
def submit_support_request(*, user: User, request_id: UUID, message: str) -> None:
    if not lock_user(user).has_pro_features():
        raise PlanRequiredError
    support_request, _ = SupportRequest.objects.get_or_create(
        user=user, client_id=request_id, defaults={"message": message}
    )
    if support_request.message != message:
        # The user edited the text after a lost response, so the new text is mailed too.
        support_request.message = message
        support_request.is_mailed = False
        support_request.save()
    enqueue_after_commit(send_support_mails)
