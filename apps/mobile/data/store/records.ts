import { buildSaveChange, type Change, type SaveChange } from '@/domain/changes';
import { type Diary, findLowerBound, getSortKey } from '@/domain/diary';
import type { Collection, DiaryRecord } from '@/domain/records';

/** Each collection comes after those that its records reference. */
export const COLLECTIONS: readonly Collection[] = [
  'babies',
  'triggers',
  'favorites',
  'milkBatches',
  'meals',
  'nursingFeeds',
  'bottleFeeds',
  'solidFeeds',
  'symptoms',
  'otherFactors',
  'badges',
];

/** A save for each record of `lists`. */
export function buildSaveChanges(lists: Diary): SaveChange[] {
  return COLLECTIONS.flatMap((collection) =>
    lists[collection].map((record) => buildSaveChange(collection, record)),
  );
}

export function getRecordId(change: Change): string {
  return change.type === 'save' ? change.record.id : change.id;
}

/** The record that remains after `change`. */
export function getSavedRecord(change: Change): DiaryRecord | undefined {
  return change.type === 'save' ? change.record : undefined;
}

export function getPhotoIds(record: DiaryRecord | undefined): readonly string[] {
  return record && 'photoIds' in record ? record.photoIds : [];
}

/** Deep equality of JSON values, ignoring the order of object keys. */
export function isEqualJson(left: unknown, right: unknown): boolean {
  if (typeof left !== 'object' || typeof right !== 'object' || !left || !right) {
    return left === right;
  }
  const leftEntries = Object.entries(left);
  return (
    leftEntries.length === Object.keys(right).length &&
    leftEntries.every(([key, value]) => isEqualJson(value, Reflect.get(right, key)))
  );
}

/** An insertion has no `previous`, and a removal has no `next`. */
export interface Replacement {
  collection: Collection;
  previous: DiaryRecord | undefined;
  next: DiaryRecord | undefined;
}

function findSortedIndex(
  list: readonly DiaryRecord[],
  collection: Collection,
  record: DiaryRecord,
): number {
  const sortKey = getSortKey(collection, record);
  return findLowerBound(list, (other) => {
    const otherSortKey = getSortKey(collection, other);
    return otherSortKey === sortKey ? other.id >= record.id : otherSortKey > sortKey;
  });
}

/** Copies only the lists that change, so that the others keep their identity. */
export function replaceRecords(diary: Diary, replacements: readonly Replacement[]): Diary {
  const changedLists: Partial<Record<Collection, DiaryRecord[]>> = {};
  let nextDiary = diary;
  for (const { collection, previous, next } of replacements) {
    if (previous === next) continue;
    let list = changedLists[collection];
    if (!list) {
      list = changedLists[collection] = diary[collection].slice();
      nextDiary = { ...nextDiary, [collection]: list };
    }
    if (previous) list.splice(findSortedIndex(list, collection, previous), 1);
    if (next) list.splice(findSortedIndex(list, collection, next), 0, next);
  }
  return nextDiary;
}
