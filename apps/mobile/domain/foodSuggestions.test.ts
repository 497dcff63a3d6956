import { buildDiary, buildFood, buildId, buildMeal, buildSolidFeed } from '@/testing/factories';
import { getRecentMeals, prepareFoodSuggestions, suggestFoods } from './foodSuggestions';
import { BUILT_IN_TRIGGER_BY_CODE } from './triggers';

const DAIRY_ID = BUILT_IN_TRIGGER_BY_CODE.dairy.id;

/** One meal a week, oldest first, so that the meals span several months. */
function buildWeeklyMeals(names) {
  return names.map((name, index) =>
    buildMeal({ name, eatenAt: new Date(Date.UTC(2026, 9, 1 + 7 * index)).toISOString() }),
  );
}

function suggestNames(meals, query, maxCount) {
  return suggestFoods(buildDiary({ meals }), 'meals', query, maxCount).map((food) => food.name);
}

describe('suggestFoods', () => {
  it.each([
    ['creme', ['Crème brûlée']],
    [' BRU  cr', ['Crème brûlée']],
    ['oat', ['Dairy-free (oat) latte']],
    ['dairy free', ['Dairy-free (oat) latte']],
    ["goat's", ['Goat’s cheese']],
    ['  ', []],
  ])('for %j suggests %j', (query, expectedNames) => {
    const meals = buildWeeklyMeals(['Crème brûlée', 'Goat’s cheese', 'Dairy-free (oat) latte']);

    expect(suggestNames(meals, query)).toEqual(expectedNames);
  });

  it('returns the most recent foods across months, up to the limit', () => {
    const meals = buildWeeklyMeals(['Tea 1', 'Tea 2', 'Tea 3', 'Tea 4', 'Tea 5', 'Tea 6']);

    expect(suggestNames(meals, 'tea', 3)).toEqual(['Tea 6', 'Tea 5', 'Tea 4']);
  });

  it('gives a repeated food its latest brand and tags', () => {
    const latestFood = buildFood({ name: 'Latte', brand: 'Corner Café', triggerIds: [DAIRY_ID] });
    const meals = [...buildWeeklyMeals(['latte', 'Latte']), buildMeal({ foods: [latestFood] })];

    expect(suggestFoods(buildDiary({ meals }), 'meals', 'lat')).toEqual([latestFood]);
  });

  it('drops the tag of a deleted trigger', () => {
    const diary = buildDiary({ meals: [buildMeal({ triggerIds: [buildId(), DAIRY_ID] })] });

    expect(suggestFoods(diary, 'meals', 'pas')).toMatchObject([{ triggerIds: [DAIRY_ID] }]);
  });

  it('searches solids apart from meals', () => {
    const diary = buildDiary({ meals: [buildMeal()], solidFeeds: [buildSolidFeed()] });

    expect(suggestFoods(diary, 'solidFeeds', 'p')).toMatchObject([{ name: 'Puree' }]);
  });

  it.each([
    [
      'a new meal',
      (meals) => [...meals, { ...meals[1], id: buildId(), foods: [buildFood({ name: 'Tea 3' })] }],
      ['Tea 3', 'Tea 2', 'Tea 1'],
    ],
    ['an edit', ([first, second]) => [first, { ...second, foods: [buildFood()] }], ['Tea 1']],
    ['a deletion', (meals) => meals.slice(0, 1), ['Tea 1']],
  ])('reflects %s in a month that was already indexed', (_change, changeMeals, expectedNames) => {
    const meals = buildWeeklyMeals(['Tea 1', 'Tea 2']);
    prepareFoodSuggestions(buildDiary({ meals }), 'meals');

    expect(suggestNames(changeMeals(meals), 'tea')).toEqual(expectedNames);
  });
});

describe('getRecentMeals', () => {
  it('returns the latest meal of each name, newest first, up to the limit', () => {
    const meals = buildWeeklyMeals(['Toast', 'Soup', 'pasta', 'Pasta']);

    expect(getRecentMeals(buildDiary({ meals }), 2)).toEqual([meals[3], meals[1]]);
  });
});
