import { buildFood, buildMeal, buildTrigger } from '@/testing/factories';

import {
  buildCopiedDraft,
  buildEmptyDraft,
  buildMealDraft,
  buildSavedDraft,
  joinFoodNames,
  matchMealName,
  matchName,
  resolveFoods,
} from './foodDrafts';
import { MEAL_NAME_MAX_LENGTH } from './limits';
import { BUILT_IN_TRIGGER_BY_CODE } from './triggers';

const { dairy, egg, gluten, soy } = BUILT_IN_TRIGGER_BY_CODE;

function buildDraft(overrides) {
  return { ...buildEmptyDraft(), ...overrides };
}

function getTagIds(draft, customTriggers = []) {
  return resolveFoods([draft], '', customTriggers)[0].triggerIds;
}

describe('matchName', () => {
  it('lists each matched word once, as typed', () => {
    expect(matchName('Cheese pizza', {}, []).words).toEqual(['cheese', 'pizza']);
  });

  it('ignores a "may contain" warning', () => {
    expect(matchName('Sorbet, may contain milk', {}, []).triggerIds).toEqual([]);
  });
});

describe('resolveFoods', () => {
  it('names and tags the first food from the meal name', () => {
    expect(resolveFoods([buildEmptyDraft()], ' Pasta ', [])).toEqual([
      { name: 'Pasta', brand: '', triggerIds: [gluten.id] },
    ]);
  });

  it('leaves out a later food with no name', () => {
    expect(resolveFoods([buildEmptyDraft(), buildEmptyDraft()], 'Pasta', [])).toHaveLength(1);
  });

  it('tags a custom trigger from its keywords', () => {
    const oats = buildTrigger({ keywords: ['granola'] });

    expect(getTagIds(buildDraft({ name: 'Granola' }), [oats])).toContain(oats.id);
  });

  it('lets choices override matches', () => {
    const draft = buildDraft({ name: 'Latte', choices: { [dairy.id]: false, [soy.id]: true } });

    expect(getTagIds(draft)).toEqual([soy.id]);
  });

  it('keeps the tags of a saved food that is renamed', () => {
    const draft = buildSavedDraft(buildFood({ name: 'Latte', triggerIds: [dairy.id] }), []);

    expect(getTagIds({ ...draft, name: 'Tofu' })).toEqual([dairy.id]);
  });
});

describe('buildCopiedDraft', () => {
  it('reproduces tags that differ from the matches of the name', () => {
    const draft = buildCopiedDraft(buildFood({ name: 'Latte', triggerIds: [soy.id] }), []);

    expect(getTagIds(draft)).toEqual([soy.id]);
  });

  it('drops a matched tag when the name stops matching', () => {
    const draft = buildCopiedDraft(buildFood({ name: 'Latte', triggerIds: [dairy.id] }), []);

    expect(getTagIds({ ...draft, name: 'Oat latte' })).toEqual([]);
  });
});

describe('buildMealDraft', () => {
  const buildSaved = (food) => buildSavedDraft(food, []);
  const foods = [buildFood({ name: 'Toast' }), buildFood({ name: 'Tea' })];

  it('empties a first food name that repeats the meal name', () => {
    expect(buildMealDraft(buildMeal(), buildSaved)).toMatchObject({
      name: 'Pasta',
      foods: [{ name: '' }],
    });
  });

  it('empties a meal name that only lists its foods', () => {
    expect(buildMealDraft({ name: 'Toast, Tea', foods }, buildSaved).name).toBe('');
  });

  it('keeps names that were typed separately', () => {
    expect(buildMealDraft({ name: 'Breakfast', foods }, buildSaved)).toMatchObject({
      name: 'Breakfast',
      foods: [{ name: 'Toast' }, { name: 'Tea' }],
    });
  });
});

describe('joinFoodNames', () => {
  it('uses the first name alone when the list exceeds the meal name limit', () => {
    const foods = [{ name: 'Toast' }, { name: 'x'.repeat(MEAL_NAME_MAX_LENGTH) }];

    expect(joinFoodNames(foods)).toBe('Toast');
  });
});

describe('matchMealName', () => {
  it('returns the matches that no food covers', () => {
    const draft = { name: 'Cheese omelet', foods: [buildDraft({ name: 'Cheddar' })] };

    expect(matchMealName(draft, []).triggerIds).toEqual([egg.id]);
  });

  it('omits a trigger that the user switched off', () => {
    const foods = [buildDraft({ name: 'Coffee', choices: { [dairy.id]: false } })];

    expect(matchMealName({ name: 'Latte', foods }, []).triggerIds).toEqual([]);
  });
});
