import type { DeleteChange } from '@/domain/changes';
import { buildRetagChanges, type TagReplacements } from '@/domain/triggerChanges';

import type { DiaryApi } from '../api/DiaryApi';
import type { SyncPage } from '../api/types';
import type { DiaryStore } from '../store/DiaryStore';
import { buildSaveChanges } from '../store/records';

/** Keeps every chain of merges one step long, so that one lookup finds a tag's final trigger. */
function addMerge(targetIds: Map<string, string>, sourceId: string, targetId: string): void {
  const finalId = targetIds.get(targetId) ?? targetId;
  for (const [id, previousTargetId] of targetIds) {
    if (previousTargetId === sourceId) targetIds.set(id, finalId);
  }
  targetIds.set(sourceId, finalId);
}

/** The server leaves the tags of a merged trigger in older rows, so every phone remaps them. */
async function applyMerges(store: DiaryStore, replacements: TagReplacements): Promise<void> {
  await store.confirmChanges(buildRetagChanges(store.confirmed.diary, replacements));
  await store.updateQueue(({ diary, queue }) =>
    buildRetagChanges(diary, replacements).map((change) => {
      const { id } = change.record;
      return [id, { ...queue.get(id), change }];
    }),
  );
}

async function applyPage(store: DiaryStore, page: SyncPage): Promise<void> {
  const deletions = page.deletions.map(({ collection, id }): DeleteChange => ({
    type: 'delete',
    collection,
    id,
  }));
  await store.confirmChanges([...buildSaveChanges(page.records), ...deletions]);

  const { pullState } = store.state;
  const targetIds = new Map(Object.entries(pullState.mergeTargetIds));
  for (const { id, mergedIntoId } of page.deletions) {
    if (mergedIntoId) addMerge(targetIds, id, mergedIntoId);
  }
  if (page.deletions.some(({ mergedIntoId }) => mergedIntoId)) await applyMerges(store, targetIds);

  // The cursor is written last, so that a restart before this write repeats the page.
  await store.updatePullState({
    cursor: page.cursor,
    mergeTargetIds: Object.fromEntries(targetIds),
    hasFinishedFirstPull: pullState.hasFinishedFirstPull || !page.hasMore,
  });
}

export async function pullChanges(api: DiaryApi, store: DiaryStore): Promise<void> {
  let page: SyncPage;
  do {
    page = await api.getSyncPage(store.state.pullState.cursor);
    await applyPage(store, page);
  } while (page.hasMore);
}
