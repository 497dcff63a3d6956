"""The demo account's diary, in which dairy causes symptoms and no other food does."""

from uuid import UUID

from devserver.seed import menu, records, routines
from devserver.seed.builder import DiaryBuilder
from devserver.seed.menu import Food

DAY_COUNT = 60
DAIRY_DAYS_AGO = {58, 55, 52, 48, 45, 41, 38, 34, 30, 27, 23, 16, 13, 10, 5, 3, 1}
DAIRY_REACTION_PROBABILITY = 0.85
# Milk from a dairy day's evening is fed on a later day, so only the bottle explains the reaction.
BOTTLE_DAYS_AGO_BY_PUMP_DAYS_AGO = {
    57: 56,
    52: 50,
    47: 46,
    43: 42,
    38: 36,
    33: 32,
    27: 25,
    22: 21,
    15: 14,
    10: 8,
    7: 6,
    5: 2,
}


def fill_demo_diary(diary: DiaryBuilder) -> None:
    baby_id = records.add_baby(diary, "Nora", age_days=194, mode="both")
    keywords = "oatmeal, porridge, granola, muesli"
    records.add_trigger(diary, "Oats", keywords, "sprout", "teal", days_ago=21)
    for dish in menu.FAVORITE_DISHES:
        records.add_favorite(diary, dish)

    for days_ago in reversed(range(DAY_COUNT)):
        dairy_time = routines.add_meals(diary, days_ago, has_dairy=days_ago in DAIRY_DAYS_AGO)
        if dairy_time is not None:
            routines.add_reaction(
                diary, baby_id, dairy_time, probability=DAIRY_REACTION_PROBABILITY
            )
        routines.add_nursing_feeds(diary, baby_id, days_ago)
        routines.add_unrelated_symptom(diary, baby_id, days_ago)

    _add_rare_meals(diary)
    _add_bottles(diary, baby_id)
    _add_milk_inventory(diary, baby_id)
    _add_solids(diary, baby_id)
    _add_other_factors(diary, baby_id)
    _add_notable_symptoms(diary, baby_id)
    records.add_badges(diary, day_count=DAY_COUNT)


def _add_rare_meals(diary: DiaryBuilder) -> None:
    for days_ago in (44, 12):
        records.add_meal(diary, menu.PRAWN_NOODLES, diary.draw_time(days_ago, 21))
    for days_ago in (39, 26, 9):
        records.add_meal(diary, menu.PEANUT_BUTTER_APPLE, diary.draw_time(days_ago, 10.5))


def _add_bottles(diary: DiaryBuilder, baby_id: UUID) -> None:
    for pump_days_ago, bottle_days_ago in BOTTLE_DAYS_AGO_BY_PUMP_DAYS_AGO.items():
        volume_ml = diary.random.choice([90, 100, 120])
        batch_id = records.add_batch(diary, diary.draw_time(pump_days_ago, 17.25), volume_ml)
        fed_at = diary.draw_time(bottle_days_ago, 11)
        records.add_bottle(diary, baby_id, batch_id, fed_at, volume_ml)
        if pump_days_ago in DAIRY_DAYS_AGO:
            routines.add_reaction(diary, baby_id, fed_at, probability=1)
    records.add_bottle(diary, baby_id, None, diary.draw_time(29, 15), 90)


def _add_milk_inventory(diary: DiaryBuilder, baby_id: UUID) -> None:
    records.add_batch(diary, diary.draw_time(64, 10), 150)
    records.add_batch(diary, diary.draw_time(31, 10), 60, discarded_at=diary.get_time(26, 9))
    records.add_batch(diary, diary.draw_time(13, 17.25), 120)
    records.add_batch(diary, diary.draw_time(3, 17.25), 110)
    records.add_batch(diary, diary.draw_time(0, 6.75), 100)
    for pump_days_ago, bottle_days_ago, fed_volume_ml in [(6, 4, 90), (2, 1, 60)]:
        batch_id = records.add_batch(diary, diary.draw_time(pump_days_ago, 21), 140)
        fed_at = diary.draw_time(bottle_days_ago, 11)
        records.add_bottle(diary, baby_id, batch_id, fed_at, fed_volume_ml)


def _add_solids(diary: DiaryBuilder, baby_id: UUID) -> None:
    for days_ago, food, amount in [
        (9, Food("Sweet potato purée"), "1 tsp"),
        (6, Food("Mashed avocado"), "2 tsp"),
        (4, Food("Baby oatmeal", "oats", "Gerber"), "1 tbsp"),
        (3, Food("Plain yogurt", "dairy", "Stonyfield"), "2 tsp"),
        (1, Food("Mashed banana"), "1 tbsp"),
        (0, Food("Pear purée"), "1 tbsp"),
    ]:
        records.add_solids(diary, baby_id, food, diary.draw_time(days_ago, 10.25), amount)


def _add_other_factors(diary: DiaryBuilder, baby_id: UUID) -> None:
    records.add_factor(
        diary, baby_id, "teething", start_days_ago=20, end_days_ago=18, note="First bottom tooth"
    )
    records.add_symptom(diary, baby_id, "fussiness", 3, diary.draw_time(20, 17), note="Drooling")
    records.add_symptom(diary, baby_id, "fussiness", 2, diary.draw_time(19, 3))
    records.add_factor(
        diary, baby_id, "vaccine", start_days_ago=7, end_days_ago=7, note="6-month shots"
    )
    records.add_symptom(diary, baby_id, "fussiness", 3, diary.draw_time(7, 16), note="Sore leg")


def _add_notable_symptoms(diary: DiaryBuilder, baby_id: UUID) -> None:
    for days_ago, hour, symptom_type, severity, note, photo_styles in [
        (34, 20, "vomiting", 2, "Brought up most of the evening feed", ()),
        (13, 21, "blood_in_stool", 3, "A few red streaks. Called the nurse line.", ("diaper",)),
        (1, 18, "rash", 3, "Cheek and tummy, not raised", ("cheek_rash", "torso_rash")),
        (0, 3, "gas", 2, "", ()),
    ]:
        records.add_symptom(
            diary,
            baby_id,
            symptom_type,
            severity,
            diary.draw_time(days_ago, hour),
            note=note,
            photo_styles=photo_styles,
        )
