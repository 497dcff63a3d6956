from django.db import OperationalError, connection

from testing.helpers import get_error


def test_health_needs_no_token(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_health_fails_when_the_database_is_unreachable(anonymous_client):
    def fail_to_execute(*args):
        raise OperationalError

    with connection.execute_wrapper(fail_to_execute):
        assert get_error(anonymous_client.get("/health")) == (503, "unavailable")
