import random
from collections import Counter, defaultdict
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from uuid import NAMESPACE_URL, UUID, uuid5

from django.utils import timezone

from diary.record_types import RecordType


class DiaryBuilder:
    """Collects one account's sample records in memory, relative to `now` and to local time.

    Ids and random draws do not depend on `now`, so a later run moves the same records forward.
    """

    def __init__(self, *, email: str, now: datetime, random_seed: int) -> None:
        self.email = email
        self.now = now
        self.random = random.Random(random_seed)
        self.records: dict[RecordType, list[dict[str, Any]]] = defaultdict(list)
        self.photo_style_by_id: dict[UUID, str] = {}
        self._record_counts: Counter[str] = Counter()

    def get_date(self, days_ago: int) -> date:
        return timezone.localdate(self.now) - timedelta(days=days_ago)

    def get_time(self, days_ago: int, hour: float) -> datetime:
        midnight = datetime.combine(self.get_date(days_ago), time())
        return timezone.make_aware(midnight + timedelta(minutes=round(hour * 60))).astimezone(UTC)

    def draw_time(self, days_ago: int, hour: float) -> datetime:
        """Return a time up to 30 minutes after `hour`."""
        return self.get_time(days_ago, hour + self.random.uniform(0, 0.5))

    def add_record(self, record_type: RecordType, **values: Any) -> UUID:
        record_id = self._generate_id(record_type.collection)
        self.records[record_type].append({"id": record_id, **values})
        return record_id

    def add_entry(self, record_type: RecordType, entry_time: datetime, **values: Any) -> UUID:
        """Add a record that is dated at `entry_time`, unless `entry_time` is after `now`."""
        record_id = self._generate_id(record_type.collection)
        if timezone.localdate(entry_time) == self.get_date(0):
            # A run early tomorrow deletes this entry, and a deleted id cannot be used again.
            record_id = uuid5(record_id, self.get_date(0).isoformat())
        if entry_time <= self.now:
            self.records[record_type].append({"id": record_id, **values})
        return record_id

    def add_photo(self, style: str) -> UUID:
        photo_id = self._generate_id("photos")
        self.photo_style_by_id[photo_id] = style
        return photo_id

    def _generate_id(self, collection: str) -> UUID:
        self._record_counts[collection] += 1
        return uuid5(NAMESPACE_URL, f"{self.email}/{collection}/{self._record_counts[collection]}")
