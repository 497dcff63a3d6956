import { TRIGGER_NAME_MAX_LENGTH } from '@/domain/limits';
import type { CustomTrigger } from '@/domain/records';
import { buildTriggerMergeChanges } from '@/domain/triggerChanges';
import { buildTriggerIndex } from '@/domain/triggers';

import type { DiaryApi } from '../api/DiaryApi';
import type { DiaryStore } from '../store/DiaryStore';
import { buildSaveChange, getRecordId } from '../store/records';

/**
 * Handles a 409 for `trigger`, whose name the server's trigger `existingId` has. Resolves to true
 * when it queued a merge, and to false when the save must be retried later.
 */
export async function resolveTriggerConflict(
  { api, store }: { api: DiaryApi; store: DiaryStore },
  trigger: CustomTrigger,
  existingId: string,
): Promise<boolean> {
  const isNameSwap =
    store.state.queue.get(existingId)?.change.type === 'save' &&
    store.confirmed.getRecord(trigger.id) !== undefined;
  if (isNameSwap) {
    // Two triggers that exchange names would block each other forever, so one takes a temporary name.
    const name = trigger.id.slice(0, TRIGGER_NAME_MAX_LENGTH);
    await api.saveRecord(buildSaveChange('triggers', { ...trigger, name }), false);
    return false;
  }

  let isMerged = false;
  await store.updateQueue(({ diary, queue }) => {
    // A queued rename or deletion of the other trigger may free the name, and a trigger that this
    // phone has not pulled yet cannot receive the keywords.
    const canMerge = !queue.has(existingId) && buildTriggerIndex(diary.triggers).has(existingId);
    isMerged = canMerge && store.getRecord(trigger.id) === trigger;
    if (!isMerged) return [];
    const changes = buildTriggerMergeChanges(diary, trigger.id, existingId);
    return changes.map((change) => [getRecordId(change), { change }]);
  });
  return isMerged;
}
