import type { Change } from '@/domain/changes';
import { collectTriggerIds } from '@/domain/triggers';

import type { DiaryStore } from '../store/DiaryStore';
import { COLLECTIONS } from '../store/records';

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
