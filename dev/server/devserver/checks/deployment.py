"""Runs the production settings on loopback, with services of their own."""

import os
import secrets
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from devserver.checks.processes import (
    LOOPBACK_HOST,
    find_free_port,
    run_asgi_server,
    run_redis_server,
)
from devserver.checks.smtp import Inbox, run_smtp_server
from devserver.databases import use_temporary_database


@dataclass(frozen=True)
class Deployment:
    environment: dict[str, str]
    server_urls: tuple[str, str]
    inbox: Inbox
    redis_port: int
    redis_process: subprocess.Popen[bytes]


@contextmanager
def run_deployment(*, secret_key: str | None = None) -> Iterator[Deployment]:
    """Start two ASGI processes with a temporary database, Redis and an SMTP server."""
    redis_port = find_free_port()
    with (
        use_temporary_database() as database_url,
        run_redis_server(redis_port) as redis_process,
        run_smtp_server() as inbox,
    ):
        environment = os.environ | {
            "DJANGO_SETTINGS_MODULE": "config.settings.production",
            "SECRET_KEY": secret_key or secrets.token_urlsafe(50),
            "PUBLIC_URL": f"https://{LOOPBACK_HOST}",
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis_port}",
            "EMAIL_URL": f"smtp://{LOOPBACK_HOST}:{inbox.port}",
            "DEFAULT_FROM_EMAIL": "hello@example.com",
            "SUPPORT_EMAIL": "support@example.com",
            # Nothing that runs against this deployment uploads a photo.
            "S3_BUCKET": "unused",
        }
        with run_asgi_server(environment) as first_url, run_asgi_server(environment) as second_url:
            yield Deployment(environment, (first_url, second_url), inbox, redis_port, redis_process)
