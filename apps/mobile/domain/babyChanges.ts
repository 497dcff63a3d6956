import type { Change, DeleteChange, SaveChange } from './changes';
import type { Diary } from './diary';

const BABY_COLLECTIONS = [
  'bottleFeeds',
  'nursingFeeds',
  'solidFeeds',
  'symptoms',
  'otherFactors',
] as const;

/** A deletion for each feed, symptom and other factor of the baby `babyId`. */
export function buildBabyEntryDeletions(diary: Diary, babyId: string): DeleteChange[] {
  return BABY_COLLECTIONS.flatMap((collection) => {
    const records: readonly { id: string; babyId: string }[] = diary[collection];
    return records
      .filter((record) => record.babyId === babyId)
      .map(({ id }): DeleteChange => ({ type: 'delete', collection, id }));
  });
}

function buildBatchChanges(diary: Diary, babyId: string): SaveChange[] {
  const volumeMlByBatchId = new Map<string, number>();
  for (const { babyId: bottleBabyId, batchId, volumeMl } of diary.bottleFeeds) {
    if (bottleBabyId !== babyId || batchId === null) continue;
    volumeMlByBatchId.set(batchId, (volumeMlByBatchId.get(batchId) ?? 0) + volumeMl);
  }
  return diary.milkBatches.flatMap((batch): SaveChange[] => {
    const volumeMl = volumeMlByBatchId.get(batch.id);
    if (volumeMl === undefined) return [];
    // Two offline phones can overdraw a batch; the cap keeps the sum within the API's limit.
    const deletedBabiesVolumeMl = Math.min(batch.volumeMl, batch.deletedBabiesVolumeMl + volumeMl);
    return [
      { type: 'save', collection: 'milkBatches', record: { ...batch, deletedBabiesVolumeMl } },
    ];
  });
}

/** Deletes the baby `babyId` with its entries. The milk that it drank stays out of its batches. */
export function buildBabyDeletionChanges(diary: Diary, babyId: string): Change[] {
  return [
    ...buildBatchChanges(diary, babyId),
    ...buildBabyEntryDeletions(diary, babyId),
    { type: 'delete', collection: 'babies', id: babyId },
  ];
}
