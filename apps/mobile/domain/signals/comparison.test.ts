import { buildSolidFeed } from '@/testing/factories';
import {
  buildComparedDays,
  buildPastMeal,
  buildPastSymptom,
  computeDairyStat,
  DAIRY_ID,
  getPastTime,
} from '@/testing/signalFactories';

/** 40 logged days with dairy at 08:00 on every fifth, and a symptom `lagHours` after each. */
function buildLaggedDiary(lagHours) {
  const daysAgoList = Array.from({ length: 40 }, (_, index) => index + 5);
  const isDairyDay = (daysAgo) => daysAgo % 5 === 0;
  return {
    meals: daysAgoList.map((daysAgo) =>
      buildPastMeal(daysAgo, 8, isDairyDay(daysAgo) ? [DAIRY_ID] : []),
    ),
    symptoms: daysAgoList
      .filter(isDairyDay)
      .map((daysAgo) => buildPastSymptom(daysAgo, 8 + lagHours)),
  };
}

describe('day shares', () => {
  it('rates 8 of 10 against 4 of 20 as 4, high, with p = 0.0027', () => {
    const stat = computeDairyStat(buildComparedDays({ exposed: [8, 10], unexposed: [4, 20] }));

    expect(stat).toMatchObject({
      exposureShare: { symptomDayCount: 8, dayCount: 10 },
      nonExposureShare: { symptomDayCount: 4, dayCount: 20 },
      relativeRate: 4,
      signal: 'high',
      adjustedPValue: expect.closeTo(0.0027, 4),
    });
  });

  it('does not count a day without intake as a non-exposure day', () => {
    const meals = [buildPastMeal(20, 8), buildPastMeal(10, 8, [])];

    const stat = computeDairyStat({ meals, symptoms: [buildPastSymptom(15, 14)] });

    expect(stat.nonExposureShare).toEqual({ symptomDayCount: 0, dayCount: 1 });
  });

  it("measures an exposure day from that day's first exposure", () => {
    const meals = [buildPastMeal(20, 8), buildPastMeal(20, 20), buildPastMeal(10, 8, [])];

    const stat = computeDairyStat({ meals, symptoms: [buildPastSymptom(20, 11)] });

    expect(stat.exposureShare).toEqual({ symptomDayCount: 1, dayCount: 1 });
  });

  it.each([
    [13.9, 0],
    [14, 1],
  ])(
    'with a median first exposure at 12:00, a symptom at hour %s gives %i baseline symptom days',
    (hour, expectedCount) => {
      const dairyMeals = [buildPastMeal(30, 7), buildPastMeal(29, 12), buildPastMeal(28, 22)];
      const meals = [...dairyMeals, buildPastMeal(10, 6, [])];

      const stat = computeDairyStat({ meals, symptoms: [buildPastSymptom(10, hour)] });

      expect(stat.nonExposureShare.symptomDayCount).toBe(expectedCount);
    },
  );

  it('leaves out a symptom-free day whose interval has not ended', () => {
    const stat = computeDairyStat({ meals: [buildPastMeal(0, 8), buildPastMeal(10, 8, [])] });

    expect(stat.exposureShare).toEqual({ symptomDayCount: 0, dayCount: 0 });
  });

  it('counts a symptom day whose interval has not ended', () => {
    const meals = [buildPastMeal(0, 8), buildPastMeal(10, 8, [])];

    const stat = computeDairyStat({ meals, symptoms: [buildPastSymptom(0, 14)] });

    expect(stat.exposureShare).toEqual({ symptomDayCount: 1, dayCount: 1 });
  });
});

describe('lag interval', () => {
  it.each([
    [2, 2],
    [25.9, 2],
    [26, 26],
    [49.9, 26],
    [50, 50],
    [72, 50],
  ])('for symptoms after %s h starts at %i h', (lagHours, startHours) => {
    expect(computeDairyStat(buildLaggedDiary(lagHours))).toMatchObject({
      lagInterval: { startHours },
      exposureShare: { symptomDayCount: 8 },
    });
  });

  it.each([
    [30, 2],
    [60, 4],
  ])('multiplies the p-value for symptoms after %i h by %i', (lagHours, multiplier) => {
    const firstDayPValue = computeDairyStat(buildLaggedDiary(6)).adjustedPValue;

    const stat = computeDairyStat(buildLaggedDiary(lagHours));

    expect(stat.adjustedPValue).toBe(firstDayPValue * multiplier);
  });

  it('is 2–26 h when no adjusted p-value is at most 0.1', () => {
    const { meals, symptoms } = buildLaggedDiary(30);

    const stat = computeDairyStat({ meals, symptoms: symptoms.slice(0, 1) });

    expect(stat.lagInterval).toMatchObject({ startHours: 2, endHours: 26 });
  });

  it('is 2–72 h when there is no non-exposure day', () => {
    const stat = computeDairyStat(buildComparedDays({ exposed: [3, 6], unexposed: [0, 0] }));

    expect(stat.lagInterval).toMatchObject({ startHours: 2, endHours: 72 });
  });

  it.each([
    [1, 72],
    [2, 24],
  ])('for one meal and %i solids entries ends at %i h', (solidsCount, expectedEndHours) => {
    const solidFeeds = Array.from({ length: solidsCount }, () =>
      buildSolidFeed({ fedAt: getPastTime(5, 8), triggerIds: [DAIRY_ID] }),
    );

    const stat = computeDairyStat({ meals: [buildPastMeal(9, 8)], solidFeeds });

    expect(stat.lagInterval.endHours).toBe(expectedEndHours);
  });
});
