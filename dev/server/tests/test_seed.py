from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from accounts.models import User
from devserver.seed.accounts import PASSWORD, SAMPLE_ACCOUNTS, seed_accounts
from testing.factories import create_client, create_record, pull_page

EVENING = datetime(2027, 1, 12, 22, tzinfo=UTC)


@pytest.fixture
def demo_client(db, settings, tmp_path, time_machine):
    settings.MEDIA_ROOT = tmp_path
    time_machine.move_to(EVENING, tick=False)
    seed_accounts()
    return create_client(User.objects.get(email="demo@example.com"))


@pytest.mark.parametrize("account", SAMPLE_ACCOUNTS, ids=lambda account: account.email)
def test_api_would_accept_every_record(account, time_machine):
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

    meal_times = sorted(meal["eatenAt"] for meal in pull_page(demo_client)["records"]["meals"])
    assert (meal_times[0][:10], meal_times[-1][:13]) == ("2026-11-19", "2027-01-17T07")


def test_later_run_keeps_added_edited_and_deleted_records(demo_client, time_machine):
    first_meal, second_meal, *_ = pull_page(demo_client)["records"]["meals"]
    edited_meal = demo_client.post("/meals", first_meal | {"name": "Edited"}).json()
    added_meal = create_record(demo_client, "meals")
    demo_client.delete(f"/meals/{second_meal['id']}")
    time_machine.shift(timedelta(days=1))

    seed_accounts()

    meal_by_id = {meal["id"]: meal for meal in pull_page(demo_client)["records"]["meals"]}
    actual_meals = [meal_by_id.get(meal["id"]) for meal in (edited_meal, added_meal, second_meal)]
    assert actual_meals == [edited_meal, added_meal, None]
