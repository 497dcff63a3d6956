import type { Change } from '@/domain/changes';
import { collectTriggerIds } from '@/domain/triggers';

import type { DiaryStore } from '../store/DiaryStore';
import { COLLECTIONS, getRecordId } from '../store/records';

/** Saves come before deletions, and within each, parents before the records that reference them. */
export function getPushRank({ type, collection }: Change): number {
  return COLLECTIONS.indexOf(collection) + (type === 'delete' ? COLLECTIONS.length : 0);
}

function getParentIds(change: Change): string[] {
  if (change.type === 'delete') return change.mergedIntoId ? [change.mergedIntoId] : [];
  const { record } = change;
  return [
    'babyId' in record ? record.babyId : null,
    'batchId' in record ? record.batchId : null,
    'favoriteId' in record ? record.favoriteId : null,
    ...('foods' in record ? collectTriggerIds(record.foods) : []),
  ].filter((id) => id !== null);
}

/** The server would refuse `change`, or drop its reference, while it does not know a parent. */
export function hasUnsentParent(store: DiaryStore, change: Change): boolean {
  return getParentIds(change).some((id) => {
    const parentItem = store.state.queue.get(id);
    if (!parentItem || parentItem.failure?.code === 'record_deleted') return false;
    return !store.confirmed.getRecord(id);
  });
}

function getConfirmedBabyId(store: DiaryStore, change: Change): string | undefined {
  const record = store.confirmed.getRecord(getRecordId(change));
  return record && 'babyId' in record ? record.babyId : undefined;
}

/**
 * The server deletes a baby's entries with it. So an entry's deletion waits for its baby's, and the
 * baby's waits for each save of one of its entries, which may move that entry to another baby.
 */
export function isBlockedByCascade(store: DiaryStore, change: Change): boolean {
  if (change.type === 'save') return false;
  const { queue } = store.state;
  if (change.collection === 'babies') {
    return [...queue.values()].some(
      (item) =>
        item.change.type === 'save' &&
        !item.failure &&
        getConfirmedBabyId(store, item.change) === change.id,
    );
  }
  const babyId = getConfirmedBabyId(store, change);
  const babyItem = babyId === undefined ? undefined : queue.get(babyId);
  return babyItem?.change.type === 'delete' && !babyItem.failure;
}
