from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from accounts.models import User
from diary.symptom_photos import delete_unlisted_photos
from diary.writes import lock_diary
from photos.models import Photo

# A photo is uploaded before its symptom, and the phone can stay offline between the two.
UNLISTED_PHOTO_RETENTION = timedelta(days=30)
# Photos are scanned for this long after the retention ends, which covers a worker outage.
SCAN_WINDOW = timedelta(days=7)


@shared_task
def delete_abandoned_photos() -> None:
    """Delete the uploads whose symptom never arrived."""
    cutoff = timezone.now() - UNLISTED_PHOTO_RETENTION
    photos = Photo.objects.filter(uploaded_at__range=(cutoff - SCAN_WINDOW, cutoff))
    for user in User.objects.filter(id__in=photos.values("user_id"), deleted_at=None):
        with lock_diary(user):
            photo_ids = photos.filter(user=user).values_list("client_id", flat=True)
            delete_unlisted_photos(user=user, photo_ids=photo_ids)
