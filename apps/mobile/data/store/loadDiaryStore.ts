import type { DiaryRecord } from '@/domain/records';

import { PULL_STATE_KEY, QUEUE_KEY_PREFIX, SHARD_KEY_PREFIX } from '../storage/keys';
import type { VersionedStorage } from '../storage/VersionedStorage';
import { ConfirmedRecords } from './ConfirmedRecords';
import { DiaryStore } from './DiaryStore';
import { getRecordId } from './records';
import { joinShards } from './shards';
import { type DiaryState, INITIAL_PULL_STATE, type PullState, type QueueItem } from './state';

export async function loadDiaryStore(
  storage: VersionedStorage,
  createId: () => string,
  onChange: (state: DiaryState) => void,
): Promise<DiaryStore> {
  const keys = await storage.listKeys();
  const [shards, queueItems, storedPullState] = await Promise.all([
    storage.readValues<DiaryRecord[]>(keys.filter((key) => key.startsWith(SHARD_KEY_PREFIX))),
    storage.readValues<QueueItem>(keys.filter((key) => key.startsWith(QUEUE_KEY_PREFIX))),
    storage.readValue<PullState>(PULL_STATE_KEY),
  ]);

  let pullState = storedPullState ?? INITIAL_PULL_STATE;
  const unreadableTextsByKey = new Map([
    ...shards.unreadableTextsByKey,
    ...queueItems.unreadableTextsByKey,
  ]);
  if (unreadableTextsByKey.size > 0) {
    // The cursor is reset first: once the value has moved, nothing shows that it is missing.
    pullState = { ...pullState, cursor: 0, hasQuarantinedData: true };
    await storage.writeValue(PULL_STATE_KEY, pullState);
    await storage.quarantineValues(unreadableTextsByKey, createId());
  }

  const confirmed = new ConfirmedRecords(storage, joinShards(shards.valuesByKey));
  await confirmed.removeDuplicates();
  const queue = new Map(
    [...queueItems.valuesByKey.values()].map((item) => [getRecordId(item.change), item]),
  );
  return new DiaryStore(storage, confirmed, { queue, pullState }, onChange);
}
