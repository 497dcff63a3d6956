import fc from 'fast-check';

import { computeFisherPValue, computeRelativeRate } from './statistics';

function buildShare(symptomDayCount, dayCount) {
  return { symptomDayCount, dayCount };
}

describe('computeFisherPValue', () => {
  it.each([
    [buildShare(3, 3), buildShare(0, 3), 0.05],
    [buildShare(2, 2), buildShare(0, 3), 0.1],
    [buildShare(0, 30), buildShare(17, 30), 1],
    [buildShare(0, 0), buildShare(0, 0), 1],
  ])('gives %j against %j exactly %s', (exposed, unexposed, expectedPValue) => {
    expect(computeFisherPValue(exposed, unexposed)).toBe(expectedPValue);
  });

  it('is unchanged when both the groups and the outcomes are swapped', () => {
    const countArbitrary = fc.nat(15);
    const tableArbitrary = fc.tuple(countArbitrary, countArbitrary, countArbitrary, countArbitrary);

    const property = fc.property(tableArbitrary, ([a, b, c, d]) => {
      const pValue = computeFisherPValue(buildShare(a, a + b), buildShare(c, c + d));
      expect(computeFisherPValue(buildShare(d, c + d), buildShare(b, a + b))).toBeCloseTo(
        pValue,
        10,
      );
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('computeRelativeRate', () => {
  it.each([buildShare(0, 5), buildShare(0, 0)])('is 0 for an exposure share of %j', (exposed) => {
    expect(computeRelativeRate(exposed, buildShare(0, 5))).toBe(0);
  });

  it.each([
    [buildShare(0, 9), 10],
    [buildShare(0, 0), 1],
  ])('takes a non-exposure share of %j as 0.5 / (dayCount + 1)', (unexposed, expectedRate) => {
    expect(computeRelativeRate(buildShare(3, 6), unexposed)).toBe(expectedRate);
  });
});
