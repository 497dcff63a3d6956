import { BUILT_IN_TRIGGER_BY_CODE, BUILT_IN_TRIGGERS } from '@/domain/triggers';
import { findKeywordMatches, getBuiltInKeywords, groupMatchesByTrigger } from '.';

/** The sorted codes of the matched triggers. A "?" suffix marks "may contain". */
function findCodes(text) {
  return groupMatchesByTrigger(findKeywordMatches(text, []))
    .map(({ triggerId, presence }) => {
      const { code } = BUILT_IN_TRIGGERS.find(({ id }) => id === triggerId);
      return presence === 'contains' ? code : `${code}?`;
    })
    .sort()
    .join(' ');
}

function findMatchedTexts(text) {
  return findKeywordMatches(text, []).map(({ start, end }) => text.slice(start, end));
}

describe('match details', () => {
  it('returns the trigger, keyword and range of a match', () => {
    expect(findKeywordMatches('Salt, ALMONDS', [])).toEqual([
      {
        triggerId: BUILT_IN_TRIGGER_BY_CODE.tree_nuts.id,
        keyword: 'almond',
        start: 6,
        end: 13,
        presence: 'contains',
      },
    ]);
  });

  it('keeps ranges aligned after emoji, ligatures and combining accents', () => {
    expect(findMatchedTexts('🥣 ﬁne cre\u0300me frai\u0302che, ﬂour')).toEqual([
      'cre\u0300me frai\u0302che',
      'ﬂour',
    ]);
  });

  it('covers both halves of a broken word', () => {
    expect(findMatchedTexts('salt, whe-\ny powder')).toEqual(['whe-\ny']);
  });

  it('prefers the longest phrase', () => {
    expect(findMatchedTexts('cream cheese')).toEqual(['cream cheese']);
  });
});

