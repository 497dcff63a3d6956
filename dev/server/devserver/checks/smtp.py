import email
import email.policy
import re
from collections.abc import Iterator
from contextlib import contextmanager
from queue import Queue

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from devserver.checks.processes import LOOPBACK_HOST, find_free_port

STARTUP_TIMEOUT_SECONDS = 30
RECEIVE_TIMEOUT_SECONDS = 90


def extract_link_code(mail_text: str) -> str:
    [code] = re.findall(r"/auth/open#code=([\w-]+)", mail_text)
    return str(code)


class Inbox:
    def __init__(self) -> None:
        self.port = find_free_port()
        self._envelopes: Queue[Envelope] = Queue()

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        self._envelopes.put(envelope)
        return "250 OK"

    def receive_link_code(self, recipient: str) -> str:
        """Wait for the next mail to `recipient`, and return the code of its sign-in link."""
        envelope = self._envelopes.get(timeout=RECEIVE_TIMEOUT_SECONDS)
        while envelope.rcpt_tos != [recipient]:
            envelope = self._envelopes.get(timeout=RECEIVE_TIMEOUT_SECONDS)
        content = envelope.original_content or b""
        body = email.message_from_bytes(content, policy=email.policy.default).get_body(["plain"])
        assert body is not None
        return extract_link_code(body.get_content())


@contextmanager
def run_smtp_server() -> Iterator[Inbox]:
    inbox = Inbox()
    controller = Controller(
        inbox, hostname=LOOPBACK_HOST, port=inbox.port, ready_timeout=STARTUP_TIMEOUT_SECONDS
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
