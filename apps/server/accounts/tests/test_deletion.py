import pytest
from django.apps import apps
from django.core.files.storage import FileSystemStorage

from accounts.errors import AccountDeletedError
from accounts.links import create_link_url
from accounts.locks import lock_user
from accounts.models import DeletionMarker, User, compute_digest
from accounts.tasks import erase_deleted_accounts
from diary.record_types import RECORD_TYPES
from testing.factories import PASSWORD, create_client, create_id, create_photo, create_record
from testing.helpers import get_error, list_stored_files

PRODUCT_APP_LABELS = ("accounts", "billing", "diary", "photos", "support")


def fill_account(client):
    for record_type in RECORD_TYPES:
        create_record(client, record_type.url_path)
    create_photo(client)
    client.delete(f"/meals/{create_id()}")
    client.post("/subscription/verify", {"receipt": f"fake-pro:{create_id()}"})
    client.post("/support", {"id": create_id(), "message": "Help"})
    create_link_url(email=client.get("/account").json()["email"])


def dump_tables():
    return {
        model: list(model.objects.values())
        for label in PRODUCT_APP_LABELS
        for model in apps.get_app_config(label).get_models()
        if model is not DeletionMarker
    }


def test_fixture_fills_every_table(api_client):
    fill_account(api_client)

    assert all(dump_tables().values())


def test_erasure_leaves_no_row_and_no_file(api_client, settings):
    fill_account(api_client)
    api_client.delete("/account")

    erase_deleted_accounts()

    assert not any(dump_tables().values())
    assert list((settings.MEDIA_ROOT / "photos").iterdir()) == []


def test_deletion_marker_holds_only_a_digest(api_client, user):
    api_client.delete("/account")

    assert list(DeletionMarker.objects.values_list()) == [(compute_digest(str(user.id)),)]


def test_erasure_keeps_other_accounts(other_client):
    fill_account(other_client)
    expected_tables, expected_files = dump_tables(), list_stored_files()
    client = create_client()
    fill_account(client)
    client.delete("/account")

    erase_deleted_accounts()

    assert (dump_tables(), list_stored_files()) == (expected_tables, expected_files)


def test_erasure_resumes_after_storage_failure(api_client, monkeypatch):
    def fail_to_delete(storage, name):
        raise OSError("Storage is unreachable.")

    create_photo(api_client)
    api_client.delete("/account")
    with monkeypatch.context() as patch:
        patch.setattr(FileSystemStorage, "delete", fail_to_delete)
        erase_deleted_accounts()

    erase_deleted_accounts()

    assert list_stored_files() == []


def test_storage_failure_blocks_only_its_own_account(api_client, other_client, user, monkeypatch):
    def fail_for_one_user(*, user_id):
        if user_id == user.id:
            raise OSError("Storage is unreachable.")

    monkeypatch.setattr("accounts.tasks.erase_user_files", fail_for_one_user)
    api_client.delete("/account")
    other_client.delete("/account")

    erase_deleted_accounts()

    assert list(User.objects.all()) == [user]


def test_other_sessions_get_account_deleted_before_erasure(api_client, user):
    create_client(user).delete("/account")

    assert get_error(api_client.get("/sync")) == (401, "account_deleted")


def test_other_sessions_get_account_deleted_after_erasure(api_client, user):
    create_client(user).delete("/account")

    erase_deleted_accounts()

    assert get_error(api_client.get("/sync")) == (401, "account_deleted")


def test_user_missing_from_a_restored_backup_is_not_reported_as_deleted(api_client, user):
    user.delete()

    assert get_error(api_client.get("/sync")) == (401, "not_authenticated")


def test_write_authenticated_before_the_deletion_is_refused(api_client, user):
    api_client.delete("/account")

    with pytest.raises(AccountDeletedError):
        lock_user(user)


def test_email_can_sign_up_again_before_erasure(api_client, anonymous_client, user):
    api_client.delete("/account")

    response = anonymous_client.post("/auth/signup", {"email": user.email, "password": PASSWORD})

    assert response.json()["account"]["id"] != str(user.id)
