import { addDays, getStartOfDay, toTimestampRange, type DateRange } from './calendar';
import { getRecordsInRange, getSortKey, type Diary } from './diary';
import type { RecordByCollection, Timestamp } from './records';

export const ENTRY_COLLECTIONS = [
  'meals',
  'symptoms',
  'nursingFeeds',
  'milkBatches',
  'bottleFeeds',
  'solidFeeds',
  'otherFactors',
] as const;
export type EntryCollection = (typeof ENTRY_COLLECTIONS)[number];

/** A record that appears on the timeline. */
export type Entry<C extends EntryCollection = EntryCollection> = {
  [K in C]: { collection: K; record: RecordByCollection[K]; occurredAt: Timestamp };
}[C];

/** An other factor has no time of day, so it is dated at the start of its first day. */
export function toEntry<C extends EntryCollection>(
  collection: C,
  record: RecordByCollection[C],
): Entry<C> {
  const sortKey = getSortKey(collection, record);
  const occurredAt = collection === 'otherFactors' ? getStartOfDay(sortKey).toISOString() : sortKey;
  return { collection, record, occurredAt };
}

/** The records of `collection` that start on the days of `range`, oldest first. */
export function getRecordsOnDays<C extends EntryCollection>(
  diary: Diary,
  collection: C,
  range: DateRange,
): RecordByCollection[C][] {
  const { start, end } =
    collection === 'otherFactors'
      ? { start: range.startDate, end: addDays(range.endDate, 1) }
      : toTimestampRange(range);
  return getRecordsInRange(diary, collection, start, end);
}

function getCollectionEntries<C extends EntryCollection>(
  diary: Diary,
  collection: C,
  range: DateRange,
): Entry<C>[] {
  return getRecordsOnDays(diary, collection, range).map((record) => toEntry(collection, record));
}

export function compareEntriesNewestFirst(left: Entry, right: Entry): number {
  if (left.occurredAt === right.occurredAt) return 0;
  return left.occurredAt < right.occurredAt ? 1 : -1;
}

/** The entries that start on the days of `range`, newest first. */
export function getEntries(diary: Diary, range: DateRange): Entry[] {
  return ENTRY_COLLECTIONS.flatMap((collection) =>
    getCollectionEntries(diary, collection, range),
  ).sort(compareEntriesNewestFirst);
}

/** Undefined for the parent's own entries: meals and pumping. */
export function getEntryBabyId({ record }: Entry): string | undefined {
  return 'babyId' in record ? record.babyId : undefined;
}
