from django.conf import settings
from django.db import models


class Purchase(models.Model):
    """Binds a store transaction to the account that redeemed it, until that account is deleted."""

    transaction_id = models.TextField(primary_key=True)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+")
