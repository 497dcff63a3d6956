from typing import Any

from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand

from devserver.databases import create_database_if_missing
from devserver.seed.accounts import seed_accounts


class Command(BaseCommand):
    help = "Create the database that DATABASE_URL names if it is missing, migrate it and seed it."

    def handle(self, *args: Any, **options: Any) -> None:
        create_database_if_missing(settings.DATABASE_URL)
        call_command("migrate", verbosity=0)
        seed_accounts()
