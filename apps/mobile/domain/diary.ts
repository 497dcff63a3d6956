import type { Collection, RecordByCollection } from './records';

/**
 * Every record of one user. Each list is ascending by `getSortKey`, then by id, and keeps its
 * identity until one of its records changes.
 */
export type Diary = { readonly [C in Collection]: readonly RecordByCollection[C][] };

export const EMPTY_DIARY: Diary = {
  babies: [],
  triggers: [],
  favorites: [],
  meals: [],
  milkBatches: [],
  nursingFeeds: [],
  bottleFeeds: [],
  solidFeeds: [],
  symptoms: [],
  otherFactors: [],
  badges: [],
};

const SORT_KEY_GETTERS: { [C in Collection]: (record: RecordByCollection[C]) => string } = {
  babies: (baby) => baby.birthDate,
  triggers: (trigger) => trigger.createdAt,
  favorites: (favorite) => favorite.name.toLowerCase(),
  meals: (meal) => meal.eatenAt,
  milkBatches: (batch) => batch.expressedAt,
  nursingFeeds: (feed) => feed.startedAt,
  bottleFeeds: (feed) => feed.fedAt,
  solidFeeds: (feed) => feed.fedAt,
  symptoms: (symptom) => symptom.startedAt,
  otherFactors: (factor) => factor.startDate,
  badges: (badge) => badge.earnedAt,
};

export function getSortKey<C extends Collection>(
  collection: C,
  record: RecordByCollection[C],
): string {
  return SORT_KEY_GETTERS[collection](record);
}

/** Binary search: the first index at which `isAtOrAfter` holds, or `items.length`. */
export function findLowerBound<T>(items: readonly T[], isAtOrAfter: (item: T) => boolean): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    const item = items[middleIndex];
    if (item === undefined || isAtOrAfter(item)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** The records of `collection` whose sort key is in the half-open range [`start`, `end`). */
export function getRecordsInRange<C extends Collection>(
  diary: Diary,
  collection: C,
  start: string,
  end: string,
): RecordByCollection[C][] {
  const records: readonly RecordByCollection[C][] = diary[collection];
  const startIndex = findLowerBound(records, (record) => getSortKey(collection, record) >= start);
  const endIndex = findLowerBound(records, (record) => getSortKey(collection, record) >= end);
  return records.slice(startIndex, endIndex);
}
