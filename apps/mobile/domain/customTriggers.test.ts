import {
  buildDiary,
  buildFavorite,
  buildFood,
  buildMeal,
  buildSolidFeed,
  buildTrigger,
} from '@/testing/factories';
import {
  addKeywords,
  buildPinChanges,
  canAddTrigger,
  countTriggerUses,
  findTriggerByName,
  getLockedTriggers,
  getUsableTriggers,
} from './customTriggers';
import { KEYWORD_MAX_LENGTH, KEYWORDS_MAX_COUNT } from './limits';
import { BUILT_IN_TRIGGER_BY_CODE } from './triggers';

function buildTriggers(count, overridesByIndex = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildTrigger({ name: `Trigger ${index}`, ...overridesByIndex[index] }),
  );
}

describe('findTriggerByName', () => {
  it.each(['oats', 'Oats ', 'OATS', 'Óats'])('finds Oats by %j', (name) => {
    const trigger = buildTrigger({ name: 'Oats' });

    expect(findTriggerByName(name, [trigger])).toBe(trigger);
  });

  it('finds a built-in trigger', () => {
    expect(findTriggerByName(' tree  NUTS', [])).toBe(BUILT_IN_TRIGGER_BY_CODE.tree_nuts);
  });

  it('skips the trigger that is being edited', () => {
    const trigger = buildTrigger({ name: 'Oats' });

    expect(findTriggerByName('OATS', [trigger], trigger.id)).toBeUndefined();
  });
});

describe('addKeywords', () => {
  it.each([
    'coffee, black tea; cola',
    'coffee\r\nblack  tea\n\ncola.',
    '• coffee • black tea • cola',
    '- coffee\n* black tea\n– cola',
    '1. coffee\n2) black tea\n3. cola',
    '"coffee", “black tea”, cola,',
  ])('splits %j', (text) => {
    expect(addKeywords([], text)).toEqual({
      keywords: ['coffee', 'black tea', 'cola'],
      rejectedText: '',
      error: null,
    });
  });

  it('keeps digits that are part of a keyword', () => {
    expect(addKeywords([], '7up, 1.5% milk').keywords).toEqual(['7up', '1.5% milk']);
  });

  it('skips duplicates in any case, accent or number', () => {
    expect(addKeywords(['café'], 'CAFE, tomato, Tomatoes').keywords).toEqual(['café', 'tomato']);
  });

  it('returns an over-long item and accepts the others', () => {
    const longItem = 'a'.repeat(KEYWORD_MAX_LENGTH + 1);

    expect(addKeywords([], `${longItem}, tea`)).toMatchObject({
      keywords: ['tea'],
      rejectedText: longItem,
      error: { code: 'too_long' },
    });
  });

  it('returns the items beyond the count limit', () => {
    const keywords = Array.from({ length: KEYWORDS_MAX_COUNT - 1 }, (_, index) => `e${index}`);

    expect(addKeywords(keywords, 'tea, cola, mate')).toMatchObject({
      keywords: [...keywords, 'tea'],
      rejectedText: 'cola, mate',
      error: { code: 'too_many' },
    });
  });

  it('refuses an item that could never match', () => {
    expect(addKeywords([], '🍓')).toMatchObject({ keywords: [], error: { code: 'no_word' } });
  });
});

describe('plan limit', () => {
  it.each(['trial', 'pro'])('leaves every trigger usable on the %s plan', (plan) => {
    const triggers = buildTriggers(5);

    expect(getUsableTriggers(triggers, plan)).toEqual(triggers);
  });

  it('locks all but the three oldest on the free plan', () => {
    const triggers = buildTriggers(5);

    expect(getLockedTriggers(triggers, 'free')).toEqual(triggers.slice(3));
  });

  it('prefers a pinned trigger to an older one', () => {
    const triggers = buildTriggers(5, { 4: { isPinned: true } });

    expect(getUsableTriggers(triggers, 'free')).toEqual([triggers[0], triggers[1], triggers[4]]);
  });

  it('gives no slot to an archived trigger, even a pinned one', () => {
    const triggers = buildTriggers(4, { 0: { isArchived: true, isPinned: true } });

    expect(getUsableTriggers(triggers, 'free')).toEqual(triggers.slice(1));
  });

  it.each([
    [2, 'free', true],
    [3, 'free', false],
    [3, 'trial', true],
  ])('with %i triggers on the %s plan, allows another: %s', (count, plan, expected) => {
    expect(canAddTrigger(buildTriggers(count), plan)).toBe(expected);
  });

  it('saves only the triggers whose pin changes', () => {
    const triggers = buildTriggers(4, { 0: { isPinned: true }, 1: { isPinned: true } });

    const changes = buildPinChanges(triggers, [triggers[1].id, triggers[3].id]);

    expect(changes.map((change) => change.record)).toEqual([
      { ...triggers[0], isPinned: false },
      { ...triggers[3], isPinned: true },
    ]);
  });
});

it('counts tagged foods in meals, solids and favorites', () => {
  const { id } = buildTrigger();
  const food = buildFood({ triggerIds: [id] });
  const diary = buildDiary({
    meals: [buildMeal({ foods: [food, food, buildFood()] })],
    solidFeeds: [buildSolidFeed({ foods: [food] })],
    favorites: [buildFavorite({ foods: [food] })],
  });

  expect(countTriggerUses(diary)).toEqual(new Map([[id, 4]]));
});

it('removes NUL from a pasted keyword', () => {
  expect(addKeywords([], 'o\0ats').keywords).toEqual(['oats']);
});
