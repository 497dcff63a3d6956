/**
 * @jest-environment ./testing/timeZoneEnvironment.js
 * @time-zone America/Chicago
 */
import { buildBaby, buildMeal, buildOtherFactor, buildSymptom } from '@/testing/factories';
import { computeDairyStat, computeTestInsights, DAIRY_ID } from '@/testing/signalFactories';
import { setTimeZone, toTimestamp } from '@/testing/timeZone';

function buildLocalMeal(localTime, triggerIds = [DAIRY_ID]) {
  return buildMeal({ eatenAt: toTimestamp(localTime), triggerIds });
}

function buildLocalSymptom(localTime) {
  return buildSymptom({ startedAt: toTimestamp(localTime) });
}

it('drops a 21:50 meal in New York from the logged days under a factor dated that day', () => {
  setTimeZone('America/New_York');
  const meals = [buildMeal({ eatenAt: '2027-01-13T02:50:00.000Z', triggerIds: [DAIRY_ID] })];
  const otherFactors = [buildOtherFactor({ startDate: '2027-01-12', endDate: '2027-01-12' })];

  const insights = computeTestInsights({ meals, otherFactors }, { now: '2027-01-13T03:00:00Z' });

  expect(insights).toMatchObject({ period: { endDate: '2027-01-12' }, loggedDayCount: 0 });
});

it('keeps the reaction time after travel from Los Angeles to New York', () => {
  setTimeZone('America/Los_Angeles');
  const meals = [buildLocalMeal('2027-01-10T19:00')];
  const symptoms = [buildLocalSymptom('2027-01-10T23:30')];
  setTimeZone('America/New_York');

  expect(computeDairyStat({ meals, symptoms }).episodes).toMatchObject([{ reactionHours: 4.5 }]);
});

it('starts the birth date at local midnight', () => {
  const babies = [buildBaby({ birthDate: '2027-01-10' })];
  const meals = ['2027-01-10T05:59:00.000Z', '2027-01-10T06:00:00.000Z'].map((eatenAt) =>
    buildMeal({ eatenAt, triggerIds: [DAIRY_ID] }),
  );

  expect(computeDairyStat({ babies, meals }).exposureCount).toBe(1);
});

describe('clock changes', () => {
  it('does not link 03:45 to a 01:30 meal when the clock skips an hour', () => {
    const meals = [buildLocalMeal('2027-03-14T01:30')];
    const symptoms = [buildLocalSymptom('2027-03-14T03:45')];

    expect(computeDairyStat({ meals, symptoms }, { now: '2027-03-20T12:00' }).episodes).toEqual([]);
  });

  it.each([
    ['23', ['2027-03-13T23:30', '2027-03-14T23:30', '2027-03-15T00:30'], '2027-03-20T12:00', 3],
    ['25', ['2027-11-07T00:30', '2027-11-07T23:30'], '2027-11-10T12:00', 1],
  ])('follows calendar days around a %s-hour day', (_, localTimes, now, expectedCount) => {
    const meals = localTimes.map((localTime) => buildLocalMeal(localTime));

    expect(computeTestInsights({ meals }, { now }).loggedDayCount).toBe(expectedCount);
  });

  it('uses the wall-clock reference time on a non-exposure day of 23 hours', () => {
    const meals = [buildLocalMeal('2027-03-01T08:00'), buildLocalMeal('2027-03-14T12:00', [])];
    const symptoms = [buildLocalSymptom('2027-03-14T10:00')];

    const stat = computeDairyStat({ meals, symptoms }, { now: '2027-03-20T12:00' });

    expect(stat.nonExposureShare.symptomDayCount).toBe(1);
  });
});
