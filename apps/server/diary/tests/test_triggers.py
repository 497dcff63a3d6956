import pytest
from django.db import IntegrityError

from diary.models import Trigger
from diary.text import normalize_text
from testing.factories import DAIRY_ID, build_food, create_id, create_record, post_record, pull_page
from testing.helpers import get_error


def create_trigger(client, name):
    return create_record(client, "triggers", name=name)["id"]


def merge_trigger(client, source_id, target_id):
    assert client.delete(f"/triggers/{source_id}?mergedIntoId={target_id}").status_code == 204


def save_tags(client, trigger_ids, path="meals"):
    record = create_record(client, path, foods=[build_food(triggerIds=trigger_ids)])
    return record["foods"][0]["triggerIds"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  Crème   BRÛLÉE ", "creme brulee"),
        ("\uff2f\uff41\uff54\uff53", "oats"),
        ("\ufeffsweet\u00a0potato", "sweet potato"),
        ("Straße", "straße"),
        ("İncir", "incir"),
        ("a\x85b", "a\x85b"),
    ],
)
def test_text_is_normalized_as_on_the_phone(text, expected):
    assert normalize_text(text) == expected


@pytest.mark.parametrize("name", ["oats", "Oats ", "OATS", "Öats"])
def test_duplicate_name_returns_the_existing_id(api_client, name):
    existing_id = create_trigger(api_client, "Oats")

    response = post_record(api_client, "triggers", name=name)

    assert get_error(response) == (409, "duplicate_trigger_name")
    assert response.json()["existingId"] == existing_id


def test_built_in_name_returns_the_built_in_id(api_client):
    assert post_record(api_client, "triggers", name=" DAIRY").json()["existingId"] == DAIRY_ID


def test_database_rejects_duplicate_name(api_client):
    create_trigger(api_client, "Oats")
    create_trigger(api_client, "Rice")

    with pytest.raises(IntegrityError):
        Trigger.objects.update(normalized_name="oats")


def test_another_user_can_use_the_same_name(api_client, other_client):
    create_trigger(other_client, "Oats")

    assert post_record(api_client, "triggers", name="Oats").status_code == 200


def test_name_of_deleted_trigger_can_be_reused(api_client):
    api_client.delete(f"/triggers/{create_trigger(api_client, 'Oats')}")

    assert post_record(api_client, "triggers", name="Oats").status_code == 200


def test_built_in_trigger_cannot_be_replaced(api_client):
    assert get_error(post_record(api_client, "triggers", id=DAIRY_ID)) == (400, "invalid")


def test_built_in_trigger_cannot_be_deleted(api_client):
    assert get_error(api_client.delete(f"/triggers/{DAIRY_ID}")) == (400, "invalid")


@pytest.mark.parametrize("path", ["meals", "favorites", "solid-feeds"])
def test_merged_tag_is_remapped(api_client, path):
    source_id, target_id = create_trigger(api_client, "Oat"), create_trigger(api_client, "Oats")
    merge_trigger(api_client, source_id, target_id)

    assert save_tags(api_client, [source_id], path) == [target_id]


def test_merge_of_unknown_id_is_pulled_by_other_phones(api_client):
    source_id = create_id()

    merge_trigger(api_client, source_id, DAIRY_ID)

    assert pull_page(api_client)["deletions"] == [
        {"collection": "triggers", "id": source_id, "mergedIntoId": DAIRY_ID}
    ]


def test_remapped_tag_is_not_repeated(api_client):
    source_id = create_trigger(api_client, "Milk")
    merge_trigger(api_client, source_id, DAIRY_ID)

    assert save_tags(api_client, [source_id, DAIRY_ID]) == [DAIRY_ID]


@pytest.mark.parametrize("merges", [[(0, 1), (1, 2)], [(1, 2), (0, 1)]])
def test_merge_chain_resolves_in_either_order(api_client, merges):
    trigger_ids = [create_trigger(api_client, name) for name in ("A", "B", "C")]
    for source_index, target_index in merges:
        merge_trigger(api_client, trigger_ids[source_index], trigger_ids[target_index])

    assert save_tags(api_client, [trigger_ids[0]]) == [trigger_ids[2]]


def test_opposite_merges_keep_one_trigger_and_resend_it(api_client):
    first_id, second_id = create_trigger(api_client, "A"), create_trigger(api_client, "B")
    merge_trigger(api_client, first_id, second_id)
    cursor = pull_page(api_client)["cursor"]

    merge_trigger(api_client, second_id, first_id)

    resent_triggers = pull_page(api_client, cursor)["records"]["triggers"]
    assert [trigger["id"] for trigger in resent_triggers] == [second_id]


def test_deleted_tag_is_dropped(api_client):
    trigger_id = create_trigger(api_client, "Oats")
    api_client.delete(f"/triggers/{trigger_id}")

    assert save_tags(api_client, [trigger_id, DAIRY_ID]) == [DAIRY_ID]


def test_tag_of_another_user_is_dropped(api_client, other_client):
    assert save_tags(api_client, [create_trigger(other_client, "Oats")]) == []


def test_merge_cannot_reach_trigger_of_another_user(api_client, other_client):
    source_id = create_trigger(api_client, "Oats")
    merge_trigger(api_client, source_id, create_trigger(other_client, "Oats"))

    assert save_tags(api_client, [source_id]) == []
