import fc from 'fast-check';

import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';
import { buildTrigger } from '@/testing/factories';
import { findCustomTriggerMatches, findKeywordMatches, splitTextByMatches } from '.';

const RUN_OPTIONS = { seed: 20270112, numRuns: 500 };

const WORDS = `milk whe y oat almond butter cookie pizza wheatflour soy lecithin free from no not
  may contain contains vegan and or with sugar crème ﬂour 豆腐 İ goat's 12,5%`.split(/\s+/);
const SEPARATORS = ['', ' ', ' ', ' ', ', ', '. ', '-', '-\n', '\n', ' (', ') ', ':', '/', ' - '];

function joinWords(wordArbitrary) {
  return fc
    .array(fc.tuple(wordArbitrary, fc.constantFrom(...SEPARATORS)), { maxLength: 40, size: 'max' })
    .map((pairs) => pairs.flat().join(''));
}

const labelArbitrary = joinWords(fc.constantFrom(...WORDS));
const textArbitrary = joinWords(
  fc.oneof(fc.constantFrom(...WORDS), fc.fullUnicodeString(), fc.string16bits()),
);
const triggerArbitrary = fc
  .record({
    name: fc.oneof(fc.constantFrom(...WORDS), fc.fullUnicodeString()),
    keywords: fc.array(fc.string()),
  })
  .map(buildTrigger);

function assertProperty(...args) {
  fc.assert(fc.property(...args), RUN_OPTIONS);
}

it('returns ordered, non-empty ranges inside any text', () => {
  assertProperty(textArbitrary, triggerArbitrary, (text, trigger) => {
    const matches = findKeywordMatches(text, [trigger]);

    const invalidMatches = matches.filter(
      ({ start, end }, index) =>
        start < (matches[index - 1]?.start ?? 0) || end <= start || end > text.length,
    );
    expect(invalidMatches).toEqual([]);
  });
});

it('splits any text into segments that rejoin to it', () => {
  assertProperty(textArbitrary, triggerArbitrary, (text, trigger) => {
    const segments = splitTextByMatches(text, findKeywordMatches(text, [trigger]));

    expect(segments.map((segment) => segment.text).join('')).toBe(text);
  });
});

it('ignores case', () => {
  const findKeywords = (text) => findKeywordMatches(text, []).map((match) => match.keyword);

  assertProperty(labelArbitrary, (text) => {
    expect(findKeywords(text.toUpperCase())).toEqual(findKeywords(text));
  });
});

it('finds an ingredient in a new sentence after any text', () => {
  assertProperty(labelArbitrary, (text) => {
    const matches = findKeywordMatches(`${text}. Tahini.`, []);

    expect(matches.at(-1)).toMatchObject({
      triggerId: BUILT_IN_TRIGGER_BY_CODE.sesame.id,
      presence: 'contains',
    });
  });
});

it('gives a custom trigger the same matches alone as among the others', () => {
  assertProperty(labelArbitrary, triggerArbitrary, (text, trigger) => {
    const matches = findKeywordMatches(text, [buildTrigger(), trigger]);

    expect(matches.filter((match) => match.triggerId === trigger.id)).toEqual(
      findCustomTriggerMatches(text, trigger),
    );
  });
});
