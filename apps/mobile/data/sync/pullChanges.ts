import type { DeleteChange } from '@/domain/changes';
import { buildRetagChanges, type TagReplacements } from '@/domain/triggerChanges';

import type { DiaryApi } from '../api/DiaryApi';
import type { SyncPage } from '../api/types';
import type { DiaryStore } from '../store/DiaryStore';
import { buildSaveChanges } from '../store/records';

/** Follows each chain of merges to its end. The server never stores a cycle. */
function resolveMerges(mergeTargetIds: Record<string, string>): TagReplacements {
  const resolveId = (id: string): string => {
    const targetId = mergeTargetIds[id];
    return targetId === undefined ? id : resolveId(targetId);
  };
  return new Map(Object.keys(mergeTargetIds).map((id) => [id, resolveId(id)]));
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
  const newMerges = page.deletions.flatMap(({ id, mergedIntoId }) =>
    mergedIntoId ? [[id, mergedIntoId] as const] : [],
  );
  const mergeTargetIds = { ...pullState.mergeTargetIds, ...Object.fromEntries(newMerges) };
  if (newMerges.length > 0) await applyMerges(store, resolveMerges(mergeTargetIds));

  // The cursor is written last, so that a restart before this write repeats the page.
  await store.updatePullState({
    cursor: page.cursor,
    mergeTargetIds,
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