const CASES_BY_RULE = {
  'spelling variants': [
    ['  CRÈME   Fraîche ', 'dairy'],
    ['anchovies', 'fish'],
    ['sandwiches', 'gluten'],
    ['pies', 'gluten'],
    ['goat’s milk', 'dairy'],
    ['half & half', 'dairy'],
    ['milk12%', 'dairy'],
    ['E-322', 'soy'],
    ['constructor __proto__', ''],
  ],
  derivatives: [
    ['whey, casein, ghee', 'dairy'],
    ['albumen', 'egg'],
    ['semolina, malt', 'gluten'],
    ['tahini', 'sesame'],
    ['maltodextrin', 'corn'],
    ['tapioca maltodextrin', ''],
    ['lecithin', 'soy'],
    ['lecithins (sunflower)', ''],
    ['lecithins (sunflower, soya)', 'soy'],
    ['egg lecithin', 'egg'],
    ['rolled oats', 'gluten?'],
    ['gluten-free rolled oats', ''],
  ],
  'everyday foods': [
    ['latte', 'dairy'],
    ['pizza', 'dairy gluten'],
    ['omelet', 'egg'],
    ['tofu', 'soy'],
    ['pesto', 'dairy tree_nuts'],
    ['Cheese ravioli', 'dairy gluten'],
    ['shrimp', 'shellfish'],
  ],
  'foods as parents type them': [
    ['PB&J', 'gluten peanuts'],
    ['GF PB&J', 'peanuts'],
    ['g/f bread', ''],
    ['d/f ice cream', ''],
    ['pizza no cheese', 'gluten'],
    ['pizza, no cheese', 'gluten'],
    ['cheeseless pizza', 'gluten'],
    ['pizza no cheese, ranch', 'dairy egg gluten'],
    ['lasagna no cheese', 'dairy egg gluten'],
    ['spag bol', 'gluten'],
    ['fish & chips', 'fish gluten'],
    ['shepherds pie', 'dairy'],
    ['bacon butty', 'gluten'],
    ['eggy bread', 'egg gluten'],
    ['milky coffee', 'dairy'],
    ['spanish tortilla', 'egg'],
    ['ginger nuts', 'gluten'],
    ['custard apple', ''],
    ['fruit & nut milk chocolate', 'dairy tree_nuts'],
  ],
  brands: [
    ['Kit Kat', 'dairy gluten'],
    ['peanut M&Ms', 'dairy peanuts'],
    ['Goldfish', 'dairy gluten'],
    ['Chobani', 'dairy'],
    ['Crunchy Nut', 'corn peanuts'],
    ['Violife cheese', ''],
    ['croissant with Violife', 'dairy gluten'],
    ['Banza pasta', ''],
  ],
  'plant-based foods': [
    ['latte, oat milk', ''],
    ['latte w/ oat milk', ''],
    ['latte, oat bar', 'dairy'],
    ['oat latte', ''],
    ['almond milk', 'tree_nuts'],
    ['dairy-free pizza', 'gluten'],
    ['vegan cheese', ''],
    ['oat milk latte', ''],
    ['latte with oat milk', ''],
    ['soymilk', 'soy'],
    ['coconut milk yogurt', ''],
    ['hazelnut latte', 'dairy tree_nuts'],
    ['coconut, milk', 'dairy'],
    ['almonds (milk, sugar)', 'dairy tree_nuts'],
  ],
  'excluded phrases': [
    ...`cocoa butter, coconut milk, cream of tartar, lactic acid, sunflower lecithin, eggplant,
      buckwheat, nutmeg, butternut squash, sodium benzoate, corned beef, coconut, rice flour,
      water chestnuts, oyster mushrooms, breast milk, ginger ale, butter beans, peppercorns`
      .split(',')
      .map((text) => [text.trim(), '']),
    ['peanut butter', 'peanuts'],
    ['corn tortillas', 'corn'],
  ],
  negations: [
    ['egg-free', ''],
    ['salad, no cheese or eggs', ''],
    ['salad without cheese, eggs', 'egg'],
    ['Free from: gluten, dairy, and tree nuts. Contains soy.', 'soy'],
    ['Free from gluten\nMilk, eggs', 'dairy egg'],
    ['beef free of hormones, cream, eggs', 'dairy egg'],
    ['gluten, dairy & soy free bread', ''],
    ['eggs and gluten-free toast', 'egg'],
    ['milk, gluten-free oats', 'dairy'],
    ['milk free range eggs', 'dairy egg'],
    ['fat-free milk', 'dairy'],
    ['lactose-free milk', 'dairy'],
    ['no added sugar yogurt', 'dairy'],
    ['not gluten free', 'gluten'],
  ],
  claims: [
    ['pizza (dairy-free)', 'gluten'],
    ['pizza, no dairy', 'gluten'],
    ['vegan, gluten-free pizza', ''],
    ['GF pasta', ''],
    ['milk-free cookie', 'egg gluten'],
    ['cheese omelet, no milk', 'dairy egg'],
    ['vegan burger with cheese', 'dairy gluten'],
    ['cheese, vegan mayo', 'dairy'],
    ['non-dairy creamer sodium caseinate', 'dairy'],
    ['contains milk not suitable for vegans', 'dairy'],
  ],
  warnings: [
    ['Gluten-free. Non-dairy creamer (sodium caseinate). May contain almonds.', 'dairy tree_nuts?'],
    ['May contain traces of\nmilk and eggs', 'dairy? egg?'],
    ['Milk. May contain milk.', 'dairy'],
    ['chocolate (may contain peanuts), whey', 'dairy peanuts?'],
    ['May contain nuts (cashews), sesame', 'sesame? tree_nuts?'],
    ['May contain egg\nContains: soy', 'egg? soy'],
    ['Made in a facility that also processes wheat. Whey.', 'dairy gluten?'],
    ['trace minerals, whey', 'dairy'],
  ],
  'stated recipes': [
    ['cookie pieces (10%) [wheat flour, sugar, palm oil]', 'dairy? egg? gluten'],
    ['pizza (ham, olives, peppers)', 'dairy gluten'],
    ['tuna (water, salt, oil)', 'fish'],
  ],
  'broken lines': [
    ['whe-\ny powder', 'dairy'],
    ['EGG\nWHITE', 'egg'],
    ['wheatflour', 'gluten'],
    ['skimmedmilk', 'dairy'],
    ['cocoabutter', ''],
    ['cocoa\nbutter', ''],
    ['gluten-\nfree', ''],
    ['buck-\nwheat', ''],
    ['nut-\nrition', ''],
    ['pea-\nnuts', 'peanuts'],
    ['ca\u00adsein', 'dairy'],
  ],
};

describe.each(Object.entries(CASES_BY_RULE))('%s', (_rule, cases) => {
  it.each(cases)('reads %j as %j', (text, expectedCodes) => {
    expect(findCodes(text)).toBe(expectedCodes);
  });
});

it.each(BUILT_IN_TRIGGERS)('matches every displayed keyword of $name', ({ id, code }) => {
  const { ingredients, foods } = getBuiltInKeywords(code);

  const unmatchedKeywords = [...ingredients, ...foods].filter(
    (keyword) => !findKeywordMatches(keyword, []).some((match) => match.triggerId === id),
  );

  expect(unmatchedKeywords).toEqual([]);
});
