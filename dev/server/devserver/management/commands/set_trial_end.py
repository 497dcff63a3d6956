from datetime import datetime
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from accounts.models import User


class Command(BaseCommand):
    help = "Set the time at which an account's trial ends."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("trial_ends_at", type=datetime.fromisoformat)

    def handle(self, *args: Any, **options: Any) -> None:
        user = User.objects.get(email=options["email"])
        user.trial_ends_at = options["trial_ends_at"]
        user.save(update_fields=["trial_ends_at"])
