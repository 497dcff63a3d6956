"""Writes a built diary to the database, keeping whatever a developer added, edited or deleted."""

from typing import Any

from django.core.files.base import ContentFile

from accounts.models import User
from devserver.models import SeedManifest
from devserver.seed.builder import DiaryBuilder
from devserver.seed.drawings import draw_photo
from diary.models import Tombstone
from diary.record_types import RECORD_TYPES, RecordType
from diary.writes import allocate_version, delete_record, lock_diary, upsert_records
from photos.models import Photo
from photos.services import get_photos


def store_diary(user: User, diary: DiaryBuilder) -> None:
    manifest, _ = SeedManifest.objects.get_or_create(user=user)
    old_versions = manifest.version_by_record_id
    manifest.version_by_record_id = {}
    for record_type in RECORD_TYPES:
        manifest.version_by_record_id |= _store_records(
            user, record_type, diary.records[record_type], old_versions
        )
    manifest.save()

    for photo_id, style in diary.photo_style_by_id.items():
        if not get_photos(user).filter(client_id=photo_id).exists():
            file = ContentFile(draw_photo(style), name="photo.jpg")
            Photo.objects.create(user=user, client_id=photo_id, file=file)


def _store_records(
    user: User, record_type: RecordType, rows: list[dict[str, Any]], old_versions: dict[str, int]
) -> dict[str, int]:
    """Return the version of each record that was written."""
    stored_versions = dict(record_type.get_records(user).values_list("id", "version"))
    unedited_ids = {
        record_id
        for record_id, version in stored_versions.items()
        if old_versions.get(str(record_id)) == version
    }
    for record_id in unedited_ids - {row["id"] for row in rows}:
        delete_record(user=user, record_type=record_type, record_id=record_id)

    deleted_ids = set(Tombstone.objects.filter(user=user).values_list("id", flat=True))
    skipped_ids = deleted_ids | (stored_versions.keys() - unedited_ids)
    with lock_diary(user) as owner:
        records = [
            record_type.model(user=owner, version=allocate_version(owner), **row)
            for row in rows
            if row["id"] not in skipped_ids and row.get("baby_id") not in deleted_ids
        ]
        upsert_records(record_type, records)
    return {str(record.id): record.version for record in records}
