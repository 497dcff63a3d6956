"""Sample dishes. A tag is the normalized name of a built-in or custom trigger."""

from typing import NamedTuple


class Food(NamedTuple):
    name: str
    tags: str = ""
    brand: str = ""


class Dish(NamedTuple):
    name: str
    foods: list[Food]


def build_single_food_dish(name: str, tags: str = "", brand: str = "") -> Dish:
    return Dish(name, [Food(name, tags, brand)])


OAT_PORRIDGE = Dish("Oat porridge", [Food("Oat porridge", "oats", "Quaker"), Food("Blueberries")])
LATTE = build_single_food_dish("Latte", "dairy")
TOFU_STIR_FRY = Dish(
    "Tofu stir-fry", [Food("Tofu", "soy", "Nasoya"), Food("Broccoli"), Food("Jasmine rice")]
)
AVOCADO_TOAST = Dish("Avocado toast", [Food("Sourdough", "gluten"), Food("Avocado")])
CHICKEN_SALAD = Dish("Chicken salad", [Food("Roast chicken"), Food("Mixed greens")])
PRAWN_NOODLES = Dish("Prawn noodles", [Food("Prawns", "shellfish"), Food("Rice noodles")])
PEANUT_BUTTER_APPLE = Dish(
    "Apple and peanut butter", [Food("Apple"), Food("Peanut butter", "peanuts", "Skippy")]
)
FAVORITE_DISHES = [OAT_PORRIDGE, LATTE, TOFU_STIR_FRY, AVOCADO_TOAST, CHICKEN_SALAD]

BREAKFASTS = [
    OAT_PORRIDGE,
    OAT_PORRIDGE,
    AVOCADO_TOAST,
    Dish("Boiled eggs", [Food("Boiled eggs", "egg"), Food("Black coffee")]),
    Dish("Fruit bowl", [Food("Banana"), Food("Strawberries"), Food("Black coffee")]),
    Dish("Chia pudding", [Food("Chia seeds"), Food("Mango"), Food("Espresso")]),
]
LUNCHES = [
    CHICKEN_SALAD,
    build_single_food_dish("Lentil soup", brand="Amy's"),
    Dish("Turkey sandwich", [Food("Whole wheat bread", "gluten", "Dave's"), Food("Turkey")]),
    Dish("Falafel bowl", [Food("Chickpeas"), Food("Hummus", "sesame", "Sabra"), Food("Cucumber")]),
    Dish("Quinoa bowl", [Food("Quinoa"), Food("Roasted sweet potato"), Food("Spinach")]),
    Dish("Rice and beans", [Food("Brown rice"), Food("Black beans", brand="Goya")]),
]
SNACKS = [
    build_single_food_dish("Cold brew coffee", brand="Stumptown"),
    build_single_food_dish("Almonds", "tree nuts", "Blue Diamond"),
    build_single_food_dish("Banana"),
    build_single_food_dish("Rice cakes", brand="Lundberg"),
    build_single_food_dish("Clementines"),
    build_single_food_dish("Green tea"),
]
DINNERS = [
    TOFU_STIR_FRY,
    TOFU_STIR_FRY,
    Dish("Salmon and potatoes", [Food("Baked salmon", "fish"), Food("New potatoes")]),
    Dish("Chicken curry", [Food("Chicken"), Food("Coconut milk"), Food("Basmati rice")]),
    Dish("Beef tacos", [Food("Corn tortillas", "corn", "Mission"), Food("Ground beef")]),
    Dish("Pasta pomodoro", [Food("Spaghetti", "gluten", "Barilla"), Food("Tomato sauce")]),
    Dish("Roast dinner", [Food("Roast chicken"), Food("Carrots"), Food("Green beans")]),
]

# One of these replaces the meal at that hour on a dairy day.
DAIRY_DISHES_BY_HOUR = {
    7.5: [
        LATTE,
        Dish("Yogurt and berries", [Food("Greek yogurt", "dairy", "Fage"), Food("Raspberries")]),
    ],
    12.25: [
        build_single_food_dish("Mac and cheese", "dairy,gluten", "Annie's"),
        Dish("Caprese salad", [Food("Mozzarella", "dairy", "Galbani"), Food("Tomatoes")]),
        Dish("Baked potato", [Food("Potato"), Food("Cheddar", "dairy", "Tillamook")]),
    ],
}
DISHES_BY_HOUR = {7.5: BREAKFASTS, 12.25: LUNCHES, 15.25: SNACKS, 18.5: DINNERS}
