import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import { buildTrigger } from '@/testing/factories';
import { findCustomTriggerMatches, findKeywordMatches } from '.';

it.each([
  ['Oats', [], 'Oat porridge'],
  ['Oats', [], 'oat milk'],
  ['Oats', [], 'oatmeal'],
  ['Oats', [], 'oa-\nts'],
  ['Oats!', [], 'oats'],
  ['Oats', ['granola'], 'gluten-free granola'],
  ['Caffeine', ['black tea'], 'BLACK TEAS'],
  ['Caffeine', ['latte'], 'oat latte'],
  ['Caffeine', ['latte'], 'latte and decaf tea'],
  ['Coffee', [], 'decaf coffee'],
  ['Chicken', [], 'chicken with vegan mayo'],
  ['Peppers', ['jalapeño'], 'jalapenos'],
  ['Tomato', [], 'tomatoes'],
  ['Chili', [], 'chilies'],
  ['Coconut', ['cream'], 'coconut cream'],
  ['Herbs', ["St. John's wort"], 'st johns wort'],
  ['Dye', ['red 40'], 'RED #40'],
  ['Гречка', [], 'ГРЕЧКА с маслом'],
  ['Tofu', ['豆腐'], '麻婆豆腐です'],
  ['Kimchi', ['김치'], '김치찌개'],
  ['Chickpeas', ['حمص'], 'خبز،حمص'],
])('matches %s with keywords %j in %j', (name, keywords, text) => {
  const matches = findCustomTriggerMatches(text, buildTrigger({ name, keywords }));

  expect(new Set(matches.map((match) => match.presence))).toEqual(new Set(['contains']));
});

it.each([
  ['Oats', [], 'goat cheese'],
  ['Oats', [], 'oat-free'],
  ['Oats', ['granola'], 'oat-free granola'],
  ['Oats', [], 'free from dairy and oats'],
  ['Onion', [], 'burger, no onions'],
  ['Rice', [], 'licorice'],
  ['Apple', [], 'pineapple'],
  ['Cow protein', ['milk'], 'almond milk'],
  ['Legumes', ['bean'], 'vanilla beans'],
  ['Caffeine', ['latte'], 'decaf oat latte'],
  ['Caffeine', ['coffee'], 'coffee (decaf)'],
  ['Caffeine', ['tea'], 'peppermint tea'],
  ['Chicken', [], 'vegan chicken'],
  ['Beef', ['burger'], 'Beyond burger'],
  ['Beef', ['meatball'], 'turkey meatballs'],
  ['Oats', ['porridge'], 'rice porridge'],
  ['???', [], 'what???'],
])('does not match %s with keywords %j in %j', (name, keywords, text) => {
  expect(findCustomTriggerMatches(text, buildTrigger({ name, keywords }))).toEqual([]);
});

it('reports a custom trigger under a warning as "may contain"', () => {
  const trigger = buildTrigger({ name: 'Mustard' });

  expect(findKeywordMatches('May contain mustard', [trigger])).toMatchObject([
    { triggerId: trigger.id, keyword: 'Mustard', presence: 'mayContain' },
  ]);
});

it('keeps the built-in match of a word that is also a custom keyword', () => {
  const trigger = buildTrigger({ name: 'Flours', keywords: ['wheatflour'] });

  const triggerIds = findKeywordMatches('wheatflour', [trigger]).map((match) => match.triggerId);

  expect(new Set(triggerIds)).toEqual(new Set([BUILT_IN_TRIGGER_BY_CODE.gluten.id, trigger.id]));
});

it('uses the new keywords of an edited trigger', () => {
  const trigger = buildTrigger({ name: 'Oats' });
  findKeywordMatches('muesli', [trigger]);

  expect(findKeywordMatches('muesli', [{ ...trigger, keywords: ['muesli'] }])).toHaveLength(1);
});
