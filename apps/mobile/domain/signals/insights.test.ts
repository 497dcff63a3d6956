import {
  buildBaby,
  buildBottleFeed,
  buildId,
  buildMilkBatch,
  buildSolidFeed,
  buildTrigger,
} from '@/testing/factories';
import {
  buildComparedDays,
  buildPastFactor,
  buildPastMeal,
  buildPastSymptom,
  computeDairyStat,
  computeTestInsights,
  DAIRY_ID,
  EGG_ID,
  getPastDate,
  getPastTime,
  SOY_ID,
} from '@/testing/signalFactories';

function getTriggerNames(insights) {
  return insights.stats.map((stat) => stat.trigger.name);
}

describe('trigger list', () => {
  it('is empty for an empty diary', () => {
    expect(computeTestInsights({})).toMatchObject({ stats: [], unreachedMealsReason: null });
  });

  it('omits a trigger whose only exposure is before the period', () => {
    expect(computeTestInsights({ meals: [buildPastMeal(60, 8)] }).stats).toEqual([]);
  });

  it('sorts by signal before p-value', () => {
    const { meals, symptoms } = buildComparedDays({ exposed: [8, 10], unexposed: [0, 20] });
    const eggMeals = [29, 30, 31, 32, 33].map((daysAgo) => buildPastMeal(daysAgo, 8, [EGG_ID]));
    const soyMeals = [6, 7, 8, 9].map((daysAgo) => buildPastMeal(daysAgo, 8, [SOY_ID]));

    const insights = computeTestInsights({ meals: [...meals, ...eggMeals, ...soyMeals], symptoms });

    expect(getTriggerNames(insights)).toEqual(['Dairy', 'Egg', 'Soy']);
  });

  it('sorts equal signals by p-value before name', () => {
    const { meals, symptoms } = buildComparedDays({ exposed: [3, 4], unexposed: [0, 20] });
    const soyMeals = [5, 6, 7].map((daysAgo) => buildPastMeal(daysAgo, 8, [SOY_ID]));

    const insights = computeTestInsights({ meals: [...meals, ...soyMeals], symptoms });

    expect(getTriggerNames(insights)).toEqual(['Soy', 'Dairy']);
  });

  it('sorts equal figures by name, ignoring case', () => {
    const trigger = buildTrigger({ name: 'oats' });
    const meals = [buildPastMeal(5, 8, [SOY_ID, trigger.id, DAIRY_ID])];

    const insights = computeTestInsights({ triggers: [trigger], meals });

    expect(getTriggerNames(insights)).toEqual(['Dairy', 'oats', 'Soy']);
  });
});

it('counts a day with a nursed meal, a bottle from a batch or solids as logged', () => {
  const batch = buildMilkBatch({ expressedAt: getPastTime(9, 8) });

  const insights = computeTestInsights({
    meals: [buildPastMeal(1, 8, []), buildPastMeal(1, 12, [])],
    milkBatches: [batch],
    bottleFeeds: [buildBottleFeed({ batchId: batch.id, fedAt: getPastTime(2, 8) })],
    solidFeeds: [buildSolidFeed({ fedAt: getPastTime(3, 8) })],
    symptoms: [buildPastSymptom(4, 8)],
  });

  expect(insights.loggedDayCount).toBe(3);
});

describe('other factors', () => {
  const records = { meals: [buildPastMeal(5, 8)], symptoms: [buildPastSymptom(4, 7)] };

  it('excludes a symptom on a covered day from the links and the shares', () => {
    const stat = computeDairyStat({ ...records, otherFactors: [buildPastFactor(4)] });

    expect(stat).toMatchObject({
      episodes: [],
      exposureShare: { symptomDayCount: 0, dayCount: 1 },
    });
  });

  it('counts the days and symptoms that an ongoing factor leaves out', () => {
    const otherFactors = [{ ...buildPastFactor(5), endDate: null }];

    expect(computeTestInsights({ ...records, otherFactors })).toMatchObject({
      excludedDayCount: 6,
      excludedSymptomCount: 1,
      loggedDayCount: 0,
    });
  });

  it("ignores another baby's factor", () => {
    const otherFactors = [{ ...buildPastFactor(4), babyId: buildId() }];

    expect(computeDairyStat({ ...records, otherFactors }).episodes).toHaveLength(1);
  });
});

describe('symptom-type filter', () => {
  const { meals, symptoms: fussiness } = buildComparedDays({
    exposed: [10, 10],
    unexposed: [20, 20],
  });
  const rashes = fussiness
    .slice(2, 10)
    .map((symptom) => ({ ...symptom, id: buildId(), type: 'rash' }));
  const records = { meals, symptoms: [...fussiness, ...rashes] };

  it.each([
    [null, 'low'],
    ['rash', 'high'],
  ])(
    'set to %s gives a %s signal for a baby who is fussy every day',
    (symptomType, expectedSignal) => {
      expect(computeDairyStat(records, { symptomType }).signal).toBe(expectedSignal);
    },
  );

  it('keeps every type among its options', () => {
    expect(computeTestInsights(records, { symptomType: 'rash' }).symptomTypeCounts).toEqual([
      { type: 'fussiness', count: 30 },
      { type: 'rash', count: 8 },
    ]);
  });
});

describe('unreachedMealsReason', () => {
  const babies = [buildBaby({ mode: 'pumping' })];
  const buildBottleRecords = (expressedAt) => {
    const batch = buildMilkBatch({ expressedAt });
    return { babies, milkBatches: [batch], bottleFeeds: [buildBottleFeed({ batchId: batch.id })] };
  };

  it.each([
    ['the baby is nursed', {}, null],
    ['the meal is in a bottle', buildBottleRecords(getPastTime(5, 12)), null],
    [
      'the baby was born later',
      { babies: [buildBaby({ birthDate: getPastDate(4) })] },
      'before_birth',
    ],
    ['no bottle names a batch', { babies, bottleFeeds: [buildBottleFeed()] }, 'no_batch_bottles'],
    ['the batch has no meals', buildBottleRecords(getPastTime(1, 12)), 'no_meals_before_pumping'],
  ])('reflects that %s', (_, records, expectedReason) => {
    const insights = computeTestInsights({ meals: [buildPastMeal(5, 8)], ...records });

    expect(insights.unreachedMealsReason).toBe(expectedReason);
  });
});
