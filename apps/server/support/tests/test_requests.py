from datetime import timedelta
from smtplib import SMTPServerDisconnected

import pytest
from django.core import mail
from django.utils import timezone

from support.tasks import send_support_mails
from testing.factories import UserFactory, create_client, create_id
from testing.helpers import get_error

pytestmark = pytest.mark.django_db(transaction=True)


def send_request(client, message="Help", request_id=None):
    return client.post("/support", {"id": request_id or create_id(), "message": message})


def test_message_is_mailed_as_plain_text(api_client):
    message = '<b>jam</b>, Crème "light"\nBcc: eve@example.com 😢'

    send_request(api_client, message)

    [sent_mail] = mail.outbox
    assert sent_mail.body.startswith(message)
    assert sent_mail.message().get_content_type() == "text/plain"


def test_message_cannot_change_the_recipient_or_reply_address(api_client, user, settings):
    send_request(api_client, "Help\nBcc: eve@example.com")

    [sent_mail] = mail.outbox
    assert (sent_mail.recipients(), sent_mail.reply_to) == ([settings.SUPPORT_EMAIL], [user.email])


def test_retry_is_mailed_once(api_client):
    request_id = create_id()
    send_request(api_client, request_id=request_id)

    send_request(api_client, request_id=request_id)

    assert len(mail.outbox) == 1


def test_retry_with_edited_text_is_mailed_again(api_client):
    request_id = create_id()
    send_request(api_client, "First", request_id)

    send_request(api_client, "Second", request_id)

    assert mail.outbox[-1].body.startswith("Second")


def test_free_plan_is_refused():
    client = create_client(UserFactory(trial_ends_at=timezone.now()))

    assert get_error(send_request(client)) == (403, "plan_required")


def test_pro_plan_is_accepted_after_the_trial():
    now = timezone.now()
    client = create_client(UserFactory(trial_ends_at=now, pro_expires_at=now + timedelta(days=1)))

    assert send_request(client).status_code == 204


def test_periodic_task_mails_requests_after_an_smtp_outage(api_client, monkeypatch):
    def fail_to_send(message):
        raise SMTPServerDisconnected

    with monkeypatch.context() as patch:
        patch.setattr(mail.EmailMessage, "send", fail_to_send)
        send_request(api_client)

    send_support_mails()

    assert len(mail.outbox) == 1
