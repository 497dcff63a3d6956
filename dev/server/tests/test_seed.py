from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from accounts.models import User
from devserver.seed.accounts import PASSWORD, SAMPLE_ACCOUNTS, seed_accounts
from testing.factories import create_client, create_record, pull_page

EVENING = datetime(2027, 1, 12, 22, tzinfo=UTC)


def pull_meals(client):
    return pull_page(client)["records"]["meals"]


@pytest.fixture
def demo_client(db, settings, tmp_path, time_machine):
    settings.MEDIA_ROOT = tmp_path
    time_machine.move_to(EVENING, tick=False)
    seed_accounts()
    return create_client(User.objects.get(email="demo@example.com"))


@pytest.mark.parametrize("account", SAMPLE_ACCOUNTS, ids=lambda account: account.email)
def test_every_sample_record_passes_validation(account, time_machine):
    time_machine.move_to(EVENING.replace(hour=5), tick=False)

    with timezone.override("America/Chicago"):
        diary = account.build_diary(timezone.now())

    for record_type, rows in diary.records.items():
        payloads = record_type.serializer_class(rows, many=True).data
        assert record_type.serializer_class(data=payloads, many=True).is_valid(raise_exception=True)


def test_demo_account_signs_in_with_the_documented_password(demo_client):
    response = demo_client.post("/auth/login", {"email": "demo@example.com", "password": PASSWORD})

    assert response.status_code == 200


def test_repeated_run_changes_no_record(demo_client):
    expected_records = pull_page(demo_client)["records"]
    cursor = pull_page(demo_client)["cursor"]

    seed_accounts()

    assert pull_page(demo_client, cursor)["records"] == expected_records


def test_later_run_moves_the_diary_up_to_now(demo_client, time_machine):
    time_machine.move_to(EVENING + timedelta(days=5, hours=-12))

    seed_accounts()

    meal_times = sorted(meal["eatenAt"] for meal in pull_meals(demo_client))
    assert (meal_times[0][:10], meal_times[-1][:13]) == ("2026-11-19", "2027-01-17T07")


def test_later_run_keeps_an_edited_record(demo_client, time_machine):
    [meal, *_] = pull_meals(demo_client)
    edited_meal = demo_client.post("/meals", meal | {"name": "Edited"}).json()
    time_machine.shift(timedelta(days=1))

    seed_accounts()

    assert edited_meal in pull_meals(demo_client)


def test_later_run_keeps_an_added_record(demo_client, time_machine):
    added_meal = create_record(demo_client, "meals")
    time_machine.shift(timedelta(days=1))

    seed_accounts()

    assert added_meal in pull_meals(demo_client)


def test_later_run_does_not_restore_a_deleted_record(demo_client, time_machine):
    [deleted_meal, *_] = pull_meals(demo_client)
    demo_client.delete(f"/meals/{deleted_meal['id']}")
    time_machine.shift(timedelta(days=1))

    seed_accounts()

    assert deleted_meal["id"] not in [meal["id"] for meal in pull_meals(demo_client)]
