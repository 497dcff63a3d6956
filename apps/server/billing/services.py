from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.module_loading import import_string

from accounts.locks import lock_user
from accounts.models import User
from billing.models import Purchase
from billing.verifiers import ReceiptVerifier
from core.errors import ApiError


class ReceiptRefusedError(ApiError):
    default_code = "receipt_refused"
    default_detail = "We couldn’t verify this purchase."


def redeem_receipt(*, user: User, receipt: str) -> User:
    """Extend `pro_expires_at` to the receipt's expiry. An older receipt never shortens it."""
    verify_receipt: ReceiptVerifier = import_string(settings.RECEIPT_VERIFIER)
    verified = verify_receipt(receipt)
    if verified is None:
        raise ReceiptRefusedError
    if verified.expires_at <= timezone.now():
        raise ReceiptRefusedError("This subscription has ended.")

    with transaction.atomic():
        user = lock_user(user)
        # A deleted account releases its purchase at once, so that its owner can restore it.
        Purchase.objects.filter(
            transaction_id=verified.transaction_id, user__deleted_at__isnull=False
        ).delete()
        purchase, _ = Purchase.objects.get_or_create(
            transaction_id=verified.transaction_id, defaults={"user": user}
        )
        if purchase.user_id != user.id:
            raise ReceiptRefusedError("This purchase belongs to another Milktrail account.")
        user.pro_expires_at = max(verified.expires_at, user.pro_expires_at or verified.expires_at)
        user.save(update_fields=["pro_expires_at"])
    return user
