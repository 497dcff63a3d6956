import json
import socket
from threading import Thread

import httpx
import pytest
import uvicorn
from channels.layers import InMemoryChannelLayer
from redis import RedisError
from websockets import ConnectionClosed, InvalidStatus
from websockets.sync.client import connect

from live import consumers
from testing.factories import UserFactory, build_payload, create_record, create_token, post_record

RECEIVE_TIMEOUT_SECONDS = 20

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(scope="module")
def address():
    config = uvicorn.Config("config.asgi:application", lifespan="off", log_config=None)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        yield f"127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture
def websocket(address):
    with connect(f"ws://{address}/live", proxy=None) as connection:
        yield connection


def receive_message(websocket):
    return json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as error_info:
        receive_message(websocket)
    return error_info.value.rcvd.code


def authenticate_socket(websocket, user):
    websocket.send(json.dumps({"token": create_token(user)}))
    return receive_message(websocket)


def send_request(address, user, method, path, payload=None):
    headers = {"Authorization": f"Bearer {create_token(user)}"}
    url = f"http://{address}{path}"
    httpx.request(method, url, json=payload, headers=headers, trust_env=False).raise_for_status()


def save_meal(address, user):
    send_request(address, user, "POST", "/meals", build_payload(None, "meals"))


def test_accepted_socket_receives_the_current_cursor(websocket, api_client, user):
    create_record(api_client, "meals")

    assert authenticate_socket(websocket, user) == {"cursor": 1}


def test_socket_receives_only_its_own_users_commits(websocket, address, user):
    authenticate_socket(websocket, user)

    save_meal(address, UserFactory(sync_cursor=50))
    save_meal(address, user)

    assert receive_message(websocket) == {"cursor": 1}


@pytest.mark.parametrize(
    "message",
    ['{"token": "forged"}', '{"token": "\\ud800"}', "[]", "null", "{", "[" * 5000, b"\x00"],
    ids=["forged", "surrogate", "array", "null", "malformed", "deep", "binary"],
)
def test_invalid_first_message_closes_the_socket(websocket, message):
    websocket.send(message)

    assert receive_close_code(websocket) == 4401


def test_socket_without_a_token_is_closed_after_the_timeout(address, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with connect(f"ws://{address}/live", proxy=None) as websocket:
        assert receive_close_code(websocket) == 4401


def test_account_deletion_announces_a_cursor_and_closes(websocket, address, user):
    authenticate_socket(websocket, user)

    send_request(address, user, "DELETE", "/account")

    assert receive_message(websocket) == {"cursor": 1}
    assert receive_close_code(websocket) == 4401


def test_unknown_path_is_refused(address):
    with pytest.raises(InvalidStatus, match="403"), connect(f"ws://{address}/other", proxy=None):
        pass


def test_save_succeeds_when_the_announcement_fails(api_client, monkeypatch):
    async def fail_to_send(*args):
        raise RedisError

    monkeypatch.setattr(InMemoryChannelLayer, "group_send", fail_to_send)

    assert post_record(api_client, "meals").status_code == 200
