from celery import shared_task

from photos.models import Photo


@shared_task
def erase_deleted_photos() -> None:
    for photo in Photo.objects.filter(is_deleted=True):
        photo.file.delete(save=False)
        photo.delete()
