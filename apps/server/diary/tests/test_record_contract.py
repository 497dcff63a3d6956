"""The behavior that every record type shares."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from diary.record_types import RECORD_TYPES
from testing.factories import build_payload, create_id, create_record, post_record, pull_page
from testing.helpers import get_error

COLLECTION_BY_PATH = {
    record_type.url_path: record_type.collection.value for record_type in RECORD_TYPES
}
EDIT_BY_PATH = {
    "babies": {"name": "Nora"},
    "triggers": {"isArchived": True},
    "favorites": {"foods": []},
    "meals": {"name": "=1+1"},
    "milk-batches": {"discardedAt": "2025-03-05T10:00:00.250Z"},
    "nursing-feeds": {"side": "both"},
    "bottle-feeds": {"volumeMl": 40},
    "solid-feeds": {"amount": "2 tsp"},
    "symptoms": {"durationMin": 30},
    "other-factors": {"endDate": "2025-03-01"},
    "badges": {"code": "meals_50"},
}
MALFORMED_VALUES = ["a\x00b", "\ud800", "x" * 2001, 10**30, -1, [None], {"key": "value"}]

pytestmark = pytest.mark.parametrize("path", COLLECTION_BY_PATH)


def pull_records(client, path):
    return pull_page(client)["records"][COLLECTION_BY_PATH[path]]


def test_post_returns_the_record(api_client, path):
    payload = build_payload(api_client, path)

    response = api_client.post(f"/{path}", payload)

    assert (response.status_code, response.json()) == (200, payload)


def test_put_of_unknown_id_creates(api_client, path):
    payload = build_payload(api_client, path)

    api_client.put(f"/{path}/{payload['id']}", payload)

    assert pull_records(api_client, path) == [payload]


def test_post_of_known_id_replaces(api_client, path):
    edited_record = create_record(api_client, path) | EDIT_BY_PATH[path]

    api_client.post(f"/{path}", edited_record)

    assert pull_records(api_client, path) == [edited_record]


def test_put_rejects_id_that_differs_from_path(api_client, path):
    response = api_client.put(f"/{path}/{create_id()}", build_payload(api_client, path))

    assert list(response.json()["fields"]) == ["id"]


def test_delete_leaves_only_a_tombstone(api_client, path):
    record_id = create_record(api_client, path)["id"]

    api_client.delete(f"/{path}/{record_id}")

    assert pull_records(api_client, path) == []
    assert pull_page(api_client)["deletions"] == [
        {"collection": COLLECTION_BY_PATH[path], "id": record_id, "mergedIntoId": None}
    ]


def test_repeated_delete_of_unknown_id_succeeds(api_client, path):
    url = f"/{path}/{create_id()}"

    assert [api_client.delete(url).status_code for _ in range(2)] == [204, 204]


def test_deletion_wins_over_later_edit(api_client, path):
    record = create_record(api_client, path)
    api_client.delete(f"/{path}/{record['id']}")

    response = api_client.put(f"/{path}/{record['id']}", record)

    assert get_error(response) == (410, "record_deleted")


def test_write_requires_token(api_client, anonymous_client, path):
    response = anonymous_client.post(f"/{path}", build_payload(api_client, path))

    assert get_error(response) == (401, "not_authenticated")


def test_another_user_cannot_read(api_client, other_client, path):
    create_record(api_client, path)

    assert pull_records(other_client, path) == []


def test_another_user_cannot_replace(api_client, other_client, path):
    record = create_record(api_client, path)

    create_record(other_client, path, id=record["id"], **EDIT_BY_PATH[path])

    assert pull_records(api_client, path) == [record]


def test_another_user_cannot_delete(api_client, other_client, path):
    record = create_record(api_client, path)

    other_client.delete(f"/{path}/{record['id']}")

    assert pull_records(api_client, path) == [record]


def test_tombstone_of_another_user_does_not_reject_a_save(api_client, other_client, path):
    record = create_record(api_client, path)
    other_client.delete(f"/{path}/{record['id']}")

    assert api_client.post(f"/{path}", record).status_code == 200


def test_free_plan_can_write(api_client, user, path):
    user.trial_ends_at = user.created_at
    user.save()

    assert post_record(api_client, path).status_code == 200


def test_empty_body_names_every_field(api_client, path):
    response = api_client.post(f"/{path}", {})

    assert response.json()["fields"].keys() == build_payload(api_client, path).keys()


def test_malformed_value_in_any_field_is_never_a_server_error(api_client, path):
    payload = build_payload(api_client, path)

    status_codes = {
        api_client.post(f"/{path}", payload | {field_name: value}).status_code
        for field_name in payload
        for value in MALFORMED_VALUES
    }

    assert status_codes <= {200, 400}


def test_write_takes_at_most_nine_queries(api_client, path):
    payload = build_payload(api_client, path)

    with CaptureQueriesContext(connection) as queries:
        api_client.post(f"/{path}", payload)

    assert len(queries) <= 9
