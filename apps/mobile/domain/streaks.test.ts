/**
 * @jest-environment ./testing/timeZoneEnvironment.js
 * @time-zone America/Chicago
 */
import {
  buildBottleFeed,
  buildDiary,
  buildMeal,
  buildMilkBatch,
  buildNursingFeed,
  buildOtherFactor,
  buildSolidFeed,
  buildSymptom,
  NOW,
} from '@/testing/factories';
import { buildPastMeal } from '@/testing/signalFactories';

import { computeStreaks } from './streaks';

it.each([
  ['is 0 without entries', [], 0, 0],
  ['counts days, not entries', [0, 0, 1], 2, 2],
  ['continues while today is still empty', [1, 2, 3], 3, 3],
  ['ends after a whole day without entries', [2, 3], 0, 2],
  ['restarts after a gap', [0, 2, 3, 4], 1, 3],
])('the streak %s', (_, daysAgoList, currentDayCount, longestDayCount) => {
  const diary = buildDiary({ meals: daysAgoList.map((daysAgo) => buildPastMeal(daysAgo, 12)) });

  expect(computeStreaks(diary, new Date(NOW))).toEqual({ currentDayCount, longestDayCount });
});

it.each([
  ['nursingFeeds', buildNursingFeed],
  ['bottleFeeds', buildBottleFeed],
  ['milkBatches', buildMilkBatch],
  ['solidFeeds', buildSolidFeed],
  ['symptoms', buildSymptom],
  ['otherFactors', buildOtherFactor],
])('counts a day that has only %s', (collection, buildRecord) => {
  const diary = buildDiary({ [collection]: [buildRecord()] });

  expect(computeStreaks(diary, new Date(NOW)).currentDayCount).toBe(1);
});

it('counts entries at 23:30 around a 23-hour day as a streak of 3', () => {
  const meals = ['2027-03-13T23:30-06:00', '2027-03-14T23:30-05:00', '2027-03-15T23:30-05:00'].map(
    (time) => buildMeal({ eatenAt: new Date(time).toISOString() }),
  );

  const streaks = computeStreaks(buildDiary({ meals }), new Date('2027-03-15T23:45-05:00'));

  expect(streaks.currentDayCount).toBe(3);
});
