import { getBatchBalance } from '@/domain/milk';
import {
  buildBaby,
  buildBottleFeed,
  buildDiary,
  buildFood,
  buildId,
  buildMeal,
  buildMilkBatch,
  buildNursingFeed,
  buildSolidFeed,
  buildTrigger,
} from '@/testing/factories';
import {
  buildPastMeal,
  buildPastSymptom,
  computeDairyStat,
  computeTestInsights,
  DAIRY_ID,
  getPastDate,
  getPastTime,
  SOY_ID,
} from '@/testing/signalFactories';

const babies = [buildBaby({ mode: 'pumping' })];

describe('nursing exposures', () => {
  it('counts several foods with the same trigger in one meal once', () => {
    const food = buildFood({ triggerIds: [DAIRY_ID] });

    const stat = computeDairyStat({ meals: [buildMeal({ foods: [food, food] })] });

    expect(stat.exposureCount).toBe(1);
  });

  it('counts meals from the first instant of the 60-day period', () => {
    const meals = [buildPastMeal(60, 23.99), buildPastMeal(59, 0)];

    expect(computeDairyStat({ meals }).exposureCount).toBe(1);
  });

  it('ignores meals before the birth date', () => {
    const babies = [buildBaby({ birthDate: getPastDate(2) })];
    const meals = [buildPastMeal(3, 23), buildPastMeal(2, 1)];

    expect(computeDairyStat({ babies, meals }).exposureCount).toBe(1);
  });

  it('keeps earlier exposures after a change to pumping', () => {
    const feedingModePeriods = [
      { startDate: '2026-10-01', mode: 'both' },
      { startDate: getPastDate(2), mode: 'pumping' },
    ];
    const meals = [buildPastMeal(4, 8), buildPastMeal(3, 8), buildPastMeal(2, 8)];

    const stat = computeDairyStat({ babies: [buildBaby({ feedingModePeriods })], meals });

    expect(stat.exposureCount).toBe(2);
  });

  it.each([
    [1.9, 0],
    [2, 1],
    [24, 1],
    [24.1, 0],
  ])(
    'while pumping, a nursing feed %s h after a meal gives %i exposures',
    (hours, expectedCount) => {
      const nursingFeeds = [buildNursingFeed({ startedAt: getPastTime(3, 8 + hours) })];

      const { stats } = computeTestInsights({ babies, meals: [buildPastMeal(3, 8)], nursingFeeds });

      expect(stats).toHaveLength(expectedCount);
    },
  );

  it("ignores another baby's nursing feed", () => {
    const nursingFeeds = [buildNursingFeed({ babyId: buildId(), startedAt: getPastTime(3, 12) })];

    const { stats } = computeTestInsights({ babies, meals: [buildPastMeal(3, 8)], nursingFeeds });

    expect(stats).toEqual([]);
  });

  it('ignores a tag whose trigger no longer exists', () => {
    expect(computeTestInsights({ meals: [buildPastMeal(1, 8, [buildId()])] }).stats).toEqual([]);
  });

  it('counts an archived trigger', () => {
    const trigger = buildTrigger({ isArchived: true });
    const meals = [buildPastMeal(1, 8, [trigger.id])];

    const { stats } = computeTestInsights({ triggers: [trigger], meals });

    expect(stats).toMatchObject([{ trigger, exposureCount: 1 }]);
  });
});

describe('bottle exposures', () => {
  const batch = buildMilkBatch({ expressedAt: getPastTime(1, 12), volumeMl: 100 });
  const bottle = buildBottleFeed({ batchId: batch.id, fedAt: getPastTime(1, 20), volumeMl: 60 });
  const records = { babies, milkBatches: [batch], bottleFeeds: [bottle] };

  it('traces a symptom at 23:00 through the 20:00 bottle to the 08:00 soy meal', () => {
    const meal = buildPastMeal(1, 8, [SOY_ID]);
    const symptom = buildPastSymptom(1, 23);
    const diary = buildDiary({ ...records, meals: [meal], symptoms: [symptom] });

    const [stat] = computeTestInsights(diary).stats;

    const exposedAtMs = Date.parse(bottle.fedAt);
    const exposure = { source: 'bottle', exposedAtMs, meal, batch, bottle };
    expect(stat).toMatchObject({ trigger: { id: SOY_ID }, exposureCount: 1 });
    expect(stat.episodes).toEqual([{ symptom, exposure, reactionHours: 3 }]);
    expect(getBatchBalance(diary, batch).remainingMl).toBe(40);
  });

  it('counts one exposure, from the last meal, when two meals have the trigger', () => {
    const meals = [buildPastMeal(1, 6), buildPastMeal(1, 9)];

    const stat = computeDairyStat({ ...records, meals, symptoms: [buildPastSymptom(1, 23)] });

    expect(stat).toMatchObject({ exposureCount: 1, episodes: [{ exposure: { meal: meals[1] } }] });
  });

  it('traces milk that was frozen before the period', () => {
    const milkBatches = [{ ...batch, expressedAt: getPastTime(90, 12) }];

    const stat = computeDairyStat({ ...records, milkBatches, meals: [buildPastMeal(90, 8)] });

    expect(stat.exposureCount).toBe(1);
  });

  it.each([0, 1])('gives twin %i one exposure from a shared batch', (babyIndex) => {
    const twins = [babies[0], buildBaby({ id: buildId(), mode: 'pumping' })];
    const bottleFeeds = twins.map((twin) => ({ ...bottle, id: buildId(), babyId: twin.id }));
    const meals = [buildPastMeal(1, 8)];

    const stat = computeDairyStat({ ...records, babies: [twins[babyIndex]], bottleFeeds, meals });

    expect(stat.exposureCount).toBe(1);
  });

  it.each([
    ['no batch', null],
    ['a deleted batch', buildId()],
  ])('leaves out a bottle with %s as unknown source', (_, batchId) => {
    const bottleFeeds = [{ ...bottle, batchId }];

    const insights = computeTestInsights({ ...records, bottleFeeds, meals: [buildPastMeal(1, 8)] });

    expect(insights).toMatchObject({ stats: [], unknownSourceBottleCount: 1, loggedDayCount: 0 });
  });

  it.each([
    [22, 0],
    [13, 1],
  ])('a meal logged at %i:00 gives %i exposures through the 17:00 batch', (hour, expectedCount) => {
    const milkBatches = [{ ...batch, expressedAt: getPastTime(1, 17) }];

    const insights = computeTestInsights({
      ...records,
      milkBatches,
      meals: [buildPastMeal(1, hour)],
    });

    expect(insights.stats).toHaveLength(expectedCount);
  });

  it('counts exposures by source', () => {
    const stat = computeDairyStat({
      ...records,
      babies: [buildBaby({ mode: 'both' })],
      meals: [buildPastMeal(1, 8), buildPastMeal(5, 8)],
      solidFeeds: [buildSolidFeed({ triggerIds: [DAIRY_ID] })],
    });

    expect(stat.exposureCountBySource).toEqual({ nursing: 2, bottle: 1, solids: 1 });
  });
});

it("does not expose a baby to another baby's solids", () => {
  const solidFeeds = [buildSolidFeed({ babyId: buildId(), triggerIds: [DAIRY_ID] })];

  expect(computeTestInsights({ solidFeeds }).stats).toEqual([]);
});
