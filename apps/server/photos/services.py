from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from django.db.models import QuerySet

from accounts.locks import lock_user
from accounts.models import User
from core.limits import PHOTO_MAX_BYTES
from core.tasks import enqueue_after_commit
from photos.images import PhotoTooLargeError, convert_to_sanitized_jpeg
from photos.models import Photo
from photos.tasks import erase_deleted_photos


def get_photos(user: User) -> QuerySet[Photo]:
    return Photo.objects.filter(user=user, is_deleted=False)


def save_photo(*, user: User, photo_id: UUID, file: UploadedFile) -> None:
    """Store the photo, unless an earlier attempt with the same `photo_id` already did."""
    if (file.size or 0) > PHOTO_MAX_BYTES:
        raise PhotoTooLargeError
    content = ContentFile(convert_to_sanitized_jpeg(file), name="photo.jpg")
    with transaction.atomic():
        lock_user(user)
        if not get_photos(user).filter(client_id=photo_id).exists():
            Photo.objects.create(user=user, client_id=photo_id, file=content)


def delete_photos(*, user: User, photo_ids: set[UUID]) -> None:
    if get_photos(user).filter(client_id__in=photo_ids).update(is_deleted=True):
        enqueue_after_commit(erase_deleted_photos)
