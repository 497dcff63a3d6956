from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from diary import sync
from testing.factories import create_client, create_record, post_record, pull_page
from testing.helpers import get_error


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr(sync, "PAGE_VERSION_COUNT", 3)


class Replica:
    """A phone's copy of the meals."""

    def __init__(self, client):
        self.client = client
        self.cursor = 0
        self.meal_by_id = {}

    def pull_changes(self):
        has_more = True
        while has_more:
            page = pull_page(self.client, self.cursor)
            self.meal_by_id |= {meal["id"]: meal for meal in page["records"]["meals"]}
            for deletion in page["deletions"]:
                self.meal_by_id.pop(deletion["id"], None)
            self.cursor, has_more = page["cursor"], page["hasMore"]


def run_in_own_connection(function, *args):
    try:
        return function(*args)
    finally:
        connection.close()


def test_pull_returns_only_changes_after_cursor(api_client):
    create_record(api_client, "meals")
    cursor = pull_page(api_client)["cursor"]
    later_meal = create_record(api_client, "meals")

    assert pull_page(api_client, cursor)["records"]["meals"] == [later_meal]


@pytest.mark.usefixtures("small_pages")
def test_full_page_sets_has_more(api_client):
    meals = [create_record(api_client, "meals") for _ in range(4)]

    page = pull_page(api_client)

    assert (page["records"]["meals"], page["hasMore"]) == (meals[:3], True)


def test_cursor_ahead_of_the_server_restarts_from_zero(api_client):
    meal = create_record(api_client, "meals")

    page = pull_page(api_client, 10**30)

    assert (page["records"]["meals"], page["cursor"]) == ([meal], 1)


@pytest.mark.parametrize("cursor", ["-1", "abc", "1.5", "\x00"])
def test_malformed_cursor_is_rejected(api_client, cursor):
    assert get_error(api_client.get("/sync", {"cursor": cursor})) == (400, "invalid")


@pytest.mark.parametrize("record_count", [1, 20])
def test_page_query_count_is_constant(api_client, django_assert_num_queries, record_count):
    for _ in range(record_count):
        create_record(api_client, "solid-feeds")

    with django_assert_num_queries(14):
        pull_page(api_client)


def test_row_edited_during_the_last_page_is_not_skipped(api_client):
    meal = create_record(api_client, "meals")
    pending_edits = [meal | {"name": "Edited"}]

    def edit_before_meals_are_read(execute, sql, *args):
        if 'FROM "diary_meal"' in sql and pending_edits:
            api_client.post("/meals", pending_edits.pop())
        return execute(sql, *args)

    replica = Replica(api_client)
    with connection.execute_wrapper(edit_before_meals_are_read):
        replica.pull_changes()

    assert replica.meal_by_id[meal["id"]]["name"] == "Edited"


@pytest.mark.django_db(transaction=True)
@pytest.mark.usefixtures("small_pages")
def test_concurrent_writes_during_paged_pulls_skip_no_row(user, api_client):
    def write_meals():
        client = create_client(user)
        meals = [create_record(client, "meals") for _ in range(15)]
        for meal in meals[:3]:
            client.delete(f"/meals/{meal['id']}")
        edited_meals = [
            client.post("/meals", meal | {"name": "Edited"}).json() for meal in meals[3:8]
        ]
        return edited_meals + meals[8:]

    replica = Replica(api_client)
    with ThreadPoolExecutor() as executor:
        writers = [executor.submit(run_in_own_connection, write_meals) for _ in range(4)]
        while not all(writer.done() for writer in writers):
            replica.pull_changes()
    replica.pull_changes()

    assert replica.meal_by_id == {
        meal["id"]: meal for writer in writers for meal in writer.result()
    }


@pytest.mark.django_db(transaction=True)
def test_concurrent_triggers_with_one_name_create_one(user):
    def post_trigger():
        return post_record(create_client(user), "triggers").status_code

    with ThreadPoolExecutor() as executor:
        writers = [executor.submit(run_in_own_connection, post_trigger) for _ in range(4)]

    assert sorted(writer.result() for writer in writers) == [200, 409, 409, 409]
