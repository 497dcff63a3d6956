from django.conf import settings
from django.db import models
from django.utils import timezone

from photos.storage import generate_file_name


class Photo(models.Model):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+")
    # The id that the phone chose, and that symptoms list.
    client_id = models.UUIDField()
    file = models.FileField(upload_to=generate_file_name)
    uploaded_at = models.DateTimeField(default=timezone.now, db_index=True)
    # A deleted photo keeps its row until `erase_deleted_photos` has removed the file.
    is_deleted = models.BooleanField(default=False, db_index=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["user", "client_id"],
                condition=models.Q(is_deleted=False),
                name="photo_unique_client_id",
            ),
        )
