import os
import subprocess
import sys
from tempfile import TemporaryDirectory
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from devserver.checks.client import create_client, sign_up
from devserver.checks.processes import LOOPBACK_HOST, run_asgi_server
from devserver.databases import use_temporary_database
from devserver.paths import DEV_SERVER_DIRECTORY, SERVER_DIRECTORY

CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
# These revoke the token, so each runs separately with an account of its own.
REVOKING_OPERATIONS = ["auth_logout_create", "account_destroy"]
BABY = {
    "id": "00000000-0000-4000-8000-00000000babe",
    "name": "Nora",
    "birthDate": "2025-01-01",
    "feedingModePeriods": [{"startDate": "2025-01-01", "mode": "both"}],
}


class Command(BaseCommand):
    help = "Run Schemathesis with openapi.yaml against a temporary loopback server."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--max-examples", type=int, default=20, help="Per operation.")
        parser.add_argument("--seed", type=int, default=1)

    def handle(self, *args: Any, **options: Any) -> None:
        common_options = [f"--max-examples={options['max_examples']}", f"--seed={options['seed']}"]
        filters = [
            [f"--exclude-operation-id={name}" for name in REVOKING_OPERATIONS],
            *([f"--include-operation-id={name}"] for name in REVOKING_OPERATIONS),
        ]
        with use_temporary_database() as database_url, TemporaryDirectory() as directory:
            environment = os.environ | {
                "DATABASE_URL": database_url,
                "MEDIA_DIRECTORY": directory,
                "PYTHONPATH": str(DEV_SERVER_DIRECTORY),
                "NO_PROXY": LOOPBACK_HOST,
                "SCHEMATHESIS_HOOKS": "devserver.checks.fuzz_hooks",
                "FUZZ_BABY_ID": str(BABY["id"]),
            }
            with run_asgi_server(environment) as url:
                for index, filter_options in enumerate(filters):
                    token = sign_up(url, f"parent{index}@example.com")
                    with create_client(url, token) as client:
                        client.post("/babies", json=BABY)
                    arguments = build_arguments(url, token) + common_options + filter_options
                    if subprocess.run(arguments, env=environment, cwd=directory).returncode:
                        raise CommandError("Schemathesis found failures.")


def build_arguments(url: str, token: str) -> list[str]:
    return [
        # `poetry -C` gives console scripts a relative shebang, which fails in another directory.
        sys.executable,
        "-m",
        "schemathesis.cli",
        "run",
        str(SERVER_DIRECTORY / "openapi.yaml"),
        f"--url={url}",
        f"--header=Authorization: Bearer {token}",
        f"--checks={','.join(CHECKS)}",
        "--phases=coverage,fuzzing",
        "--suppress-health-check=all",
    ]
