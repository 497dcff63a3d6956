import { buildSaveChange, type Change } from '@/domain/changes';
import type { DiaryRecord } from '@/domain/records';

import type { CancelTimer, DataPlatform } from '../platform';
import type { DiaryStore } from './DiaryStore';
import { getPhotoIds, getRecordId, getSavedRecord } from './records';
import type { QueueItem, QueueUpdate } from './state';

/** How long Undo is offered. */
export const UNDO_TIMEOUT_MS = 6000;

/** The margin covers the animations of the toast that offers Undo. */
const DEFERRAL_DURATION_MS = UNDO_TIMEOUT_MS + 2000;

export interface AppliedChanges {
  undo(): Promise<void>;
}

interface UndoStep {
  item: QueueItem;
  previousItem: QueueItem | undefined;
  previousRecord: DiaryRecord | undefined;
}

/** The server cannot restore a deleted record or an erased photo. */
function isIrreversible({ item, previousRecord }: UndoStep): boolean {
  const photoIds = getPhotoIds(getSavedRecord(item.change));
  return (
    item.change.type === 'delete' ||
    getPhotoIds(previousRecord).some((photoId) => !photoIds.includes(photoId))
  );
}

/** The user's operations on the diary. Each one resolves after its storage write. */
export class DiaryEditor {
  /** Irreversible changes that are not sent yet. Not stored, since a restart ends every Undo. */
  private readonly deferredSteps = new Map<QueueItem, UndoStep>();
  private readonly deferralTimers = new Set<CancelTimer>();

  constructor(
    private readonly store: DiaryStore,
    private readonly platform: DataPlatform,
    private readonly requestSync: () => void,
  ) {}

  isDeferred(item: QueueItem): boolean {
    return this.deferredSteps.has(item);
  }

  hasDeferredChanges(): boolean {
    return this.deferredSteps.size > 0;
  }

  async applyChanges(changes: readonly Change[]): Promise<AppliedChanges> {
    let steps: UndoStep[] = [];
    try {
      await this.updateQueue(() => {
        steps = changes.map((change) => this.buildUndoStep(change));
        for (const step of steps.filter(isIrreversible)) this.deferredSteps.set(step.item, step);
        return steps.map(({ item }) => [getRecordId(item.change), item]);
      });
    } finally {
      this.scheduleDeferralEnd(steps.filter(({ item }) => this.isDeferred(item)));
    }
    return {
      undo: async () => {
        await this.updateQueue(() => steps.map((step) => this.revertStep(step)).reverse());
        steps = [];
      },
    };
  }

  retryFailedChange(id: string): Promise<void> {
    return this.resolveFailure(id, (change) => [[id, { change }]]);
  }

  /** The record returns to the server's version, or disappears when the server has none. */
  discardFailedChange(id: string): Promise<void> {
    return this.resolveFailure(id, () => [[id, null]]);
  }

  saveFailedChangeAsNew(id: string): Promise<void> {
    return this.resolveFailure(id, (change) => {
      if (change.type === 'delete') return [];
      const record = { ...change.record, id: this.platform.createId() };
      return [
        [record.id, { change: buildSaveChange(change.collection, record) }],
        [id, null],
      ];
    });
  }

  stop(): void {
    for (const cancelTimer of this.deferralTimers) cancelTimer();
  }

  private async updateQueue(getUpdates: () => QueueUpdate[]): Promise<void> {
    await this.store.updateQueue(getUpdates);
    this.requestSync();
  }

  private resolveFailure(id: string, getUpdates: (change: Change) => QueueUpdate[]): Promise<void> {
    return this.updateQueue(() => {
      const item = this.store.state.queue.get(id);
      return item?.failure ? getUpdates(item.change) : [];
    });
  }

  private buildUndoStep(change: Change): UndoStep {
    const id = getRecordId(change);
    const item = { change };
    const previousItem = this.store.state.queue.get(id);
    // After a double tap on Delete, the second Undo must also restore the record.
    const deferredDeletion =
      previousItem?.change.type === 'delete' && this.deferredSteps.get(previousItem);
    if (deferredDeletion && change.type === 'delete') return { ...deferredDeletion, item };
    return { item, previousItem, previousRecord: this.store.getRecord(id) };
  }

  private revertStep({ item, previousItem, previousRecord }: UndoStep): QueueUpdate {
    const { collection } = item.change;
    const id = getRecordId(item.change);
    const isUnsent = this.isDeferred(item) && this.store.state.queue.get(id) === item;
    if (isUnsent) return [id, previousItem ?? null];
    if (previousRecord) return [id, { change: buildSaveChange(collection, previousRecord) }];
    return [id, { change: { type: 'delete', collection, id } }];
  }

  private scheduleDeferralEnd(steps: readonly UndoStep[]): void {
    if (steps.length === 0) return;
    const cancelTimer = this.platform.setTimer(() => {
      this.deferralTimers.delete(cancelTimer);
      for (const { item } of steps) this.deferredSteps.delete(item);
      this.requestSync();
    }, DEFERRAL_DURATION_MS);
    this.deferralTimers.add(cancelTimer);
  }
}
