import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping
from contextlib import contextmanager

from django.core.management.base import CommandError

from devserver.paths import SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 90
SHUTDOWN_TIMEOUT_SECONDS = 10
POLL_INTERVAL_SECONDS = 0.1


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def wait_for_port(port: int, process: subprocess.Popen[bytes]) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex((LOOPBACK_HOST, port)) == 0:
                return
        time.sleep(POLL_INTERVAL_SECONDS)
    raise CommandError(f"{process.args!r} did not listen on port {port}.")


@contextmanager
def run_process(
    arguments: list[str], environment: Mapping[str, str] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run a process until the block ends. Its stdout is discarded, and its stderr is shown."""
    process = subprocess.Popen(
        arguments, env=environment, cwd=SERVER_DIRECTORY, stdout=subprocess.DEVNULL
    )
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


@contextmanager
def run_asgi_server(environment: Mapping[str, str]) -> Iterator[str]:
    """Yield the base URL of one uvicorn process."""
    port = find_free_port()
    arguments = [sys.executable, "-m", "uvicorn", "config.asgi:application", "--lifespan=off"]
    arguments += [f"--host={LOOPBACK_HOST}", f"--port={port}", "--log-level=warning"]
    with run_process(arguments, environment) as process:
        wait_for_port(port, process)
        yield f"http://{LOOPBACK_HOST}:{port}"


@contextmanager
def run_redis_server(port: int) -> Iterator[subprocess.Popen[bytes]]:
    arguments = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""]
    with run_process(arguments) as process:
        wait_for_port(port, process)
        yield process
