import { buildComparedDays, buildPastFactor, computeDairyStat } from '@/testing/signalFactories';

import { getSignalText } from './signalText';

describe('getSignalText', () => {
  it.each([
    [[4, 4], [0, 20], 'Not enough data', '1 more to go', null],
    [[8, 10], [4, 20], 'High', 'Clear pattern', '4.0×'],
    [[6, 10], [4, 20], 'High', 'Early hint', '3.0×'],
    [[3, 10], [4, 20], 'Moderate', 'Could be chance', '1.5×'],
    [[2, 10], [4, 20], 'Low', 'No pattern so far', '1.0×'],
    [[8, 10], [0, 20], 'High', 'Clear pattern', null],
    [[8, 10], [1, 2], 'Moderate', 'Can’t compare yet', null],
  ])('describes %j against %j as %s, %s', (exposed, unexposed, level, evidence, rate) => {
    const stat = computeDairyStat(buildComparedDays({ exposed, unexposed }));

    expect(getSignalText(stat)).toEqual({ level, evidence, rate });
  });

  it.each([
    [[9, 14], [10, 20], 'Low', '1.29×'],
    [[9, 11], [8, 20], 'High', '2.05×'],
  ])('keeps the rate of %j against %j inside the %s range', (exposed, unexposed, level, rate) => {
    const stat = computeDairyStat(buildComparedDays({ exposed, unexposed }));

    expect(getSignalText(stat)).toMatchObject({ level, rate });
  });

  it('claims no absence of a pattern when other factors cover every exposure day', () => {
    const records = buildComparedDays({ exposed: [5, 5], unexposed: [2, 20] });

    const stat = computeDairyStat({ ...records, otherFactors: [buildPastFactor(8, 4)] });

    expect(getSignalText(stat).evidence).toBe('Can’t compare yet');
  });
});
