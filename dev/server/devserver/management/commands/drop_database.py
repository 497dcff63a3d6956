import os
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from devserver.databases import drop_database


class Command(BaseCommand):
    help = "Drop the database that DATABASE_URL names."

    def handle(self, *args: Any, **options: Any) -> None:
        if "DATABASE_URL" not in os.environ:
            raise CommandError("Set DATABASE_URL to the database to drop; there is no default.")
        drop_database(os.environ["DATABASE_URL"])
