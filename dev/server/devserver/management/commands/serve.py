from typing import Any

import uvicorn
from django.core.management.base import BaseCommand, CommandParser

from devserver.paths import DEV_SERVER_DIRECTORY, SERVER_DIRECTORY


class Command(BaseCommand):
    help = "Serve HTTP and WebSocket requests with uvicorn."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--host", default="127.0.0.1")
        parser.add_argument("--port", type=int, default=8000)
        parser.add_argument("--reload", action="store_true", help="Restart when the code changes.")

    def handle(self, *args: Any, **options: Any) -> None:
        source_directories = [str(SERVER_DIRECTORY), str(DEV_SERVER_DIRECTORY)]
        uvicorn.run(
            "config.asgi:application",
            host=options["host"],
            port=options["port"],
            reload=options["reload"],
            reload_dirs=source_directories if options["reload"] else None,
            lifespan="off",
            log_level="warning",
        )
