from django.conf import settings
from django.db import models


class SeedManifest(models.Model):
    """The record versions that the seed last wrote. A record at another version was edited."""

    user = models.OneToOneField(settings.AUTH_USER_MODEL, on_delete=models.CASCADE)
    version_by_record_id = models.JSONField(default=dict)
