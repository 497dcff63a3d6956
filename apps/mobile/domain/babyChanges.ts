import { buildSaveChange, type Change, type DeleteChange } from './changes';
import type { Diary } from './diary';
import { recordDeletedBabyVolumes } from './milk';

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

/** Deletes the baby `babyId` with its entries. The milk that it drank stays out of its batches. */
export function buildBabyDeletionChanges(diary: Diary, babyId: string): Change[] {
  const bottles = diary.bottleFeeds.filter((bottle) => bottle.babyId === babyId);
  return [
    ...recordDeletedBabyVolumes(diary, bottles).map((record) =>
      buildSaveChange('milkBatches', record),
    ),
    ...buildBabyEntryDeletions(diary, babyId),
    { type: 'delete', collection: 'babies', id: babyId },
  ];
}
