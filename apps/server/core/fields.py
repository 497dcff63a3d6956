from datetime import UTC, date, datetime, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from core.limits import FUTURE_TOLERANCE_MINUTES

FUTURE_TIME_CODE = "future_time"
FUTURE_TOLERANCE = timedelta(minutes=FUTURE_TOLERANCE_MINUTES)
MAX_UTC_OFFSET = timedelta(hours=14)
MIN_YEAR = 1900
MAX_YEAR = 2999


def validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(f"The year must be from {MIN_YEAR} to {MAX_YEAR}.")


def validate_past_time(value: datetime) -> None:
    if value > timezone.now() + FUTURE_TOLERANCE:
        raise serializers.ValidationError("This time is in the future.", code=FUTURE_TIME_CODE)


def validate_past_date(value: date) -> None:
    """Accept a date that has begun in any time zone, since the phone's zone is unknown."""
    if value > (timezone.now() + MAX_UTC_OFFSET + FUTURE_TOLERANCE).date():
        raise serializers.ValidationError("This date is in the future.", code=FUTURE_TIME_CODE)


class TimestampField(serializers.DateTimeField):
    """Requires a UTC offset, and writes the format of JavaScript's `Date.toISOString`."""

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            raise serializers.ValidationError("The time needs a UTC offset, such as Z or -05:00.")
        validate_year(value)
        return value.astimezone(UTC)

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class CalendarDateField(serializers.DateField):
    def to_internal_value(self, value: Any) -> date:
        parsed_date = super().to_internal_value(value)
        validate_year(parsed_date)
        return parsed_date
