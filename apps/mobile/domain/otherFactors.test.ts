/**
 * @jest-environment ./testing/timeZoneEnvironment.js
 * @time-zone America/New_York
 */
import { buildDiary, buildId, buildOtherFactor, buildSymptom } from '@/testing/factories';

import { endFactor, findExcludingFactor, isDateCovered } from './otherFactors';

it.each([
  ['2027-01-12', '2027-01-09', false],
  ['2027-01-12', '2027-01-10', true],
  ['2027-01-12', '2027-01-12', true],
  ['2027-01-12', '2027-01-13', false],
  [null, '2027-06-01', true],
])('a factor from 2027-01-10 through %s covers %s: %s', (endDate, date, expected) => {
  expect(isDateCovered(buildOtherFactor({ startDate: '2027-01-10', endDate }), date)).toBe(
    expected,
  );
});

describe('findExcludingFactor', () => {
  const factor = buildOtherFactor({ startDate: '2027-01-12', endDate: '2027-01-12' });
  const diary = buildDiary({ otherFactors: [factor] });

  it('covers a symptom at 21:50 local time, which is the next day in UTC', () => {
    const symptom = buildSymptom({ startedAt: '2027-01-13T02:50:00.000Z' });

    expect(findExcludingFactor(diary, symptom)).toBe(factor);
  });

  it("does not cover another baby's symptom", () => {
    expect(findExcludingFactor(diary, buildSymptom({ babyId: buildId() }))).toBeUndefined();
  });
});

it.each([
  ['2027-01-15', '2027-01-15'],
  ['2027-01-11', '2027-01-12'],
])('ending a factor from 2027-01-12 on %s sets its end date to %s', (today, expectedDate) => {
  const factor = buildOtherFactor({ startDate: '2027-01-12', endDate: null });

  expect(endFactor(factor, today).endDate).toBe(expectedDate);
});
