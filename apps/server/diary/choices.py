from django.db import models


class Collection(models.TextChoices):
    BABIES = "babies"
    TRIGGERS = "triggers"
    FAVORITES = "favorites"
    MEALS = "meals"
    MILK_BATCHES = "milkBatches"
    NURSING_FEEDS = "nursingFeeds"
    BOTTLE_FEEDS = "bottleFeeds"
    SOLID_FEEDS = "solidFeeds"
    SYMPTOMS = "symptoms"
    OTHER_FACTORS = "otherFactors"
    BADGES = "badges"


FEEDING_MODES = ("nursing", "pumping", "both")
NURSING_SIDES = ("left", "right", "both")
TONES = ("amber", "rose", "lilac", "blue", "teal", "green", "slate")
TRIGGER_ICONS = (
    "sprout",
    "coffee",
    "citrus",
    "cherry",
    "beef",
    "drumstick",
    "cookie",
    "leaf",
    "soup",
    "bean",
    "apple",
    "carrot",
    "flame",
    "pill",
)
OTHER_FACTOR_TYPES = ("vaccine", "teething", "illness", "developmental_leap", "medication", "other")
BADGE_CODES = ("first_log", "streak_7_days", "streak_30_days", "meals_50", "first_export")
