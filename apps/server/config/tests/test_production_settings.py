import runpy

import pytest
from django.core.exceptions import ImproperlyConfigured

REQUIRED_VARIABLES = {
    "SECRET_KEY": "secret",
    "PUBLIC_URL": "https://api.example.com/",
    "DATABASE_URL": "postgres://postgres@127.0.0.1/milktrail",
    "REDIS_URL": "redis://127.0.0.1",
    "EMAIL_URL": "smtp+tls://user:password@127.0.0.1:587",
    "DEFAULT_FROM_EMAIL": "hello@example.com",
    "SUPPORT_EMAIL": "support@example.com",
    "S3_BUCKET": "photos",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def load_settings():
    return runpy.run_module("config.settings.production")


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_prevents_startup(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings()


def test_allowed_host_defaults_to_the_public_host():
    assert load_settings()["ALLOWED_HOSTS"] == ["api.example.com"]


def test_email_url_configures_smtp_with_tls():
    settings = load_settings()

    assert (settings["EMAIL_PORT"], settings["EMAIL_USE_TLS"]) == (587, True)
