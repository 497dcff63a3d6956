import { COLLECTIONS } from '@/data/store/records';
import { getSortKey } from '@/domain/diary';
import { normalizeText } from '@/domain/text';
import { BUILT_IN_TRIGGERS } from '@/domain/triggers';

export class FakeRefusal extends Error {
  constructor(status, code, details = {}) {
    super(code);
    this.status = status;
    this.body = { code, message: `Refused: ${code}`, fields: {}, ...details };
  }
}

function cloneJson(value) {
  return JSON.parse(JSON.stringify(value));
}

/** One user's records on the fake server, with the API's rules for references and deletions. */
export class FakeServerDiary {
  cursor = 0;
  /** In cursor order. A row with no `record` is a tombstone. */
  rows = new Map();
  photoIds = new Set();
  /** One for each open socket. */
  listeners = new Set();

  getRecord(id) {
    return this.rows.get(id)?.record;
  }

  getRecords(collection) {
    return [...this.rows.values()]
      .filter((row) => row.collection === collection && row.record)
      .map((row) => row.record);
  }

  /** Stores `sentRecord` as a request would. With `latestTime`, a later time is refused. */
  saveRecord(collection, sentRecord, latestTime) {
    const record = cloneJson(sentRecord);
    if (this.isDeleted(record.id)) throw new FakeRefusal(410, 'record_deleted');
    const sortKey = getSortKey(collection, record);
    if (latestTime && sortKey.endsWith('Z') && sortKey > latestTime) {
      throw new FakeRefusal(400, 'future_time');
    }
    if (record.babyId) this.checkBaby(record.babyId);
    if (collection === 'triggers') this.checkTriggerName(record);
    if (record.batchId && !this.getRecord(record.batchId)) record.batchId = null;
    if (record.favoriteId && !this.getRecord(record.favoriteId)) record.favoriteId = null;
    if (record.photoIds) record.photoIds = record.photoIds.filter((id) => this.photoIds.has(id));
    for (const food of record.foods ?? []) {
      const triggerIds = food.triggerIds.map((id) => this.resolveMerges(id));
      food.triggerIds = [...new Set(triggerIds)].filter((id) => this.findTrigger(id));
    }
    this.writeRow({ collection, id: record.id, record });
    return record;
  }

  deleteRecord(collection, id, mergedIntoId) {
    if (this.isDeleted(id)) return;
    const targetId = mergedIntoId ? this.resolveMerges(mergedIntoId) : null;
    if (targetId === id) {
      this.writeRow(this.rows.get(id));
      return;
    }
    for (const row of [...this.rows.values()]) {
      if (row.record?.babyId === id) this.writeRow({ collection: row.collection, id: row.id });
    }
    this.writeRow({ collection, id, mergedIntoId: targetId });
  }

  getSyncPage(cursor, pageSize) {
    const changedRows = [...this.rows.values()].filter((row) => row.cursor > cursor);
    const rows = changedRows.slice(0, pageSize);
    const records = Object.fromEntries(COLLECTIONS.map((collection) => [collection, []]));
    const deletions = [];
    for (const { collection, id, record, mergedIntoId = null } of rows) {
      if (record) records[collection].push(record);
      else deletions.push({ collection, id, mergedIntoId });
    }
    const hasMore = changedRows.length > rows.length;
    return { cursor: rows.at(-1)?.cursor ?? this.cursor, hasMore, records, deletions };
  }

  /** Stores a row with no validation. */
  writeRow(row) {
    const previousPhotoIds = this.getRecord(row.id)?.photoIds ?? [];
    this.cursor += 1;
    this.rows.delete(row.id);
    this.rows.set(row.id, { ...row, cursor: this.cursor });
    for (const photoId of previousPhotoIds) {
      const isListed = this.getRecords('symptoms').some((s) => s.photoIds.includes(photoId));
      if (!isListed) this.photoIds.delete(photoId);
    }
    for (const listener of this.listeners) listener(this.cursor);
  }

  isDeleted(id) {
    return this.rows.has(id) && !this.getRecord(id);
  }

  findTrigger(id) {
    return this.getRecord(id) ?? BUILT_IN_TRIGGERS.find((trigger) => trigger.id === id);
  }

  resolveMerges(id) {
    const targetId = this.rows.get(id)?.mergedIntoId;
    return targetId ? this.resolveMerges(targetId) : id;
  }

  checkBaby(babyId) {
    if (this.isDeleted(babyId)) throw new FakeRefusal(410, 'baby_deleted');
    if (this.getRecord(babyId)) return;
    throw new FakeRefusal(400, 'invalid', { fields: { babyId: ['This baby does not exist.'] } });
  }

  checkTriggerName({ id, name }) {
    const existing = [...BUILT_IN_TRIGGERS, ...this.getRecords('triggers')].find(
      (trigger) => trigger.id !== id && normalizeText(trigger.name) === normalizeText(name),
    );
    if (existing) throw new FakeRefusal(409, 'duplicate_trigger_name', { existingId: existing.id });
  }
}
