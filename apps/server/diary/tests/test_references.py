import pytest
from django.db import IntegrityError, connection

from diary.models import NursingFeed
from diary.record_types import BABY_RECORD_TYPES
from testing.factories import create_id, create_photo, create_record, post_record, pull_page
from testing.helpers import get_error

BABY_RECORD_PATHS = [record_type.url_path for record_type in BABY_RECORD_TYPES]
OPTIONAL_REFERENCES = pytest.mark.parametrize(
    ("path", "field_name", "parent_path"),
    [("bottle-feeds", "batchId", "milk-batches"), ("meals", "favoriteId", "favorites")],
)


@pytest.mark.parametrize("path", BABY_RECORD_PATHS)
def test_baby_of_another_user_is_rejected(api_client, other_client, path):
    response = post_record(api_client, path, babyId=create_record(other_client, "babies")["id"])

    assert (response.status_code, list(response.json()["fields"])) == (400, ["babyId"])


@pytest.mark.parametrize("path", BABY_RECORD_PATHS)
def test_deleted_baby_is_rejected(api_client, path):
    baby_id = create_record(api_client, "babies")["id"]
    api_client.delete(f"/babies/{baby_id}")

    assert get_error(post_record(api_client, path, babyId=baby_id)) == (410, "baby_deleted")


def test_database_rejects_unknown_baby(api_client):
    create_record(api_client, "nursing-feeds")
    NursingFeed.objects.update(baby_id=create_id())

    with pytest.raises(IntegrityError):
        connection.check_constraints()


def test_deleting_baby_deletes_only_its_records(api_client):
    baby_id = create_record(api_client, "babies")["id"]
    record_ids = {
        create_record(api_client, path, babyId=baby_id)["id"] for path in BABY_RECORD_PATHS
    }
    twin_symptom = create_record(api_client, "symptoms")

    api_client.delete(f"/babies/{baby_id}")

    page = pull_page(api_client)
    assert {deletion["id"] for deletion in page["deletions"]} == record_ids | {baby_id}
    assert page["records"]["symptoms"] == [twin_symptom]


@OPTIONAL_REFERENCES
def test_live_parent_is_kept(api_client, path, field_name, parent_path):
    parent_id = create_record(api_client, parent_path)["id"]

    assert create_record(api_client, path, **{field_name: parent_id})[field_name] == parent_id


@OPTIONAL_REFERENCES
def test_deleted_parent_becomes_null(api_client, path, field_name, parent_path):
    parent_id = create_record(api_client, parent_path)["id"]
    api_client.delete(f"/{parent_path}/{parent_id}")

    assert create_record(api_client, path, **{field_name: parent_id})[field_name] is None


@OPTIONAL_REFERENCES
def test_parent_of_another_user_becomes_null(
    api_client, other_client, path, field_name, parent_path
):
    parent_id = create_record(other_client, parent_path)["id"]

    assert create_record(api_client, path, **{field_name: parent_id})[field_name] is None


def test_deleting_batch_keeps_its_bottles(api_client):
    batch_id = create_record(api_client, "milk-batches")["id"]
    bottle = create_record(api_client, "bottle-feeds", batchId=batch_id)

    api_client.delete(f"/milk-batches/{batch_id}")

    assert pull_page(api_client)["records"]["bottleFeeds"] == [bottle]


def test_overdrawn_batch_is_accepted(api_client):
    batch_id = create_record(api_client, "milk-batches", volumeMl=100)["id"]
    create_record(api_client, "bottle-feeds", batchId=batch_id, volumeMl=80)

    response = post_record(api_client, "bottle-feeds", batchId=batch_id, volumeMl=80)

    assert response.status_code == 200


def test_photo_of_another_user_is_dropped(api_client, other_client):
    own_id = create_photo(api_client)

    symptom = create_record(api_client, "symptoms", photoIds=[create_photo(other_client), own_id])

    assert symptom["photoIds"] == [own_id]
