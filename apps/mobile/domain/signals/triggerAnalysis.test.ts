import {
  buildComparedDays,
  buildPastFactor,
  buildPastMeal,
  computeDairyStat,
  DAIRY_ID,
  SOY_ID,
} from '@/testing/signalFactories';

describe('signal', () => {
  it('is insufficient after 4 exposures, with one missing', () => {
    const stat = computeDairyStat(buildComparedDays({ exposed: [4, 4], unexposed: [1, 5] }));

    expect(stat).toMatchObject({ signal: 'insufficient', missingExposureCount: 1 });
  });

  it('has a level after the 5th exposure with matching symptoms', () => {
    const stat = computeDairyStat(buildComparedDays({ exposed: [5, 5], unexposed: [0, 0] }));

    expect(stat).toMatchObject({ signal: 'moderate', missingExposureCount: 0 });
  });

  it.each([
    ['low below 1.3', [9, 10], [7, 10], 'low'],
    ['moderate at exactly 1.3', [13, 15], [2, 3], 'moderate'],
    ['moderate at exactly 2', [6, 9], [7, 21], 'moderate'],
    ['high above 2', [7, 10], [3, 9], 'high'],
  ])('is %s', (_, exposed, unexposed, expectedSignal) => {
    expect(computeDairyStat(buildComparedDays({ exposed, unexposed })).signal).toBe(expectedSignal);
  });

  it('counts exposures on days that an other factor covers toward the five', () => {
    const records = buildComparedDays({ exposed: [5, 5], unexposed: [0, 0] });

    const stat = computeDairyStat({ ...records, otherFactors: [buildPastFactor(5, 4)] });

    expect(stat).toMatchObject({ missingExposureCount: 0, exposureShare: { dayCount: 3 } });
  });
});

describe('evidence', () => {
  it.each([
    ['no_baseline', [10, 10], [0, 2], false],
    ['strong', [8, 10], [4, 20], true],
    ['suggestive', [7, 10], [5, 20], false],
    ['weak', [5, 10], [5, 20], false],
  ])('is %s for %j against %j, with isFeatured %s', (evidence, exposed, unexposed, isFeatured) => {
    const stat = computeDairyStat(buildComparedDays({ exposed, unexposed }));

    expect(stat).toMatchObject({ evidence, isFeatured });
  });

  it('does not feature an insufficient signal with strong evidence', () => {
    const stat = computeDairyStat(buildComparedDays({ exposed: [4, 4], unexposed: [0, 20] }));

    expect(stat).toMatchObject({ evidence: 'strong', isFeatured: false });
  });
});

describe('noBaselineReason', () => {
  it.each([
    [null, [0, 3], []],
    ['exposed_most_days', [0, 2], []],
    ['other_factors', [0, 3], [buildPastFactor(10)]],
    ['other_factors', [0, 0], [buildPastFactor(30, 0)]],
  ])('is %s for non-exposure days %j (case %#)', (expectedReason, unexposed, otherFactors) => {
    const records = buildComparedDays({ exposed: [3, 6], unexposed });

    expect(computeDairyStat({ ...records, otherFactors }).noBaselineReason).toBe(expectedReason);
  });

  it('is few_logged_days when only half of four logged days have an exposure', () => {
    const records = buildComparedDays({ exposed: [1, 2], unexposed: [0, 2] });

    expect(computeDairyStat(records).noBaselineReason).toBe('few_logged_days');
  });

  it('is pending_days while the interval of the third non-exposure day is open', () => {
    const { meals } = buildComparedDays({ exposed: [0, 6], unexposed: [0, 2] });

    const stat = computeDairyStat({ meals: [...meals, buildPastMeal(0, 8, [])] });

    expect(stat.noBaselineReason).toBe('pending_days');
  });
});

describe('isRateDisplayable', () => {
  it.each([
    ['both shares are measured', [4, 5], [1, 5], true],
    ['no non-exposure day has a symptom', [4, 5], [0, 5], false],
    ['there is no baseline', [4, 5], [1, 2], false],
    ['the signal is insufficient', [4, 4], [1, 5], false],
  ])('when %s (%j against %j) is %s', (_, exposed, unexposed, expected) => {
    const stat = computeDairyStat(buildComparedDays({ exposed, unexposed }));

    expect(stat.isRateDisplayable).toBe(expected);
  });
});

describe('confoundingTriggers', () => {
  function buildDiaryWithSoy(soyDayCount, unexposed) {
    const { meals, symptoms } = buildComparedDays({ exposed: [10, 10], unexposed });
    const dairyMeals = meals.filter((meal) => meal.foods[0].triggerIds.includes(DAIRY_ID));
    for (const meal of dairyMeals.slice(0, soyDayCount))
      meal.foods[0].triggerIds = [DAIRY_ID, SOY_ID];
    return { meals, symptoms };
  }

  it.each([
    ['names a trigger with a high signal on 80% of the days', 8, [2, 20], ['Soy']],
    ['omits a trigger on 70% of the days', 7, [2, 20], []],
    ['omits a trigger with a low signal', 10, [20, 20], []],
  ])('%s', (_, soyDayCount, unexposed, expectedNames) => {
    const stat = computeDairyStat(buildDiaryWithSoy(soyDayCount, unexposed));

    expect(stat.confoundingTriggers.map((trigger) => trigger.name)).toEqual(expectedNames);
  });
});
