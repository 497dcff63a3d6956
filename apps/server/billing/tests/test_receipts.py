from datetime import timedelta

import pytest
from django.utils import timezone

from billing.verifiers import VerifiedReceipt
from testing.helpers import get_error


def verify_receipt(client, receipt="fake-pro:1"):
    return client.post("/subscription/verify", {"receipt": receipt})


@pytest.fixture
def set_receipt_expiry(monkeypatch):
    def set_expiry(expires_at):
        monkeypatch.setattr(
            "devserver.receipts.verify_fake_receipt",
            lambda receipt: VerifiedReceipt(transaction_id=receipt, expires_at=expires_at),
        )

    return set_expiry


def test_expiry_comes_from_the_receipt(api_client, user, set_receipt_expiry):
    expires_at = timezone.now() + timedelta(days=90)
    set_receipt_expiry(expires_at)

    verify_receipt(api_client)

    user.refresh_from_db()
    assert user.pro_expires_at == expires_at


def test_older_receipt_does_not_shorten_the_subscription(api_client, set_receipt_expiry):
    expected_expiry = verify_receipt(api_client).json()["proExpiresAt"]
    set_receipt_expiry(timezone.now() + timedelta(days=1))

    assert verify_receipt(api_client, "older").json()["proExpiresAt"] == expected_expiry


def test_expired_receipt_is_refused(api_client, set_receipt_expiry):
    set_receipt_expiry(timezone.now())

    assert get_error(verify_receipt(api_client)) == (400, "receipt_refused")


def test_forged_receipt_is_refused(api_client):
    assert get_error(verify_receipt(api_client, "forged")) == (400, "receipt_refused")


def test_refused_receipt_leaves_the_plan_unchanged(api_client):
    verify_receipt(api_client, "forged")

    assert api_client.get("/account").json()["proExpiresAt"] is None


def test_same_account_can_restore_a_transaction(api_client):
    verify_receipt(api_client)

    assert verify_receipt(api_client).status_code == 200


def test_transaction_belongs_to_one_account(api_client, other_client):
    verify_receipt(other_client)

    assert get_error(verify_receipt(api_client)) == (400, "receipt_refused")


def test_transaction_of_a_deleted_account_can_be_restored(api_client, other_client):
    verify_receipt(other_client)
    other_client.delete("/account")

    assert verify_receipt(api_client).status_code == 200


def test_default_verifier_refuses_the_fake_receipt(api_client, settings):
    settings.RECEIPT_VERIFIER = "billing.verifiers.refuse_receipt"

    assert get_error(verify_receipt(api_client)) == (400, "receipt_refused")
