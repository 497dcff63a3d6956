"""Adds the meals, feeds and symptoms of ordinary days."""

from datetime import datetime, timedelta
from uuid import UUID

from devserver.seed import menu, records
from devserver.seed.builder import DiaryBuilder

NURSING_HOURS = (0.25, 6, 9.5, 13.25, 16.5, 19.5)
REACTION_TYPES = ("fussiness", "fussiness", "gas", "gas", "mucus_in_stool", "rash")
UNRELATED_SYMPTOM_TYPES = ("fussiness", "gas", "congestion", "Hiccups")
UNRELATED_SYMPTOM_PROBABILITY = 0.2
NOTES_BY_TYPE = {
    "fussiness": ["", "Hard to settle after the feed", "Arching and pulling off"],
    "gas": ["", "Knees up, tight tummy", "Bicycle legs helped a little"],
    "mucus_in_stool": ["", "Green and stringy"],
    "rash": ["", "Dry red patches on the cheeks"],
}


def add_meals(diary: DiaryBuilder, days_ago: int, *, has_dairy: bool) -> datetime | None:
    """Add a day's four meals, and return the time of the one with dairy."""
    dairy_hour = diary.random.choice(list(menu.DAIRY_DISHES_BY_HOUR)) if has_dairy else None
    dairy_time = None
    for hour, dishes in menu.DISHES_BY_HOUR.items():
        eaten_at = diary.draw_time(days_ago, hour)
        if hour == dairy_hour:
            dishes, dairy_time = menu.DAIRY_DISHES_BY_HOUR[hour], eaten_at
        records.add_meal(diary, diary.random.choice(dishes), eaten_at)
    return dairy_time


def add_nursing_feeds(diary: DiaryBuilder, baby_id: UUID, days_ago: int) -> None:
    for index, hour in enumerate(NURSING_HOURS):
        side = "right" if index % 2 else "left"
        records.add_nursing_feed(diary, baby_id, diary.draw_time(days_ago, hour), side)


def add_reaction(
    diary: DiaryBuilder, baby_id: UUID, exposed_at: datetime, *, probability: float
) -> None:
    if diary.random.random() >= probability:
        return
    symptom_type = diary.random.choice(REACTION_TYPES)
    records.add_symptom(
        diary,
        baby_id,
        symptom_type,
        diary.random.choice([2, 3, 3, 4]),
        exposed_at + timedelta(minutes=diary.random.randrange(4 * 60, 10 * 60, 5)),
        note=diary.random.choice(NOTES_BY_TYPE[symptom_type]),
    )


def add_unrelated_symptom(diary: DiaryBuilder, baby_id: UUID, days_ago: int) -> None:
    if diary.random.random() < UNRELATED_SYMPTOM_PROBABILITY:
        symptom_type = diary.random.choice(UNRELATED_SYMPTOM_TYPES)
        started_at = diary.draw_time(days_ago, diary.random.randint(5, 22))
        records.add_symptom(diary, baby_id, symptom_type, diary.random.randint(1, 2), started_at)
