"""The write path of every record type."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q

from accounts.locks import lock_user
from accounts.models import User
from diary import triggers
from diary.errors import RecordDeletedError
from diary.models import Record, Symptom, Tombstone
from diary.record_types import BABIES, BABY_RECORD_TYPES, SYMPTOMS, TRIGGERS, RecordType
from diary.references import is_deleted, resolve_references
from diary.symptom_photos import collect_photo_ids, delete_unlisted_photos
from live.announcements import announce_cursor_after_commit


@contextmanager
def lock_diary(user: User) -> Iterator[User]:
    """Open a transaction under the user's row lock, then store and announce the new cursor.

    The lock makes versions commit in ascending order, which `GET /sync` relies on.
    """
    with transaction.atomic():
        locked_user = lock_user(user)
        initial_cursor = locked_user.sync_cursor
        yield locked_user
        if locked_user.sync_cursor != initial_cursor:
            locked_user.save(update_fields=["sync_cursor"])
            announce_cursor_after_commit(user_id=user.id, cursor=locked_user.sync_cursor)


def allocate_version(locked_user: User) -> int:
    locked_user.sync_cursor += 1
    return locked_user.sync_cursor


def upsert_records(record_type: RecordType, records: list[Record]) -> None:
    key_names = ["user", "id"]
    fields = record_type.model._meta.concrete_fields
    record_type.model._default_manager.bulk_create(
        records,
        update_conflicts=True,
        unique_fields=key_names,
        update_fields=[field.name for field in fields if field.name not in key_names],
    )


def save_record(*, user: User, record_type: RecordType, values: dict[str, Any]) -> Record:
    """Insert or replace the record with the id `values["id"]`. The last write wins."""
    record_id = values["id"]
    with lock_diary(user) as owner:
        if is_deleted(user=owner, record_type=record_type, record_id=record_id):
            raise RecordDeletedError
        values = resolve_references(user=owner, values=values)
        if record_type is TRIGGERS:
            triggers.check_trigger_is_custom(record_id)
            triggers.check_name_is_unique(
                user=owner, trigger_id=record_id, normalized_name=values["normalized_name"]
            )

        old_photo_ids = _get_photo_ids(owner, record_type, record_id)
        record = record_type.model(user=owner, version=allocate_version(owner), **values)
        upsert_records(record_type, [record])
        removed_photo_ids = old_photo_ids.difference(values.get("photo_ids", []))
        delete_unlisted_photos(user=owner, photo_ids=removed_photo_ids)
    return record


def delete_record(
    *, user: User, record_type: RecordType, record_id: UUID, merged_into_id: UUID | None = None
) -> None:
    """Replace the record with a tombstone. An unknown id gets one too, to reject a delayed save."""
    with lock_diary(user) as owner:
        if is_deleted(user=owner, record_type=record_type, record_id=record_id):
            return
        if record_type is TRIGGERS:
            _delete_trigger(owner, record_id, merged_into_id)
            return

        old_photo_ids = _get_photo_ids(owner, record_type, record_id)
        if record_type is BABIES:
            _delete_records_of_baby(owner, record_id)
        _replace_with_tombstones(owner, record_type, [record_id])
        delete_unlisted_photos(user=owner, photo_ids=old_photo_ids)


def _get_photo_ids(owner: User, record_type: RecordType, record_id: UUID) -> set[UUID]:
    if record_type is not SYMPTOMS:
        return set()
    return collect_photo_ids(Symptom.objects.filter(user=owner, id=record_id))


def _delete_records_of_baby(owner: User, baby_id: UUID) -> None:
    old_photo_ids = collect_photo_ids(Symptom.objects.filter(user=owner, baby_id=baby_id))
    for record_type in BABY_RECORD_TYPES:
        records = record_type.get_records(owner).filter(Q(baby_id=baby_id))
        _replace_with_tombstones(owner, record_type, list(records.values_list("id", flat=True)))
    delete_unlisted_photos(user=owner, photo_ids=old_photo_ids)


def _delete_trigger(owner: User, trigger_id: UUID, target_id: UUID | None) -> None:
    triggers.check_trigger_is_custom(trigger_id)
    if target_id is not None:
        merge_targets = triggers.get_merge_targets(user=owner, trigger_ids={target_id})
        target_id = merge_targets.get(target_id, target_id)

    if target_id == trigger_id:
        # Two phones merged a pair in opposite directions. Deleting both would lose every tag, so
        # this one stays, and its new version sends it back to the phone that removed it.
        TRIGGERS.get_records(owner).filter(id=trigger_id).update(version=allocate_version(owner))
        return
    triggers.redirect_merges(user=owner, old_target_id=trigger_id, new_target_id=target_id)
    _replace_with_tombstones(owner, TRIGGERS, [trigger_id], merged_into_id=target_id)


def _replace_with_tombstones(
    owner: User, record_type: RecordType, record_ids: list[UUID], merged_into_id: UUID | None = None
) -> None:
    record_type.get_records(owner).filter(id__in=record_ids).delete()
    Tombstone.objects.bulk_create(
        Tombstone(
            user=owner,
            collection=record_type.collection,
            id=record_id,
            version=allocate_version(owner),
            merged_into_id=merged_into_id,
        )
        for record_id in record_ids
    )
