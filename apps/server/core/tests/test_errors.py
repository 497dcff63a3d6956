import pytest

from testing.helpers import get_error


@pytest.mark.parametrize(
    "body",
    [
        b"{",
        b"\xff\xfe",
        b"[]",
        b"null",
        b'"text"',
        b'{"name": NaN}',
        b'{"name": ' + b"9" * 5000 + b"}",
        b"[" * 100_000,
        b'{"side": ' + b"[" * 900 + b"]" * 900 + b"}",
    ],
    ids=lambda body: repr(body[:12]),
)
@pytest.mark.parametrize("url", ["/nursing-feeds", "/auth/login"])
def test_malformed_body_is_invalid(api_client, url, body):
    response = api_client.post(url, body, content_type="application/json")

    assert get_error(response) == (400, "invalid")


@pytest.mark.parametrize("charset", ["hex", "zlib", "utf-16"])
def test_declared_charset_is_ignored(api_client, charset):
    content_type = f"application/json; charset={charset}"

    response = api_client.generic("PATCH", "/account", b"{}", content_type=content_type)

    assert response.status_code == 200


def test_oversized_body_is_too_large(api_client):
    assert get_error(api_client.post("/meals", {"name": "x" * 600_000})) == (413, "too_large")


@pytest.mark.parametrize(
    ("method", "url", "expected"),
    [
        ("GET", "/unknown", (404, "not_found")),
        ("DELETE", "/meals/not-a-uuid", (404, "not_found")),
        ("GET", "/meals", (405, "method_not_allowed")),
        ("POST", "/meals", (415, "unsupported_media_type")),
    ],
)
def test_routing_error_has_the_error_shape(api_client, method, url, expected):
    response = api_client.generic(method, url, "text", content_type="text/plain")

    assert get_error(response) == expected
    assert response.json().keys() == {"code", "message", "fields"}
