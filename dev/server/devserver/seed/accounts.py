from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from accounts.models import TRIAL_LENGTH, User
from devserver.seed.builder import DiaryBuilder
from devserver.seed.demo_diary import fill_demo_diary
from devserver.seed.plan_diaries import fill_expired_diary, fill_pro_diary
from devserver.seed.storage import store_diary

PASSWORD = "milktrail-demo"
# With this seed, the demo diary's chance correlations give every signal level.
RANDOM_SEED = 19


@dataclass(frozen=True)
class SampleAccount:
    email: str
    fill_diary: Callable[[DiaryBuilder], None]
    trial_time_remaining: timedelta
    pro_time_remaining: timedelta | None = None

    def build_diary(self, now: datetime) -> DiaryBuilder:
        diary = DiaryBuilder(email=self.email, now=now, random_seed=RANDOM_SEED)
        self.fill_diary(diary)
        return diary


SAMPLE_ACCOUNTS = [
    SampleAccount("demo@example.com", fill_demo_diary, timedelta(days=10, hours=20)),
    SampleAccount("expired@example.com", fill_expired_diary, timedelta(days=-7)),
    SampleAccount("pro@example.com", fill_pro_diary, timedelta(days=-14), timedelta(days=25)),
]


@transaction.atomic
def seed_accounts() -> None:
    """Create the sample accounts, or move their plan dates and sample records up to now."""
    now = timezone.now()
    for account in SAMPLE_ACCOUNTS:
        created_at = now + account.trial_time_remaining - TRIAL_LENGTH
        values = {
            "created_at": created_at,
            "disclaimer_accepted_at": created_at,
            "trial_ends_at": now + account.trial_time_remaining,
            "pro_expires_at": now + account.pro_time_remaining
            if account.pro_time_remaining
            else None,
            "is_email_confirmed": True,
            "password": make_password(PASSWORD),
        }
        user, _ = User.objects.update_or_create(email=account.email, defaults=values)
        store_diary(user, account.build_diary(now))
