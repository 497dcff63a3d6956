import type { Collection, DiaryRecord } from '@/domain/records';

import { getSavedRecord } from './records';
import type { Queue, QueueItem, SyncFailure } from './state';

export interface SyncState {
  status: 'synced' | 'pending' | 'failed';
  /** Why the server refused the record. */
  message?: string;
}

export interface FailedChange extends SyncFailure {
  id: string;
  collection: Collection;
  /** Undefined when the refused change is a deletion. */
  record: DiaryRecord | undefined;
  /** The record was deleted on another phone, so only a copy with a new id can be saved. */
  canSaveAsNew: boolean;
}

export interface QueueSummary {
  pendingCount: number;
  failedChanges: FailedChange[];
  /** Pending and failed changes together. */
  unsyncedCount: number;
}

export function getSyncState(item: QueueItem | undefined): SyncState {
  if (!item) return { status: 'synced' };
  return item.failure ? { status: 'failed', message: item.failure.message } : { status: 'pending' };
}

export function summarizeQueue(queue: Queue): QueueSummary {
  const failedChanges: FailedChange[] = [];
  let unsyncedCount = 0;
  queue.forEach(({ change, failure }, id) => {
    // The user did not enter a badge, so it does not count as an unsynced entry.
    if (change.collection === 'badges') return;
    unsyncedCount += 1;
    if (!failure) return;
    failedChanges.push({
      ...failure,
      id,
      collection: change.collection,
      record: getSavedRecord(change),
      canSaveAsNew: failure.code === 'record_deleted',
    });
  });
  return {
    pendingCount: unsyncedCount - failedChanges.length,
    failedChanges,
    unsyncedCount,
  };
}
