import pytest
from django.core.cache import cache
from rest_framework.test import APIClient
from rest_framework.throttling import SimpleRateThrottle

from config.settings.base import REST_FRAMEWORK
from testing.factories import UserFactory, create_client


@pytest.fixture(autouse=True)
def isolate_storage_and_cache(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    cache.clear()


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def api_client(user):
    return create_client(user)


@pytest.fixture
def other_client(db):
    """A client of another user."""
    return create_client()


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def production_throttle_rates(monkeypatch):
    rates = REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"]
    monkeypatch.setattr(SimpleRateThrottle, "THROTTLE_RATES", rates)
