"""The shorter diaries of the free and Pro accounts."""

from devserver.seed import menu, records, routines
from devserver.seed.builder import DiaryBuilder

EXPIRED_DAY_COUNT = 21
PRO_DAY_COUNT = 28
DAIRY_INTERVAL_DAYS = 3


def fill_expired_diary(diary: DiaryBuilder) -> None:
    baby_id = records.add_baby(diary, "Theo", age_days=75, mode="nursing")
    records.add_trigger(diary, "Oats", "oatmeal, porridge, granola", "sprout", "teal", days_ago=19)
    records.add_trigger(diary, "Coffee", "espresso, cold brew", "coffee", "amber", days_ago=17)
    records.add_trigger(diary, "Tomato", "marinara, ketchup", "cherry", "rose", days_ago=15)
    records.add_trigger(diary, "Beef", "steak, burger", "beef", "rose", days_ago=12)
    records.add_trigger(diary, "Rice", "risotto, sushi", "soup", "slate", days_ago=10)
    records.add_favorite(diary, menu.OAT_PORRIDGE)

    for days_ago in reversed(range(EXPIRED_DAY_COUNT)):
        has_dairy = days_ago % DAIRY_INTERVAL_DAYS == 1
        if dairy_time := routines.add_meals(diary, days_ago, has_dairy=has_dairy):
            routines.add_reaction(diary, baby_id, dairy_time, probability=0.6)
        routines.add_nursing_feeds(diary, baby_id, days_ago)
        routines.add_unrelated_symptom(diary, baby_id, days_ago)
    records.add_badges(diary, day_count=EXPIRED_DAY_COUNT)


def fill_pro_diary(diary: DiaryBuilder) -> None:
    """Only the first twin reacts to dairy; the second has an ongoing factor."""
    twin_ids = [
        records.add_baby(diary, name, age_days=118, mode="both")
        for name in ("Alexandria Josephine Montgomery-Reyes", "Maximilian Bartholomew Montgomery")
    ]
    for dish in menu.FAVORITE_DISHES:
        records.add_favorite(diary, dish)

    for days_ago in reversed(range(PRO_DAY_COUNT)):
        has_dairy = days_ago % DAIRY_INTERVAL_DAYS == 1
        if dairy_time := routines.add_meals(diary, days_ago, has_dairy=has_dairy):
            routines.add_reaction(diary, twin_ids[0], dairy_time, probability=0.85)
        for baby_id in twin_ids:
            routines.add_nursing_feeds(diary, baby_id, days_ago)
            routines.add_unrelated_symptom(diary, baby_id, days_ago)
        if has_dairy:
            batch_id = records.add_batch(diary, diary.draw_time(days_ago, 17.25), 120)
            fed_at = diary.draw_time(days_ago, 22)
            for baby_id in twin_ids:
                records.add_bottle(diary, baby_id, batch_id, fed_at, 60)

    records.add_batch(diary, diary.draw_time(2, 21), 160)
    records.add_factor(
        diary, twin_ids[1], "illness", start_days_ago=2, end_days_ago=None, note="A cold"
    )
    records.add_symptom(diary, twin_ids[1], "congestion", 3, diary.draw_time(1, 5))
    records.add_badges(diary, day_count=PRO_DAY_COUNT)
