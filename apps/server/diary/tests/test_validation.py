from datetime import timedelta

import pytest
from django.utils import timezone

from core import limits
from testing.factories import build_food, create_id, create_record, post_record
from testing.helpers import get_error

ENTRY_TIME_FIELDS = [
    ("meals", "eatenAt"),
    ("milk-batches", "expressedAt"),
    ("nursing-feeds", "startedAt"),
    ("bottle-feeds", "fedAt"),
    ("solid-feeds", "fedAt"),
    ("symptoms", "startedAt"),
]


def format_time_ahead(**offset):
    return (timezone.now() + timedelta(**offset)).isoformat()


@pytest.mark.parametrize(("path", "field_name"), ENTRY_TIME_FIELDS)
def test_time_six_minutes_ahead_is_future_time(api_client, path, field_name):
    response = post_record(api_client, path, **{field_name: format_time_ahead(minutes=6)})

    assert get_error(response) == (400, "future_time")
    assert list(response.json()["fields"]) == [field_name]


def test_time_four_minutes_ahead_is_accepted(api_client):
    assert post_record(api_client, "meals", eatenAt=format_time_ahead(minutes=4)).status_code == 200


def test_future_time_with_another_error_is_invalid(api_client):
    response = post_record(api_client, "symptoms", startedAt=format_time_ahead(hours=2), severity=9)

    assert get_error(response) == (400, "invalid")


def test_local_date_ahead_of_utc_is_accepted(api_client, time_machine):
    time_machine.move_to(timezone.now().replace(hour=12))
    date_in_auckland = (timezone.now() + timedelta(hours=13)).date()

    response = post_record(api_client, "other-factors", startDate=date_in_auckland.isoformat())

    assert response.status_code == 200


def test_time_with_offset_is_returned_in_utc(api_client):
    meal = create_record(api_client, "meals", eatenAt="2025-11-02T01:06:00-06:00")

    assert meal["eatenAt"] == "2025-11-02T07:06:00.000Z"


@pytest.mark.parametrize(
    ("path", "overrides", "expected_field"),
    [
        ("meals", {"eatenAt": "2025-03-04T08:30:00"}, "eatenAt"),
        ("meals", {"eatenAt": "2025-03-04"}, "eatenAt"),
        ("meals", {"eatenAt": "0001-01-01T00:00:00+14:00"}, "eatenAt"),
        ("meals", {"eatenAt": "9999-12-31T23:59:59-12:00"}, "eatenAt"),
        ("meals", {"eatenAt": "+275760-09-13T00:00:00.000Z"}, "eatenAt"),
        ("meals", {"eatenAt": "2025-03-04T08:30:00+99:00"}, "eatenAt"),
        ("meals", {"name": "a\x00b"}, "name"),
        ("meals", {"foods": [build_food(), build_food(name="\ud83d")]}, "foods.1.name"),
        ("meals", {"foods": [build_food(triggerIds=["dairy"])]}, "foods.0.triggerIds.0"),
        ("meals", {"foods": [build_food()] * (limits.FOODS_MAX_COUNT + 1)}, "foods"),
        ("meals", {"foods": ["toast"]}, "foods.0"),
        ("symptoms", {"severity": 0}, "severity"),
        ("symptoms", {"severity": 6}, "severity"),
        ("symptoms", {"severity": 2.5}, "severity"),
        ("symptoms", {"photoIds": [create_id() for _ in range(5)]}, "photoIds"),
        ("nursing-feeds", {"side": "\ud800"}, "side"),
        ("babies", {"name": "  "}, "name"),
        ("babies", {"birthDate": "2025-02-30"}, "birthDate"),
        ("babies", {"birthDate": "2024-12-31"}, "feedingModePeriods"),
        ("babies", {"feedingModePeriods": []}, "feedingModePeriods"),
        ("triggers", {"name": "\u0301"}, "name"),
        ("other-factors", {"endDate": "2025-02-28"}, "endDate"),
        ("other-factors", {"endDate": "9999-01-01"}, "endDate"),
    ],
)
def test_invalid_value_names_its_field(api_client, path, overrides, expected_field):
    response = post_record(api_client, path, **overrides)

    assert get_error(response) == (400, "invalid")
    assert list(response.json()["fields"]) == [expected_field]


def test_largest_valid_meal_fits_the_body_limit(api_client):
    food = build_food(
        name="😀" * limits.FOOD_NAME_MAX_LENGTH,
        brand="😀" * limits.BRAND_MAX_LENGTH,
        triggerIds=[create_id() for _ in range(limits.FOOD_TRIGGERS_MAX_COUNT)],
    )

    response = post_record(api_client, "meals", foods=[food] * limits.FOODS_MAX_COUNT)

    assert response.status_code == 200
