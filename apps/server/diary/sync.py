from typing import Any

from accounts.models import User
from diary.models import Tombstone
from diary.record_types import RECORD_TYPES

# Each version belongs to at most one row, so this also limits the rows of a page.
PAGE_VERSION_COUNT = 2000


def get_sync_page(*, user: User, cursor: int) -> dict[str, Any]:
    """Return the rows whose versions follow `cursor`, with one indexed range query per table.

    Every version up to `user.sync_cursor` was committed before that value was read. A row that
    changes meanwhile moves to a later version, where a later page finds it.
    """
    if cursor > user.sync_cursor:
        # The database was restored from a backup, so the phone's `cursor` is invalid.
        cursor = 0
    end_cursor = min(cursor + PAGE_VERSION_COUNT, user.sync_cursor)
    version_range = {"version__gt": cursor, "version__lte": end_cursor}

    records = {
        record_type.collection.value: list(
            record_type.get_records(user).filter(**version_range).order_by("version").values()
        )
        for record_type in RECORD_TYPES
    }
    deletions = list(
        Tombstone.objects.filter(user=user, **version_range).order_by("version").values()
    )
    return {
        "cursor": end_cursor,
        # Checked last, so that it covers the rows that moved while the tables were read.
        "has_more": User.objects.filter(id=user.id, sync_cursor__gt=end_cursor).exists(),
        "records": records,
        "deletions": deletions,
    }
