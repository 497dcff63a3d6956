import {
  buildDiary,
  buildFavorite,
  buildFood,
  buildMeal,
  buildSolidFeed,
  buildTrigger,
} from '@/testing/factories';
import { buildBackTagChanges, findBackTagGroups, searchBackTagGroups } from './backTagging';
import { FOODS_MAX_COUNT } from './limits';
import { BUILT_IN_TRIGGER_BY_CODE } from './triggers';

const OATS = buildTrigger({ name: 'Oats', keywords: ['granola'] });
const DAIRY_ID = BUILT_IN_TRIGGER_BY_CODE.dairy.id;

describe('findBackTagGroups', () => {
  it('groups foods of meals, solids and favorites by name, most frequent first', () => {
    const diary = buildDiary({
      meals: ['Granola', 'Oat porridge', 'Toast'].map((name) => buildMeal({ name })),
      solidFeeds: [buildSolidFeed({ foods: [buildFood({ name: 'OAT  porridge' })] })],
      favorites: [buildFavorite({ foods: [buildFood({ name: 'oat pórridge' })] })],
    });

    expect(findBackTagGroups(diary, OATS)).toEqual([
      { key: 'oat porridge', name: 'Oat porridge', count: 3 },
      { key: 'granola', name: 'Granola', count: 1 },
    ]);
  });

  it('skips a food that has the tag', () => {
    const diary = buildDiary({ meals: [buildMeal({ name: 'Granola', triggerIds: [OATS.id] })] });

    expect(findBackTagGroups(diary, OATS)).toEqual([]);
  });

  it.each(['Oat-free granola', 'Bar, may contain oats', 'Goat cheese'])('skips %j', (name) => {
    const diary = buildDiary({ meals: [buildMeal({ name })] });

    expect(findBackTagGroups(diary, OATS)).toEqual([]);
  });

  it('counts a meal once when its name and a food both match', () => {
    const meal = buildMeal({ name: 'Oat bowl', foods: [buildFood({ name: 'Granola' })] });

    expect(findBackTagGroups(buildDiary({ meals: [meal] }), OATS)).toMatchObject([
      { name: 'Granola', count: 1 },
    ]);
  });

  it('skips a matching meal name when the meal cannot take another food', () => {
    const foods = Array.from({ length: FOODS_MAX_COUNT }, () => buildFood());
    const diary = buildDiary({ meals: [buildMeal({ name: 'Oat bowl', foods })] });

    expect(findBackTagGroups(diary, OATS)).toEqual([]);
  });
});

describe('a long diary', () => {
  const diary = buildDiary({
    meals: Array.from({ length: 1000 }, () => buildMeal({ name: 'Oats' })),
  });

  it('is searched in several steps', () => {
    expect([...searchBackTagGroups(diary, OATS)].length).toBeGreaterThan(1);
  });

  it('is counted across all steps', () => {
    expect(findBackTagGroups(diary, OATS)).toMatchObject([{ count: 1000 }]);
  });
});

describe('buildBackTagChanges', () => {
  it('tags the selected foods only, and keeps their other tags', () => {
    const granola = buildFood({ name: 'Granola', triggerIds: [DAIRY_ID] });
    const oatMilk = buildFood({ name: 'Oat milk' });
    const meal = buildMeal({ foods: [granola, oatMilk] });
    const diary = buildDiary({ meals: [meal, buildMeal({ name: 'Oat milk' })] });

    const changes = buildBackTagChanges(diary, OATS, ['granola']);

    const foods = [{ ...granola, triggerIds: [DAIRY_ID, OATS.id] }, oatMilk];
    expect(changes).toEqual([{ type: 'save', collection: 'meals', record: { ...meal, foods } }]);
  });

  it('saves a meal once when several of its foods are selected', () => {
    const foods = [buildFood({ name: 'Granola' }), buildFood({ name: 'Oats' })];
    const diary = buildDiary({ meals: [buildMeal({ foods })] });

    expect(buildBackTagChanges(diary, OATS, ['granola', 'oats'])).toMatchObject([
      { record: { foods: [{ triggerIds: [OATS.id] }, { triggerIds: [OATS.id] }] } },
    ]);
  });

  it('tags solids and favorites', () => {
    const foods = [buildFood({ name: 'Oats' })];
    const diary = buildDiary({
      solidFeeds: [buildSolidFeed({ foods })],
      favorites: [buildFavorite({ foods })],
    });

    const changes = buildBackTagChanges(diary, OATS, ['oats']);

    expect(changes.map((change) => change.collection)).toEqual(['solidFeeds', 'favorites']);
  });

  it('adds a tagged food when only the name of the meal matches', () => {
    const banana = buildFood({ name: 'Banana' });
    const diary = buildDiary({ meals: [buildMeal({ name: 'Oat porridge', foods: [banana] })] });

    const [change] = buildBackTagChanges(diary, OATS, ['oat porridge']);

    expect(change.record.foods).toEqual([
      banana,
      buildFood({ name: 'Oat porridge', triggerIds: [OATS.id] }),
    ]);
  });
});
