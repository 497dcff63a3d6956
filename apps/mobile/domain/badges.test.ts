import { buildDiary, buildId, buildMeal, NOW } from '@/testing/factories';
import { buildPastMeal, getPastTime } from '@/testing/signalFactories';

import { findNewlyEarnedBadgeCodes, getBadgeProgress } from './badges';

const now = new Date(NOW);

function buildDailyMeals(dayCount, lastDaysAgo = 0) {
  return Array.from({ length: dayCount }, (_, index) => buildPastMeal(lastDaysAgo + index, 8));
}

function buildBadge(code, earnedAt = NOW) {
  return { id: buildId(), code, earnedAt };
}

describe('findNewlyEarnedBadgeCodes', () => {
  it.each([
    [0, []],
    [6, ['first_log']],
    [7, ['first_log', 'streak_7_days']],
    [29, ['first_log', 'streak_7_days']],
    [30, ['first_log', 'streak_7_days', 'streak_30_days']],
  ])('after %i consecutive days returns %j', (dayCount, expectedCodes) => {
    const diary = buildDiary({ meals: buildDailyMeals(dayCount) });

    expect(findNewlyEarnedBadgeCodes(diary, now)).toEqual(expectedCodes);
  });

  it.each([
    [49, false],
    [50, true],
  ])('after %i meals includes meals_50: %s', (mealCount, expected) => {
    const diary = buildDiary({ meals: Array.from({ length: mealCount }, () => buildMeal()) });

    expect(findNewlyEarnedBadgeCodes(diary, now).includes('meals_50')).toBe(expected);
  });

  it('includes a streak that has since ended', () => {
    const diary = buildDiary({ meals: buildDailyMeals(7, 3) });

    expect(findNewlyEarnedBadgeCodes(diary, now)).toContain('streak_7_days');
  });

  it('omits a badge that already has a record', () => {
    const diary = buildDiary({ meals: [buildMeal()], badges: [buildBadge('first_log')] });

    expect(findNewlyEarnedBadgeCodes(diary, now)).toEqual([]);
  });
});

describe('getBadgeProgress', () => {
  it('counts toward each target', () => {
    const progress = getBadgeProgress(buildDiary({ meals: buildDailyMeals(10) }), now);

    expect(progress.map(({ code, count, targetCount }) => [code, count, targetCount])).toEqual([
      ['first_log', 1, 1],
      ['streak_7_days', 7, 7],
      ['streak_30_days', 10, 30],
      ['meals_50', 10, 50],
      ['first_export', 0, 1],
    ]);
  });

  it('keeps an earned badge after its entries are deleted', () => {
    const progress = getBadgeProgress(buildDiary({ badges: [buildBadge('meals_50')] }), now);

    expect(progress).toContainEqual({
      code: 'meals_50',
      count: 50,
      targetCount: 50,
      earnedAt: NOW,
    });
  });

  it('dates a badge that two phones saved by the earlier record', () => {
    const earnedAt = getPastTime(3, 8);
    const badges = [buildBadge('first_log'), buildBadge('first_log', earnedAt)];

    expect(getBadgeProgress(buildDiary({ badges }), now)[0].earnedAt).toBe(earnedAt);
  });
});
