import pytest


@pytest.mark.parametrize("path", ["/sync?cursor=0", "/account"])
def test_response_forbids_caching(api_client, path):
    response = api_client.get(path)

    assert response["Cache-Control"] == "no-store"
