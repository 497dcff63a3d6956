import type { Diary } from '../diary';
import type { Entry } from '../entries';
import { getNursingFeedsAfterMeal } from '../milk';
import type { Meal, Symptom } from '../records';
import type { Episode } from './types';

export type ChainEntry = Exclude<Entry, { collection: 'otherFactors' }>;

/** The first logged feed in the transfer window of `meal` that precedes `symptom`, if any. */
function listFirstNursingEntry(diary: Diary, meal: Meal, symptom: Symptom): ChainEntry[] {
  const feed = getNursingFeedsAfterMeal(diary, meal).find(
    ({ babyId, startedAt }) => babyId === symptom.babyId && startedAt <= symptom.startedAt,
  );
  return feed ? [{ collection: 'nursingFeeds', record: feed, occurredAt: feed.startedAt }] : [];
}

function listExposureEntries(diary: Diary, { exposure, symptom }: Episode): ChainEntry[] {
  if (exposure.source === 'solids') {
    const { solidFeed } = exposure;
    return [{ collection: 'solidFeeds', record: solidFeed, occurredAt: solidFeed.fedAt }];
  }
  const { meal } = exposure;
  const mealEntry: ChainEntry = { collection: 'meals', record: meal, occurredAt: meal.eatenAt };
  if (exposure.source === 'nursing') {
    return [mealEntry, ...listFirstNursingEntry(diary, meal, symptom)];
  }
  const { batch, bottle } = exposure;
  return [
    mealEntry,
    { collection: 'milkBatches', record: batch, occurredAt: batch.expressedAt },
    { collection: 'bottleFeeds', record: bottle, occurredAt: bottle.fedAt },
  ];
}

/** The entries that lead from the food to the symptom of `episode`, in that order. */
export function buildExposureChain(diary: Diary, episode: Episode): ChainEntry[] {
  const { symptom } = episode;
  return [
    ...listExposureEntries(diary, episode),
    { collection: 'symptoms', record: symptom, occurredAt: symptom.startedAt },
  ];
}
