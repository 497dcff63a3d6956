from datetime import timedelta

import pytest
from django.utils import timezone
from kombu.exceptions import OperationalError

from diary.tasks import delete_abandoned_photos
from photos.tasks import erase_deleted_photos
from testing.factories import build_image, create_photo, create_record, post_photo
from testing.helpers import list_stored_files

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def symptom(api_client):
    return create_record(api_client, "symptoms", photoIds=[create_photo(api_client)])


@pytest.fixture
def broker_outage(monkeypatch):
    def fail_to_enqueue():
        raise OperationalError

    monkeypatch.setattr(erase_deleted_photos, "delay", fail_to_enqueue)


def test_removing_a_photo_from_its_symptom_erases_it(api_client, symptom):
    api_client.post("/symptoms", symptom | {"photoIds": []})

    assert list_stored_files() == []


def test_deleting_a_symptom_erases_its_photos(api_client, symptom):
    api_client.delete(f"/symptoms/{symptom['id']}")

    assert list_stored_files() == []


def test_deleting_a_baby_erases_its_photos(api_client, symptom):
    api_client.delete(f"/babies/{symptom['babyId']}")

    assert list_stored_files() == []


def test_photo_that_another_symptom_lists_is_kept(api_client, symptom):
    create_record(api_client, "symptoms", photoIds=symptom["photoIds"])

    api_client.delete(f"/symptoms/{symptom['id']}")

    assert len(list_stored_files()) == 1


def test_erased_photo_can_be_uploaded_again(api_client, symptom):
    [photo_id] = symptom["photoIds"]
    api_client.delete(f"/symptoms/{symptom['id']}")

    post_photo(api_client, build_image(), photo_id)

    assert api_client.get(f"/photos/{photo_id}").status_code == 200


@pytest.mark.usefixtures("broker_outage")
def test_deletion_succeeds_during_a_broker_outage(api_client, symptom):
    assert api_client.delete(f"/symptoms/{symptom['id']}").status_code == 204


@pytest.mark.usefixtures("broker_outage")
def test_periodic_task_erases_photos_deleted_during_a_broker_outage(api_client, symptom):
    api_client.delete(f"/symptoms/{symptom['id']}")

    erase_deleted_photos()

    assert list_stored_files() == []


@pytest.mark.usefixtures("symptom")
@pytest.mark.parametrize(("age_days", "expected_file_count"), [(29, 2), (31, 1)])
def test_unlisted_upload_is_kept_for_30_days(
    api_client, time_machine, age_days, expected_file_count
):
    create_photo(api_client)
    time_machine.move_to(timezone.now() + timedelta(days=age_days))

    delete_abandoned_photos()

    assert len(list_stored_files()) == expected_file_count
