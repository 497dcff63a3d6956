from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime


@dataclass(frozen=True)
class VerifiedReceipt:
    transaction_id: str
    expires_at: datetime


# The `RECEIPT_VERIFIER` setting names one. It returns `None` for a receipt that it refuses.
ReceiptVerifier = Callable[[str], VerifiedReceipt | None]


def refuse_receipt(receipt: str) -> VerifiedReceipt | None:
    """Refuse every receipt. This is the default until a store's verifier is configured."""
    return None
