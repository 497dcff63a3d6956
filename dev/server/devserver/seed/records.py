"""Adds single records to a `DiaryBuilder`."""

from datetime import datetime
from typing import Any
from uuid import UUID

from devserver.seed.builder import DiaryBuilder
from devserver.seed.menu import Dish, Food
from diary import record_types
from diary.text import normalize_text
from diary.triggers import BUILT_IN_TRIGGER_ID_BY_NAME


def add_baby(diary: DiaryBuilder, name: str, *, age_days: int, mode: str) -> UUID:
    birth_date = diary.get_date(age_days)
    return diary.add_record(
        record_types.BABIES,
        name=name,
        birth_date=birth_date,
        feeding_mode_periods=[{"start_date": birth_date, "mode": mode}],
    )


def add_trigger(
    diary: DiaryBuilder, name: str, keywords: str, icon: str, tone: str, *, days_ago: int
) -> None:
    diary.add_record(
        record_types.TRIGGERS,
        name=name,
        normalized_name=normalize_text(name),
        keywords=keywords.split(", "),
        icon=icon,
        tone=tone,
        created_at=diary.get_time(days_ago, 21),
        is_archived=False,
        is_pinned=False,
    )


def build_foods(diary: DiaryBuilder, foods: list[Food]) -> list[dict[str, Any]]:
    """Tag each food with the triggers that it names or, for custom ones, that its name contains."""
    custom_id_by_name = {
        trigger["normalized_name"]: trigger["id"]
        for trigger in diary.records[record_types.TRIGGERS]
    }
    id_by_name = BUILT_IN_TRIGGER_ID_BY_NAME | custom_id_by_name
    return [
        {
            "name": food.name,
            "brand": food.brand,
            "trigger_ids": [
                trigger_id
                for name, trigger_id in id_by_name.items()
                if name in food.tags.split(",")
                or (name in custom_id_by_name and name in food.name.lower())
            ],
        }
        for food in foods
    ]


def add_favorite(diary: DiaryBuilder, dish: Dish) -> None:
    diary.add_record(record_types.FAVORITES, name=dish.name, foods=build_foods(diary, dish.foods))


def add_meal(diary: DiaryBuilder, dish: Dish, eaten_at: datetime) -> None:
    favorites = diary.records[record_types.FAVORITES]
    diary.add_entry(
        record_types.MEALS,
        eaten_at,
        name=dish.name,
        eaten_at=eaten_at,
        favorite_id=next((item["id"] for item in favorites if item["name"] == dish.name), None),
        foods=build_foods(diary, dish.foods),
    )


def add_nursing_feed(diary: DiaryBuilder, baby_id: UUID, started_at: datetime, side: str) -> None:
    diary.add_entry(
        record_types.NURSING_FEEDS,
        started_at,
        baby_id=baby_id,
        started_at=started_at,
        side=side,
        minutes=diary.random.choice([10, 12, 15, 15, 20, 25]),
    )


def add_batch(
    diary: DiaryBuilder,
    expressed_at: datetime,
    volume_ml: int,
    discarded_at: datetime | None = None,
) -> UUID:
    return diary.add_entry(
        record_types.MILK_BATCHES,
        expressed_at,
        expressed_at=expressed_at,
        volume_ml=volume_ml,
        discarded_at=discarded_at,
        deleted_babies_volume_ml=0,
    )


def add_bottle(
    diary: DiaryBuilder, baby_id: UUID, batch_id: UUID | None, fed_at: datetime, volume_ml: int
) -> None:
    diary.add_entry(
        record_types.BOTTLE_FEEDS,
        fed_at,
        baby_id=baby_id,
        batch_id=batch_id,
        fed_at=fed_at,
        volume_ml=volume_ml,
    )


def add_solids(
    diary: DiaryBuilder, baby_id: UUID, food: Food, fed_at: datetime, amount: str
) -> None:
    diary.add_entry(
        record_types.SOLID_FEEDS,
        fed_at,
        baby_id=baby_id,
        fed_at=fed_at,
        amount=amount,
        foods=build_foods(diary, [food]),
    )


def add_symptom(
    diary: DiaryBuilder,
    baby_id: UUID,
    symptom_type: str,
    severity: int,
    started_at: datetime,
    *,
    note: str = "",
    photo_styles: tuple[str, ...] = (),
) -> None:
    has_duration = symptom_type in ("fussiness", "gas")
    diary.add_entry(
        record_types.SYMPTOMS,
        started_at,
        baby_id=baby_id,
        type=symptom_type,
        severity=severity,
        started_at=started_at,
        duration_min=15 * severity if has_duration else None,
        note=note,
        photo_ids=[diary.add_photo(style) for style in photo_styles],
    )


def add_factor(
    diary: DiaryBuilder,
    baby_id: UUID,
    factor_type: str,
    *,
    start_days_ago: int,
    end_days_ago: int | None,
    note: str,
) -> None:
    diary.add_record(
        record_types.OTHER_FACTORS,
        baby_id=baby_id,
        type=factor_type,
        start_date=diary.get_date(start_days_ago),
        end_date=None if end_days_ago is None else diary.get_date(end_days_ago),
        note=note,
    )


def add_badges(diary: DiaryBuilder, *, day_count: int) -> None:
    """Add the badges that `day_count` days of logging four meals a day earn."""
    earned_day_by_code = {"first_log": 1, "streak_7_days": 7, "meals_50": 13, "streak_30_days": 30}
    for code, earned_day in earned_day_by_code.items():
        if earned_day < day_count:
            earned_at = diary.get_time(day_count - earned_day, 8)
            diary.add_record(record_types.BADGES, code=code, earned_at=earned_at)
