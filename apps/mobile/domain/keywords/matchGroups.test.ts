import { findKeywordMatches, groupMatchesByTrigger, splitTextByMatches } from '.';

it('lists the distinct keywords of a trigger, without those of its warning', () => {
  const matches = findKeywordMatches('May contain butter. Milk, whey, milk.', []);

  expect(groupMatchesByTrigger(matches)).toMatchObject([
    { presence: 'contains', keywords: ['milk', 'whey'] },
  ]);
});

it('puts overlapping matches in one segment', () => {
  const text = 'Rice, soy sauce, salt';

  const segments = splitTextByMatches(text, findKeywordMatches(text, []));

  expect(segments.map((segment) => [segment.text, segment.matches.length])).toEqual([
    ['Rice, ', 0],
    ['soy sauce', 2],
    [', salt', 0],
  ]);
});
