import { type Diary, EMPTY_DIARY, getRecordsInRange, getSortKey } from '@/domain/diary';
import type { Collection, DiaryRecord } from '@/domain/records';

import { SHARD_KEY_PREFIX } from '../storage/keys';
import { COLLECTIONS, type Replacement } from './records';

// A shard holds the records of one collection whose sort keys share a prefix. Its size does not
// grow with the history, and the shards in key order form the sorted list, so a load needs no sort.

/** `2027-01-1` covers 10 to 19 January. */
const TEN_DAY_PREFIX_LENGTH = 9;

const SINGLE_SHARD_COLLECTIONS: readonly Collection[] = [
  'babies',
  'triggers',
  'favorites',
  'badges',
];

function getSortKeyPrefix(collection: Collection, record: DiaryRecord): string {
  if (SINGLE_SHARD_COLLECTIONS.includes(collection)) return '';
  return getSortKey(collection, record).slice(0, TEN_DAY_PREFIX_LENGTH);
}

function getShardKey(collection: Collection, sortKeyPrefix: string): string {
  return `${SHARD_KEY_PREFIX}${collection}/${sortKeyPrefix}`;
}

/** The content in `diary` of each shard that `replacements` touch; null for an empty shard. */
export function buildShardEntries(
  diary: Diary,
  replacements: readonly Replacement[],
): [string, DiaryRecord[] | null][] {
  const recordsByKey = new Map<string, DiaryRecord[] | null>();
  for (const { collection, previous, next } of replacements) {
    for (const record of [next, previous]) {
      if (!record) continue;
      const prefix = getSortKeyPrefix(collection, record);
      const key = getShardKey(collection, prefix);
      if (recordsByKey.has(key)) continue;
      const records = getRecordsInRange(diary, collection, prefix, `${prefix}\uffff`);
      recordsByKey.set(key, records.length > 0 ? records : null);
    }
  }
  return [...recordsByKey];
}

export function joinShards(recordsByKey: ReadonlyMap<string, DiaryRecord[]>): Diary {
  const sortedKeys = [...recordsByKey.keys()].sort();
  let diary = EMPTY_DIARY;
  for (const collection of COLLECTIONS) {
    const keyPrefix = getShardKey(collection, '');
    const shards = sortedKeys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => recordsByKey.get(key) ?? []);
    // `concat` copies whole arrays, where `flat` visits each element.
    diary = { ...diary, [collection]: new Array<DiaryRecord>().concat(...shards) };
  }
  return diary;
}
