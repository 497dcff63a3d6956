/**
 * @jest-environment ./testing/timeZoneEnvironment.js
 * @time-zone America/New_York
 */
import { buildDiary, buildMeal, buildOtherFactor, buildSymptom } from '@/testing/factories';
import { toTimestamp } from '@/testing/timeZone';

import { getEntries } from './entries';

const DAY = { startDate: '2027-01-12', endDate: '2027-01-12' };

const getRecords = (diary, range) => getEntries(diary, range).map(({ record }) => record);

describe('getEntries', () => {
  it('includes an evening meal whose UTC date is the next day', () => {
    const meal = buildMeal({ eatenAt: toTimestamp('2027-01-12T21:50') });

    expect(getRecords(buildDiary({ meals: [meal] }), DAY)).toEqual([meal]);
  });

  it('excludes the first minute of the next day', () => {
    const meal = buildMeal({ eatenAt: toTimestamp('2027-01-13T00:00') });

    expect(getRecords(buildDiary({ meals: [meal] }), DAY)).toEqual([]);
  });

  it('lists an other factor on its start date only', () => {
    const factor = buildOtherFactor({ startDate: '2027-01-12' });
    const earlierFactor = buildOtherFactor({ startDate: '2027-01-11' });

    expect(getRecords(buildDiary({ otherFactors: [factor, earlierFactor] }), DAY)).toEqual([
      factor,
    ]);
  });

  it('orders entries of different types newest first', () => {
    const meal = buildMeal({ eatenAt: toTimestamp('2027-01-12T08:00') });
    const symptom = buildSymptom({ startedAt: toTimestamp('2027-01-12T09:00') });

    expect(getRecords(buildDiary({ meals: [meal], symptoms: [symptom] }), DAY)).toEqual([
      symptom,
      meal,
    ]);
  });
});
