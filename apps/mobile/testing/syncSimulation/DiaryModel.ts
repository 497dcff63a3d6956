import assert from 'node:assert/strict';

import { getRecordId } from '@/data/store/records';

/** The field of each entry collection in which the simulation writes a unique version. */
export const VERSION_FIELDS = {
  meals: 'name',
  symptoms: 'note',
  milkBatches: 'volumeMl',
  bottleFeeds: 'volumeMl',
};

function getTagIds(record) {
  return record.foods?.[0].triggerIds ?? [];
}

/**
 * What the users did, independent of the code under test. A change is certain once the app has
 * acknowledged it; one that a crash or a 401 interrupted may or may not have taken effect.
 */
export class DiaryModel {
  entries = new Map();
  /** For each deleted id, `certain` or `possible`. */
  deletions = new Map();
  triggerNames = new Map();
  /** Each trigger name with the set of names that merges have joined to it. */
  mergedNames = new Map();

  recordChanges(device, changes, isCertain) {
    for (const change of changes) {
      if (change.type === 'delete') this.recordDeletion(change, isCertain);
      else this.recordSave(device, change, isCertain);
    }
  }

  recordSave(device, { collection, record }, isCertain) {
    if (collection === 'triggers') this.triggerNames.set(record.id, record.name);
    if (!(collection in VERSION_FIELDS)) return;
    if (!this.entries.has(record.id)) {
      const entry = { collection, firstRecord: record, isCertain };
      this.entries.set(record.id, { ...entry, allVersions: [], latestVersions: new Map() });
    }
    const { allVersions, latestVersions } = this.entries.get(record.id);
    const version = record[VERSION_FIELDS[collection]];
    allVersions.push(version);
    latestVersions.set(device, [...(isCertain ? [] : (latestVersions.get(device) ?? [])), version]);
  }

  recordDeletion(change, isCertain) {
    const id = getRecordId(change);
    if (change.mergedIntoId) {
      const names = new Set([id, change.mergedIntoId].flatMap((id) => this.getMergedNames(id)));
      for (const name of names) this.mergedNames.set(name, names);
    } else if (this.deletions.get(id) !== 'certain') {
      this.deletions.set(id, isCertain ? 'certain' : 'possible');
    }
  }

  getMergedNames(triggerId) {
    const name = this.triggerNames.get(triggerId);
    return [...(this.mergedNames.get(name) ?? [name])];
  }

  /** The server may refuse only an edit of something that a user deleted or merged. */
  assertExpectedFailure({ change, failure }) {
    const { collection, record } = change;
    const isDeleted = this.deletions.has(record.id) || this.deletions.has(record.babyId);
    assert.match(failure.code, /^(record|baby)_deleted$/);
    assert(isDeleted || collection === 'triggers', `${collection} ${record.id} was refused`);
  }

  assertDiary(diary) {
    for (const collection of Object.keys(VERSION_FIELDS)) {
      const ids = diary[collection].map(({ id }) => id);
      assert.equal(new Set(ids).size, ids.length, `${collection} has a duplicate`);
      for (const id of ids) assert(this.entries.has(id), `${collection} ${id} was never saved`);
    }
    const names = diary.triggers.map(({ name }) => name);
    assert.equal(new Set(names).size, names.length, 'triggers has a duplicate name');

    for (const [id, entry] of this.entries) {
      const record = diary[entry.collection].find((candidate) => candidate.id === id);
      const deletions = [id, entry.firstRecord.babyId].map((key) => this.deletions.get(key));
      const label = `${entry.collection} ${id}`;
      if (deletions.includes('certain')) assert(!record, `${label} was deleted and is back`);
      else if (record) this.assertContent(diary, entry, record, label);
      else assert(!entry.isCertain || deletions.includes('possible'), `${label} is lost`);
    }
  }

  assertContent(diary, { collection, firstRecord, allVersions, latestVersions }, record, label) {
    const [firstTagId] = getTagIds(firstRecord);
    // A merge after a 409 saves tagged meals again by itself, with the version that its device has.
    const expectedVersions = firstTagId ? allVersions : [...latestVersions.values()].flat();
    assert(expectedVersions.includes(record[VERSION_FIELDS[collection]]), `${label} lost an edit`);
    assert.deepEqual(record.photoIds, firstRecord.photoIds, `${label} lost a photo`);
    if (!this.deletions.has(firstRecord.batchId)) {
      assert.equal(record.batchId, firstRecord.batchId, `${label} lost its batch`);
    }
    if (!firstTagId) return;
    const trigger = diary.triggers.find(({ id }) => id === getTagIds(record)[0]);
    assert(this.getMergedNames(firstTagId).includes(trigger?.name), `${label} lost its tag`);
  }
}
