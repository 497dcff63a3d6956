import type { Change } from '@/domain/changes';
import type { DiaryRecord } from '@/domain/records';

import { Mutex } from '../Mutex';
import { PULL_STATE_KEY, QUEUE_KEY_PREFIX } from '../storage/keys';
import type { VersionedStorage } from '../storage/VersionedStorage';
import type { ConfirmedRecords } from './ConfirmedRecords';
import {
  getRecordId,
  getSavedRecord,
  isEqualJson,
  type Replacement,
  replaceRecords,
} from './records';
import type { DiaryState, PullState, Queue, QueueUpdate } from './state';

/**
 * One user's diary: the confirmed records overlaid with the queue of local changes. Writes run one
 * at a time, and `state` changes only after its storage write has succeeded.
 */
export class DiaryStore {
  state: DiaryState;
  private readonly mutex = new Mutex();
  private isClosed = false;

  constructor(
    private readonly storage: VersionedStorage,
    readonly confirmed: ConfirmedRecords,
    { queue, pullState }: Omit<DiaryState, 'diary'>,
    private readonly onChange: (state: DiaryState) => void,
  ) {
    const replacements = [...queue].map(([id, { change }]) => ({
      collection: change.collection,
      previous: confirmed.getRecord(id),
      next: getSavedRecord(change),
    }));
    this.state = { diary: replaceRecords(confirmed.diary, replacements), queue, pullState };
  }

  /** The record as the user sees it. */
  getRecord(id: string, queue: Queue = this.state.queue): DiaryRecord | undefined {
    const item = queue.get(id);
    return item ? getSavedRecord(item.change) : this.confirmed.getRecord(id);
  }

  /** `getUpdates` runs after every earlier write, so it sees the state that it modifies. */
  updateQueue(getUpdates: (state: DiaryState) => readonly QueueUpdate[]): Promise<void> {
    return this.runWrite(async () => {
      const updates = [...new Map(getUpdates(this.state))];
      if (updates.length === 0) return;
      await this.storage.writeValues(updates.map(([id, item]) => [QUEUE_KEY_PREFIX + id, item]));

      const queue = new Map(this.state.queue);
      const replacements = updates.flatMap(([id, item]): Replacement[] => {
        const collection = (item ?? queue.get(id))?.change.collection;
        if (item) queue.set(id, item);
        else queue.delete(id);
        if (!collection) return [];
        return [{ collection, previous: this.getRecord(id), next: this.getRecord(id, queue) }];
      });
      this.setState({ queue, diary: replaceRecords(this.state.diary, replacements) });
    });
  }

  /** Stores what the server holds. A record that has a queued change keeps showing that change. */
  confirmChanges(changes: readonly Change[]): Promise<void> {
    return this.runWrite(async () => {
      const replacements: Replacement[] = [];
      const visibleReplacements: Replacement[] = [];
      for (const change of changes) {
        const id = getRecordId(change);
        const previous = this.confirmed.getRecord(id);
        const serverRecord = getSavedRecord(change);
        const visibleRecord = this.getRecord(id);
        // Reusing an equal record keeps its list's identity, so that no screen recomputes.
        const next = isEqualJson(serverRecord, visibleRecord) ? visibleRecord : serverRecord;
        if (next === previous) continue;
        const replacement = { collection: change.collection, previous, next };
        replacements.push(replacement);
        if (!this.state.queue.has(id)) visibleReplacements.push(replacement);
      }
      if (replacements.length === 0) return;
      await this.confirmed.applyReplacements(replacements);
      this.setState({ diary: replaceRecords(this.state.diary, visibleReplacements) });
    });
  }

  updatePullState(update: Partial<PullState>): Promise<void> {
    return this.runWrite(async () => {
      const pullState = { ...this.state.pullState, ...update };
      if (isEqualJson(pullState, this.state.pullState)) return;
      await this.storage.writeValue(PULL_STATE_KEY, pullState);
      this.setState({ pullState });
    });
  }

  /** Runs `write` after every earlier write, and rejects once the store is closed. */
  runWrite<T>(write: () => Promise<T>): Promise<T> {
    if (this.isClosed) return Promise.reject(new Error('DiaryStore is closed'));
    return this.mutex.runExclusive(write);
  }

  /** Resolves when the writes that were already requested have ended. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.mutex.runExclusive(() => Promise.resolve());
  }

  private setState(update: Partial<DiaryState>): void {
    this.state = { ...this.state, ...update };
    this.onChange(this.state);
  }
}
