import hashlib
import uuid
from datetime import datetime, timedelta

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.utils import timezone

TRIAL_LENGTH = timedelta(days=14)


def compute_trial_end() -> datetime:
    return timezone.now() + TRIAL_LENGTH


def compute_digest(value: str) -> str:
    """Hash a random value. Its entropy makes a salt and key stretching unnecessary."""
    return hashlib.sha256(value.encode()).hexdigest()


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Always lowercase, which makes the unique index case-insensitive.
    email = models.EmailField(unique=True)
    is_email_confirmed = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    trial_ends_at = models.DateTimeField(default=compute_trial_end)
    pro_expires_at = models.DateTimeField(null=True)
    disclaimer_accepted_at = models.DateTimeField(null=True)
    deleted_at = models.DateTimeField(null=True, db_index=True)
    # The version of the latest diary change. It advances only under this row's lock.
    sync_cursor = models.BigIntegerField(default=0)

    objects = BaseUserManager["User"]()

    USERNAME_FIELD = "email"

    def has_pro_features(self) -> bool:
        now = timezone.now()
        is_pro = self.pro_expires_at is not None and now < self.pro_expires_at
        return is_pro or now < self.trial_ends_at


class Session(models.Model):
    """One signed-in phone. Its tokens carry this id, so deleting the row revokes them."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    renewed_at = models.DateTimeField(default=timezone.now)


class SignInLink(models.Model):
    code_digest = models.CharField(primary_key=True, max_length=64)
    email = models.EmailField(db_index=True)
    expires_at = models.DateTimeField()
    is_used = models.BooleanField(default=False)


class DeletionMarker(models.Model):
    """The digest of a deleted account's random id, which only that account's tokens can match.

    `account_deleted` makes a phone wipe its diary, so a missing user row must not cause it: a
    database restored from a backup can lack users too.
    """

    user_id_digest = models.CharField(primary_key=True, max_length=64)
