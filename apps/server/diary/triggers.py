"""Trigger names, merges and tags."""

from typing import Any
from uuid import UUID

from accounts.models import User
from diary.choices import Collection
from diary.errors import BuiltInTriggerError, DuplicateTriggerNameError
from diary.models import Tombstone, Trigger

# Keyed by normalized name. The app has the same ids in apps/mobile/domain/triggers.ts.
BUILT_IN_TRIGGER_ID_BY_NAME = {
    "dairy": UUID("00000000-0000-4000-8000-000000000001"),
    "soy": UUID("00000000-0000-4000-8000-000000000002"),
    "egg": UUID("00000000-0000-4000-8000-000000000003"),
    "gluten": UUID("00000000-0000-4000-8000-000000000004"),
    "tree nuts": UUID("00000000-0000-4000-8000-000000000005"),
    "peanuts": UUID("00000000-0000-4000-8000-000000000006"),
    "corn": UUID("00000000-0000-4000-8000-000000000007"),
    "sesame": UUID("00000000-0000-4000-8000-000000000008"),
    "fish": UUID("00000000-0000-4000-8000-000000000009"),
    "shellfish": UUID("00000000-0000-4000-8000-000000000010"),
}
BUILT_IN_TRIGGER_IDS = frozenset(BUILT_IN_TRIGGER_ID_BY_NAME.values())


def check_trigger_is_custom(trigger_id: UUID) -> None:
    if trigger_id in BUILT_IN_TRIGGER_IDS:
        raise BuiltInTriggerError


def check_name_is_unique(*, user: User, trigger_id: UUID, normalized_name: str) -> None:
    existing_id = BUILT_IN_TRIGGER_ID_BY_NAME.get(normalized_name) or (
        Trigger.objects.filter(user=user, normalized_name=normalized_name)
        .values_list("id", flat=True)
        .first()
    )
    if existing_id not in (None, trigger_id):
        raise DuplicateTriggerNameError(existing_id)


def get_merge_targets(*, user: User, trigger_ids: set[UUID]) -> dict[UUID, UUID | None]:
    """Map each deleted trigger among `trigger_ids` to its merge target, or to `None`."""
    tombstones = Tombstone.objects.filter(
        user=user, collection=Collection.TRIGGERS, id__in=trigger_ids
    )
    return dict(tombstones.values_list("id", "merged_into_id"))


def redirect_merges(*, user: User, old_target_id: UUID, new_target_id: UUID | None) -> None:
    """Keep merge chains one step long, so that resolving tags takes a constant query count."""
    Tombstone.objects.filter(
        user=user, collection=Collection.TRIGGERS, merged_into_id=old_target_id
    ).update(merged_into_id=new_target_id)


def resolve_food_tags(*, user: User, foods: list[dict[str, Any]]) -> list[dict[str, Any]]:
    """Return `foods` with merged tags remapped, and unknown, deleted and repeated ones dropped."""
    live_id_by_tag = {tag: tag for tag in BUILT_IN_TRIGGER_IDS}
    custom_tags = {tag for food in foods for tag in food["trigger_ids"]} - BUILT_IN_TRIGGER_IDS
    if custom_tags:
        live_id_by_tag |= _resolve_custom_tags(user, custom_tags)

    def resolve_tags(tags: list[UUID]) -> list[UUID]:
        return list(dict.fromkeys(live_id_by_tag[tag] for tag in tags if tag in live_id_by_tag))

    return [food | {"trigger_ids": resolve_tags(food["trigger_ids"])} for food in foods]


def _resolve_custom_tags(user: User, tags: set[UUID]) -> dict[UUID, UUID]:
    target_by_tag = {tag: tag for tag in tags} | get_merge_targets(user=user, trigger_ids=tags)
    live_triggers = Trigger.objects.filter(user=user, id__in=target_by_tag.values())
    live_ids = BUILT_IN_TRIGGER_IDS.union(live_triggers.values_list("id", flat=True))
    return {tag: target for tag, target in target_by_tag.items() if target in live_ids}
