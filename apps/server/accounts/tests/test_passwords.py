from datetime import datetime, timedelta

import pytest

from testing.factories import PASSWORD, UserFactory, build_client, create_client
from testing.helpers import get_error


def sign_up(client, email="ana@example.com", password=PASSWORD):
    return client.post("/auth/signup", {"email": email, "password": password})


def sign_in(client, email, password=PASSWORD, **extra):
    return client.post("/auth/login", {"email": email, "password": password}, **extra)


def test_sign_up_starts_a_14_day_trial(anonymous_client):
    account = sign_up(anonymous_client).json()["account"]

    trial_ends_at = datetime.fromisoformat(account["trialEndsAt"])
    created_at = datetime.fromisoformat(account["createdAt"])
    assert round((trial_ends_at - created_at) / timedelta(hours=1)) == 14 * 24


def test_sign_up_token_authenticates(anonymous_client):
    session = sign_up(anonymous_client).json()

    assert build_client(session["token"]).get("/account").json() == session["account"]


def test_sign_up_rejects_variant_of_taken_email(anonymous_client):
    UserFactory(email="ana@example.com")

    assert get_error(sign_up(anonymous_client, " Ana@Example.com ")) == (400, "email_taken")


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"email": "ana"}, "email"),
        ({"email": "ana@example.com\nBcc: eve@example.com"}, "email"),
        ({"password": "short"}, "password"),
        ({"password": "password\ud800"}, "password"),
    ],
)
def test_sign_up_names_the_invalid_field(anonymous_client, overrides, expected_field):
    assert list(sign_up(anonymous_client, **overrides).json()["fields"]) == [expected_field]


def test_sign_in_ignores_case_and_outer_spaces_of_email(anonymous_client):
    user = UserFactory(email="ana@example.com")

    assert sign_in(anonymous_client, " Ana@Example.com ").json()["account"]["id"] == str(user.id)


def test_wrong_password_and_unknown_email_get_the_same_response(anonymous_client, user):
    response = sign_in(anonymous_client, user.email, "wrong")

    assert get_error(response) == (400, "invalid_credentials")
    assert sign_in(anonymous_client, "nobody@example.com").json() == response.json()


def test_sign_in_ignores_a_stale_token(user):
    assert sign_in(build_client("stale"), user.email).status_code == 200


def test_new_password_signs_in(api_client, anonymous_client, user):
    api_client.put("/account/password", {"password": "new password"})

    assert sign_in(anonymous_client, user.email, "new password").status_code == 200


def test_new_password_revokes_the_old_one(api_client, anonymous_client, user):
    api_client.put("/account/password", {"password": "new password"})

    assert sign_in(anonymous_client, user.email).status_code == 400


def test_new_password_revokes_other_sessions(api_client, user):
    other_session_client = create_client(user)

    api_client.put("/account/password", {"password": "new password"})

    assert get_error(other_session_client.get("/account")) == (401, "not_authenticated")


def test_new_password_keeps_the_current_session(api_client):
    api_client.put("/account/password", {"password": "new password"})

    assert api_client.get("/account").status_code == 200


@pytest.mark.usefixtures("production_throttle_rates")
def test_sign_in_is_throttled_per_email_across_ip_addresses(anonymous_client, user):
    for index in range(20):
        sign_in(anonymous_client, user.email, "wrong", REMOTE_ADDR=f"192.0.2.{index}")

    assert get_error(sign_in(anonymous_client, user.email.upper())) == (429, "throttled")


@pytest.mark.usefixtures("production_throttle_rates")
def test_sign_up_throttle_ignores_forged_forwarded_header(anonymous_client):
    for index in range(20):
        anonymous_client.post("/auth/signup", {}, headers={"X-Forwarded-For": f"192.0.2.{index}"})

    assert get_error(sign_up(anonymous_client)) == (429, "throttled")
