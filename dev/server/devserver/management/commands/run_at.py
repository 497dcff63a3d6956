import argparse
from datetime import datetime
from typing import Any

import time_machine
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandParser


class Command(BaseCommand):
    help = "Run another command with a clock that starts at start_time and keeps running."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("start_time", type=datetime.fromisoformat)
        parser.add_argument("command", nargs=argparse.REMAINDER)

    def handle(self, *args: Any, **options: Any) -> None:
        with time_machine.travel(options["start_time"]):
            call_command(*options["command"])
