from django.conf import settings
from django.db import models
from django.utils import timezone


class SupportRequest(models.Model):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+")
    # The id that the phone chose, which makes a retry idempotent.
    client_id = models.UUIDField()
    message = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)
    is_mailed = models.BooleanField(default=False)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["user", "client_id"], name="support_unique_client_id"),
        )
