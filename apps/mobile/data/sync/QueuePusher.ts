import { buildBabyEntryDeletions } from '@/domain/babyChanges';
import { buildSaveChange, type DeleteChange, type SaveChange } from '@/domain/changes';

import { type ApiError, isRefusal } from '../api/ApiError';
import type { DiaryApi } from '../api/DiaryApi';
import type { PhotoUploader } from '../photos/PhotoUploader';
import type { DiaryStore } from '../store/DiaryStore';
import { getPhotoIds, getRecordId } from '../store/records';
import type { QueueItem, QueueUpdate, SyncFailure } from '../store/state';
import { getPushRank, hasUnsentParent, isBlockedByCascade } from './dependencies';
import { describePhotoRefusal, describeRefusal } from './failures';
import { resolveTriggerConflict } from './triggerConflict';

interface QueuePusherOptions {
  api: DiaryApi;
  store: DiaryStore;
  uploader: PhotoUploader;
  isDeferred(item: QueueItem): boolean;
}

export class QueuePusher {
  /** Items that failed go last, so that one which always gets a 5xx blocks no other. */
  private readonly errorCounts = new WeakMap<QueueItem, number>();

  constructor(private readonly options: QueuePusherOptions) {}

  /**
   * Sends every item that is ready. Resolves to false when one was postponed and needs a retry, and
   * rejects at the first transient error.
   */
  async pushQueue(): Promise<boolean> {
    const postponedItems = new Set<QueueItem>();
    const isReady = (item: QueueItem) => !postponedItems.has(item) && this.isReady(item);
    for (;;) {
      const items = this.sortQueue();
      if (!items.some(isReady)) return postponedItems.size === 0;
      for (const item of items) {
        if (isReady(item) && !(await this.pushItem(item))) postponedItems.add(item);
      }
    }
  }

  private sortQueue(): QueueItem[] {
    return [...this.options.store.state.queue.values()].sort(
      (left, right) =>
        this.getErrorCount(left) - this.getErrorCount(right) ||
        getPushRank(left.change) - getPushRank(right.change),
    );
  }

  private getErrorCount(item: QueueItem): number {
    return this.errorCounts.get(item) ?? 0;
  }

  private isCurrent(item: QueueItem): boolean {
    return this.options.store.state.queue.get(getRecordId(item.change)) === item;
  }

  private isReady(item: QueueItem): boolean {
    return (
      this.isCurrent(item) &&
      !item.failure &&
      !this.options.isDeferred(item) &&
      !hasUnsentParent(this.options.store, item.change) &&
      !isBlockedByCascade(this.options.store, item.change)
    );
  }

  /** Resolves to false when the item is postponed. */
  private async pushItem(item: QueueItem): Promise<boolean> {
    const { change } = item;
    try {
      if (change.type === 'delete') await this.pushDeletion(item, change);
      else await this.settleItem(item, await this.pushSave(change));
      return true;
    } catch (error) {
      if (isRefusal(error)) return this.handleRefusal(item, error);
      this.errorCounts.set(item, this.getErrorCount(item) + 1);
      throw error;
    }
  }

  private async handleRefusal(item: QueueItem, error: ApiError): Promise<boolean> {
    const { change } = item;
    if (error.code === 'future_time') return false;
    if (error.existingId && change.type === 'save' && change.collection === 'triggers') {
      return resolveTriggerConflict(this.options, change.record, error.existingId);
    }
    await this.settleItem(item, describeRefusal(error));
    return true;
  }

  /** Resolves to a failure when the record was stored without one of its photos. */
  private async pushSave(change: SaveChange): Promise<SyncFailure | undefined> {
    const { api, store, uploader } = this.options;
    const confirmedRecord = store.confirmed.getRecord(change.record.id);
    if (change.collection !== 'symptoms') {
      await store.confirmChanges([await api.saveRecord(change, !confirmedRecord)]);
      return undefined;
    }

    const symptom = change.record;
    const { photoIds, refusal } = await uploader.uploadPhotos(
      symptom,
      getPhotoIds(confirmedRecord),
    );
    const uploadedChange = buildSaveChange('symptoms', { ...symptom, photoIds });
    const storedChange = await api.saveRecord(uploadedChange, !confirmedRecord);
    uploader.clearUploads(symptom);
    await store.confirmChanges([storedChange]);
    return refusal && describePhotoRefusal(refusal);
  }

  private async pushDeletion(item: QueueItem, change: DeleteChange): Promise<void> {
    const { api, store } = this.options;
    await api.deleteRecord(change);
    // The server deletes a baby's entries with it, which saves one request for each.
    const cascade =
      change.collection === 'babies'
        ? buildBabyEntryDeletions(store.confirmed.diary, change.id)
        : [];
    await store.confirmChanges([...cascade, change]);
    await store.updateQueue(({ queue }) =>
      cascade
        .filter(({ id }) => queue.get(id)?.change.type === 'delete')
        .map(({ id }): QueueUpdate => [id, null]),
    );
    await this.settleItem(item);
  }

  /** Removes `item` or marks it failed, unless a newer change replaced it during the request. */
  private settleItem(item: QueueItem, failure?: SyncFailure): Promise<void> {
    const { change } = item;
    return this.options.store.updateQueue(() =>
      this.isCurrent(item) ? [[getRecordId(change), failure ? { change, failure } : null]] : [],
    );
  }
}
