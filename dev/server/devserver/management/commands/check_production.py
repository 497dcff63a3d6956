import json
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from websockets.sync.client import ClientConnection, connect

from devserver.checks.client import REQUEST_TIMEOUT_SECONDS, build_meal, create_client, sign_up
from devserver.checks.deployment import Deployment, run_deployment
from devserver.checks.processes import run_process, run_redis_server
from devserver.paths import SERVER_DIRECTORY


class Command(BaseCommand):
    help = "Check the production settings with Redis, two ASGI processes and a Celery worker."

    def handle(self, *args: Any, **options: Any) -> None:
        with run_deployment() as deployment:
            check_deploy_settings(deployment)
            self.stdout.write("ok: check --deploy is clean")
            token = sign_up(deployment.server_urls[0], "parent@example.com")
            check_live_update(deployment, token)
            self.stdout.write("ok: a save through one process reaches a socket on the other")
            check_link_mail(deployment)
            self.stdout.write("ok: the worker mails a link that signs in")
            check_save_without_redis(deployment, token)
            self.stdout.write("ok: a save succeeds with Redis down")
            with run_redis_server(deployment.redis_port):
                check_live_update(deployment, token)
            self.stdout.write("ok: live updates resume when Redis is back")


def check_deploy_settings(deployment: Deployment) -> None:
    arguments = [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"]
    subprocess.run(arguments, env=deployment.environment, cwd=SERVER_DIRECTORY, check=True)


def check_live_update(deployment: Deployment, token: str) -> None:
    first_url, second_url = deployment.server_urls
    with create_client(first_url, token) as client, open_socket(second_url, token) as websocket:
        expected_cursor = receive_cursor(websocket) + 1
        client.post("/meals", json=build_meal())
        if (cursor := receive_cursor(websocket)) != expected_cursor:
            raise CommandError(f"Expected cursor {expected_cursor}, received {cursor}.")


def check_link_mail(deployment: Deployment) -> None:
    email = "link@example.com"
    arguments = [sys.executable, "-m", "celery", "--app=config", "worker", "--concurrency=1"]
    with (
        run_process(arguments, deployment.environment),
        create_client(deployment.server_urls[0]) as client,
    ):
        client.post("/auth/link", json={"email": email})
        client.post("/auth/verify", json={"code": deployment.inbox.receive_link_code(email)})


def check_save_without_redis(deployment: Deployment, token: str) -> None:
    deployment.redis_process.terminate()
    deployment.redis_process.wait()
    meal = build_meal()
    first_url, second_url = deployment.server_urls
    with create_client(first_url, token) as writer, create_client(second_url, token) as reader:
        writer.post("/meals", json=meal)
        stored_meals = reader.get("/sync").json()["records"]["meals"]
    if meal["id"] not in [stored_meal["id"] for stored_meal in stored_meals]:
        raise CommandError(f"Meal {meal['id']} was not stored.")


@contextmanager
def open_socket(base_url: str, token: str) -> Iterator[ClientConnection]:
    with connect(f"{base_url.replace('http', 'ws', 1)}/live", proxy=None) as websocket:
        websocket.send(json.dumps({"token": token}))
        yield websocket


def receive_cursor(websocket: ClientConnection) -> int:
    return int(json.loads(websocket.recv(REQUEST_TIMEOUT_SECONDS))["cursor"])
