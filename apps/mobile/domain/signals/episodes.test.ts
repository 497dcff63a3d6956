import { buildId, buildSolidFeed } from '@/testing/factories';
import {
  buildPastMeal,
  buildPastSymptom,
  computeDairyStat,
  computeTestInsights,
  DAIRY_ID,
  getPastDate,
  getPastTime,
} from '@/testing/signalFactories';

import { summarizeEpisodes } from './episodeSummary';

function buildDairySolids(daysAgo, hour) {
  return buildSolidFeed({ fedAt: getPastTime(daysAgo, hour), triggerIds: [DAIRY_ID] });
}

function summarizeDairyEpisodes(records) {
  const { stats, period } = computeTestInsights(records);
  return summarizeEpisodes(stats[0].episodes, period);
}

describe('links', () => {
  it.each([
    [1.99, 0],
    [2, 1],
    [72, 1],
    [72.01, 0],
  ])('a symptom %s h after a meal gives %i episodes', (hours, expectedCount) => {
    const symptoms = [buildPastSymptom(10, 8 + hours)];

    const stat = computeDairyStat({ meals: [buildPastMeal(10, 8)], symptoms });

    expect(stat.episodes).toHaveLength(expectedCount);
  });

  it.each([
    [-0.01, 0],
    [0, 1],
    [24, 1],
    [24.01, 0],
  ])('a symptom %s h after solids gives %i episodes', (hours, expectedCount) => {
    const symptoms = [buildPastSymptom(10, 8 + hours)];

    const stat = computeDairyStat({ solidFeeds: [buildDairySolids(10, 8)], symptoms });

    expect(stat.episodes).toHaveLength(expectedCount);
  });

  it('measures from the most recent exposure whose window contains the symptom', () => {
    const meals = [buildPastMeal(5, 6), buildPastMeal(5, 9), buildPastMeal(5, 13)];

    const stat = computeDairyStat({ meals, symptoms: [buildPastSymptom(5, 14)] });

    expect(stat.episodes).toMatchObject([{ reactionHours: 5 }]);
  });

  it('links to an earlier meal when the window of later solids has ended', () => {
    const records = { meals: [buildPastMeal(7, 8)], solidFeeds: [buildDairySolids(6, 8)] };

    const stat = computeDairyStat({ ...records, symptoms: [buildPastSymptom(5, 10)] });

    expect(stat.episodes).toMatchObject([{ exposure: { source: 'nursing' }, reactionHours: 50 }]);
  });

  it('links a symptom to an exposure just before the period', () => {
    const meals = [buildPastMeal(62, 8), buildPastMeal(1, 8)];
    const symptoms = [buildPastSymptom(60, 8), buildPastSymptom(59, 8)];

    const stat = computeDairyStat({ meals, symptoms });

    expect(stat).toMatchObject({ exposureCount: 1, episodes: [{ symptom: symptoms[1] }] });
  });

  it("ignores another baby's symptom", () => {
    const symptoms = [buildPastSymptom(5, 14, { babyId: buildId() })];

    expect(computeDairyStat({ meals: [buildPastMeal(5, 8)], symptoms }).episodes).toEqual([]);
  });

  it('lists episodes newest first', () => {
    const symptoms = [buildPastSymptom(5, 12), buildPastSymptom(5, 18)];

    const stat = computeDairyStat({ meals: [buildPastMeal(5, 8)], symptoms });

    expect(stat.episodes.map((episode) => episode.reactionHours)).toEqual([10, 4]);
  });
});

describe('summarizeEpisodes', () => {
  const meals = [buildPastMeal(5, 8)];

  it.each([
    [[], null],
    [[3, 4, 30], 4],
    [[3, 4, 9, 30], 6.5],
  ])('gives reaction times %j a median of %s', (reactionHours, expectedMedian) => {
    const symptoms = reactionHours.map((hours) => buildPastSymptom(5, 8 + hours));

    expect(summarizeDairyEpisodes({ meals, symptoms }).medianReactionHours).toBe(expectedMedian);
  });

  it('counts linked symptoms by type, most frequent first', () => {
    const symptoms = ['gas', 'rash', 'rash'].map((type) => buildPastSymptom(5, 14, { type }));

    expect(summarizeDairyEpisodes({ meals, symptoms }).symptomTypeCounts).toEqual([
      { type: 'rash', count: 2 },
      { type: 'gas', count: 1 },
    ]);
  });

  it('averages severity by week and leaves a gap for a week without episodes', () => {
    const meals = [buildPastMeal(14, 8), buildPastMeal(7, 23)];
    const symptoms = [
      buildPastSymptom(14, 14, { severity: 5 }),
      buildPastSymptom(6, 2, { severity: 1 }),
      buildPastSymptom(5, 2, { severity: 2 }),
    ];

    const { weeklySeverities } = summarizeDairyEpisodes({ meals, symptoms });

    expect(weeklySeverities.slice(-3).map((week) => week.meanSeverity)).toEqual([5, null, 1.5]);
  });

  it('counts weeks back from today and cuts the first at the start of the period', () => {
    const { weeklySeverities } = summarizeDairyEpisodes({ meals });

    expect([weeklySeverities[0], weeklySeverities.at(-1)]).toMatchObject([
      { startDate: getPastDate(59), endDate: getPastDate(56) },
      { startDate: getPastDate(6), endDate: getPastDate(0) },
    ]);
  });
});
