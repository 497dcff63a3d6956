import type { Diary } from '@/domain/diary';
import type { DiaryRecord } from '@/domain/records';

import type { VersionedStorage } from '../storage/VersionedStorage';
import { COLLECTIONS, type Replacement, replaceRecords } from './records';
import { buildShardEntries } from './shards';

/** The phone's copy of the records that the server holds. A pull from cursor 0 rebuilds it. */
export class ConfirmedRecords {
  private readonly recordsById = new Map<string, DiaryRecord>();

  constructor(
    private readonly storage: VersionedStorage,
    public diary: Diary,
  ) {
    const { recordsById } = this;
    for (const collection of COLLECTIONS) {
      diary[collection].forEach((record) => recordsById.set(record.id, record));
    }
  }

  getRecord(id: string): DiaryRecord | undefined {
    return this.recordsById.get(id);
  }

  async applyReplacements(replacements: readonly Replacement[]): Promise<void> {
    const diary = replaceRecords(this.diary, replacements);
    await this.storage.writeValues(buildShardEntries(diary, replacements));
    this.diary = diary;
    for (const { previous, next } of replacements) {
      if (next) this.recordsById.set(next.id, next);
      else if (previous) this.recordsById.delete(previous.id);
    }
  }

  /**
   * A restart while a record moves between two shards can leave it in both. Either copy may stay:
   * the interrupted push or pull repeats and stores the current one.
   */
  async removeDuplicates(): Promise<void> {
    const recordCount = COLLECTIONS.reduce((sum, name) => sum + this.diary[name].length, 0);
    if (recordCount === this.recordsById.size) return;
    const removals = COLLECTIONS.flatMap((collection) =>
      this.diary[collection].flatMap((record): Replacement[] =>
        this.getRecord(record.id) === record
          ? []
          : [{ collection, previous: record, next: undefined }],
      ),
    );
    this.diary = replaceRecords(this.diary, removals);
    await this.storage.writeValues(buildShardEntries(this.diary, removals));
  }
}
