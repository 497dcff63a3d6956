"""Checks a record's references against its own user's diary."""

from typing import Any
from uuid import UUID

from accounts.models import User
from diary.errors import BabyDeletedError, UnknownBabyError
from diary.models import Tombstone
from diary.record_types import BABIES, FAVORITES, MILK_BATCHES, RecordType
from diary.triggers import resolve_food_tags
from photos.services import get_photos

# Another phone may have deleted these parents, so a dangling id is stored as null.
OPTIONAL_PARENT_TYPE_BY_FIELD = {"batch_id": MILK_BATCHES, "favorite_id": FAVORITES}


def is_deleted(*, user: User, record_type: RecordType, record_id: UUID) -> bool:
    return Tombstone.objects.filter(
        user=user, collection=record_type.collection, id=record_id
    ).exists()


def resolve_references(*, user: User, values: dict[str, Any]) -> dict[str, Any]:
    """Return `values` without dangling references. Raise when `baby_id` is dangling."""
    resolved_values = dict(values)
    if "baby_id" in values:
        _check_baby_exists(user, values["baby_id"])
    for field_name, parent_type in OPTIONAL_PARENT_TYPE_BY_FIELD.items():
        parent_id = values.get(field_name)
        if parent_id and not parent_type.get_records(user).filter(id=parent_id).exists():
            resolved_values[field_name] = None
    if "foods" in values:
        resolved_values["foods"] = resolve_food_tags(user=user, foods=values["foods"])
    if "photo_ids" in values:
        resolved_values["photo_ids"] = _select_stored_photo_ids(user, values["photo_ids"])
    return resolved_values


def _select_stored_photo_ids(user: User, photo_ids: list[UUID]) -> list[UUID]:
    photos = get_photos(user).filter(client_id__in=photo_ids)
    stored_ids = set(photos.values_list("client_id", flat=True))
    return [photo_id for photo_id in dict.fromkeys(photo_ids) if photo_id in stored_ids]


def _check_baby_exists(user: User, baby_id: UUID) -> None:
    if BABIES.get_records(user).filter(id=baby_id).exists():
        return
    if is_deleted(user=user, record_type=BABIES, record_id=baby_id):
        raise BabyDeletedError
    raise UnknownBabyError
