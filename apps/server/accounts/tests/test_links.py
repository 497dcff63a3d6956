from datetime import timedelta

import pytest
from django.core import mail
from django.utils import timezone

from accounts.links import create_link_url
from accounts.models import SignInLink
from devserver.checks.smtp import extract_link_code, run_smtp_server
from testing.factories import PASSWORD, UserFactory, build_client, create_client
from testing.helpers import get_error


def create_code(email):
    return extract_link_code(create_link_url(email=email))


def verify_code(client, code):
    return client.post("/auth/verify", {"code": code})


def test_link_received_over_smtp_signs_in(anonymous_client, user, settings):
    with run_smtp_server() as inbox:
        settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
        settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", inbox.port
        anonymous_client.post("/auth/link", {"email": user.email})
        code = inbox.receive_link_code(user.email)

    token = verify_code(anonymous_client, code).json()["token"]

    assert build_client(token).get("/account").json()["id"] == str(user.id)


def test_link_for_unknown_email_creates_a_confirmed_account(anonymous_client):
    anonymous_client.post("/auth/link", {"email": "New@Example.com"})

    response = verify_code(anonymous_client, extract_link_code(mail.outbox[0].body))

    expected = {"email": "new@example.com", "isEmailConfirmed": True, "hasPassword": False}
    assert response.json()["account"].items() >= expected.items()


def test_code_is_stored_hashed(user):
    code = create_code(user.email)

    assert code not in str(SignInLink.objects.values().get())


def test_link_works_once(anonymous_client, user):
    code = create_code(user.email)
    verify_code(anonymous_client, code)

    assert get_error(verify_code(anonymous_client, code)) == (400, "link_used")


def test_link_expires_after_15_minutes(anonymous_client, user, time_machine):
    code = create_code(user.email)
    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert get_error(verify_code(anonymous_client, code)) == (400, "link_expired")


def test_unknown_code_is_invalid(anonymous_client):
    assert get_error(verify_code(anonymous_client, "unknown")) == (400, "link_invalid")


def test_first_link_sign_in_revokes_the_earlier_password(anonymous_client, user):
    response = verify_code(anonymous_client, create_code(user.email))

    assert response.json()["account"]["hasPassword"] is False


def test_first_link_sign_in_revokes_earlier_tokens(anonymous_client, api_client, user):
    verify_code(anonymous_client, create_code(user.email))

    assert get_error(api_client.get("/account")) == (401, "not_authenticated")


def test_link_sign_in_to_confirmed_account_revokes_nothing(anonymous_client):
    user = UserFactory(is_email_confirmed=True)
    other_session_client = create_client(user)

    verify_code(anonymous_client, create_code(user.email))

    assert other_session_client.get("/account").json()["hasPassword"] is True


def test_link_opened_while_signed_in_only_confirms(api_client, user):
    verify_code(api_client, create_code(user.email))

    account = api_client.get("/account").json()
    assert (account["isEmailConfirmed"], account["hasPassword"]) == (True, True)


def test_token_of_another_user_does_not_prevent_revocation(api_client, other_client, user):
    verify_code(other_client, create_code(user.email))

    assert api_client.get("/account").status_code == 401


def test_stale_token_does_not_prevent_link_sign_in(user):
    assert verify_code(build_client("stale"), create_code(user.email)).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_sign_up_mails_a_link(anonymous_client):
    anonymous_client.post("/auth/signup", {"email": "ana@example.com", "password": PASSWORD})

    assert [message.to for message in mail.outbox] == [["ana@example.com"]]


@pytest.mark.django_db(transaction=True)
def test_corrected_email_gets_a_link_that_confirms_it(api_client):
    api_client.patch("/account", {"email": "Fixed@Example.com"})

    account = verify_code(api_client, extract_link_code(mail.outbox[0].body)).json()["account"]

    assert (account["email"], account["isEmailConfirmed"]) == ("fixed@example.com", True)


def test_email_correction_invalidates_links_to_the_old_address(api_client, anonymous_client, user):
    code = create_code(user.email)

    api_client.patch("/account", {"email": "fixed@example.com"})

    assert get_error(verify_code(anonymous_client, code)) == (400, "link_invalid")


def test_email_correction_rejects_taken_address(api_client):
    response = api_client.patch("/account", {"email": UserFactory().email})

    assert get_error(response) == (400, "email_taken")


def test_confirmed_email_cannot_be_changed(db):
    client = create_client(UserFactory(is_email_confirmed=True))

    assert get_error(client.patch("/account", {"email": "new@example.com"})) == (400, "invalid")


@pytest.mark.usefixtures("production_throttle_rates")
@pytest.mark.parametrize(("method", "url"), [("post", "/auth/link"), ("patch", "/account")])
def test_requests_that_send_mail_are_throttled(api_client, method, url):
    responses = [getattr(api_client, method)(url, {"email": "ana@example.com"}) for _ in range(7)]

    assert get_error(responses[-1]) == (429, "throttled")


def test_link_page_points_to_the_app(anonymous_client):
    assert "milktrail://auth/verify" in anonymous_client.get("/auth/open").text
