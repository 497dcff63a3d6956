import re
from datetime import timedelta

from django.utils import timezone

from billing.verifiers import VerifiedReceipt

FAKE_RECEIPT_PATTERN = re.compile(r"fake-pro:(.{1,200})")
FAKE_SUBSCRIPTION_LENGTH = timedelta(days=30)


def verify_fake_receipt(receipt: str) -> VerifiedReceipt | None:
    match = FAKE_RECEIPT_PATTERN.fullmatch(receipt)
    if match is None:
        return None
    return VerifiedReceipt(
        transaction_id=match[1], expires_at=timezone.now() + FAKE_SUBSCRIPTION_LENGTH
    )
