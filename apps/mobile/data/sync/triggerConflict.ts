import { buildSaveChange } from '@/domain/changes';
import { TRIGGER_NAME_MAX_LENGTH } from '@/domain/limits';
import type { CustomTrigger } from '@/domain/records';
import { buildTriggerMergeChanges } from '@/domain/triggerChanges';
import { buildTriggerIndex } from '@/domain/triggers';

import type { DiaryApi } from '../api/DiaryApi';
import type { DiaryStore } from '../store/DiaryStore';
import { getRecordId } from '../store/records';

interface ConflictContext {
  api: DiaryApi;
  store: DiaryStore;
}

/** Writes once: each write is announced, and an announcement starts another push. */
async function saveWithTemporaryName(
  { api, store }: ConflictContext,
  trigger: CustomTrigger,
): Promise<void> {
  const suffix = ` ${trigger.id.slice(-6)}`;
  const confirmedTrigger = store.confirmed.diary.triggers.find(({ id }) => id === trigger.id);
  if (confirmedTrigger?.name.endsWith(suffix)) return;
  const prefix = [...trigger.name].slice(0, TRIGGER_NAME_MAX_LENGTH - suffix.length).join('');
  const change = buildSaveChange('triggers', { ...trigger, name: prefix + suffix });
  await store.confirmChanges([await api.saveRecord(change, !confirmedTrigger)]);
}

/**
 * Handles a 409 for `trigger`, whose name the server's trigger `existingId` has. Resolves to true
 * when it queued a merge, and to false when the save must be retried later.
 */
export async function resolveTriggerConflict(
  { api, store }: ConflictContext,
  trigger: CustomTrigger,
  existingId: string,
): Promise<boolean> {
  if (store.state.queue.has(existingId)) {
    // The other trigger's queued change may free the name, but may itself wait for this trigger, as
    // when two triggers exchange names. A temporary name breaks that cycle.
    await saveWithTemporaryName({ api, store }, trigger);
    return false;
  }

  let isMerged = false;
  await store.updateQueue(({ diary, queue }) => {
    // A trigger that this phone has not pulled yet cannot receive the keywords.
    const canMerge = !queue.has(existingId) && buildTriggerIndex(diary.triggers).has(existingId);
    isMerged = canMerge && store.getRecord(trigger.id) === trigger;
    if (!isMerged) return [];
    const changes = buildTriggerMergeChanges(diary, trigger.id, existingId);
    return changes.map((change) => [getRecordId(change), { change }]);
  });
  return isMerged;
}
