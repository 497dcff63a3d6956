from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tasks import erase_expired_credentials
from testing.factories import build_client, create_client
from testing.helpers import get_error


@pytest.mark.parametrize("token", ["", "abc", "a.b.c", "é"])
def test_malformed_token_is_rejected(db, token):
    assert get_error(build_client(token).get("/account")) == (401, "not_authenticated")


def test_expired_token_is_rejected(api_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=366))

    assert get_error(api_client.get("/account")) == (401, "not_authenticated")


def test_refresh_extends_the_session(api_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=300))
    token = api_client.post("/auth/refresh").json()["token"]
    time_machine.shift(timedelta(days=300))

    erase_expired_credentials()

    assert build_client(token).get("/account").status_code == 200


def test_refresh_keeps_the_previous_token_valid(api_client):
    api_client.post("/auth/refresh")

    assert api_client.get("/account").status_code == 200


def test_logout_revokes_refreshed_tokens_too(api_client):
    token = api_client.post("/auth/refresh").json()["token"]

    api_client.post("/auth/logout")

    assert get_error(build_client(token).get("/account")) == (401, "not_authenticated")


def test_logout_keeps_other_phones_signed_in(api_client, user):
    create_client(user).post("/auth/logout")

    assert api_client.get("/account").status_code == 200
