import { addMs, MS_PER_HOUR, toMinuteIndex } from './calendar';
import { type Diary, getRecordsInRange } from './diary';
import type { BottleFeed, Meal, MilkBatch, NursingFeed, Timestamp } from './records';
import { buildTriggerIndex, collectTriggerIds, type Trigger } from './triggers';

/** A meal is taken to be in the milk from 2 through 24 hours after it was eaten. */
export const MILK_TRANSFER_START_HOURS = 2;
export const MILK_TRANSFER_END_HOURS = 24;

/** Ounces are stored as whole millilitres, so bottles can sum to this much off their batch. */
const ROUNDING_TOLERANCE_ML = 3;

export type BatchStatus = 'stored' | 'partly_used' | 'used' | 'discarded';

export interface BatchBalance {
  batch: MilkBatch;
  /** Never negative. For a discarded batch, the volume that was discarded. */
  remainingMl: number;
  status: BatchStatus;
}

export interface BatchDiet {
  /** False when no meal was logged in the transfer window: no `triggers` then means unknown. */
  isLogged: boolean;
  triggers: Trigger[];
}

export type BottleError =
  | { code: 'before_expressed'; expressedAt: Timestamp }
  | { code: 'exceeds_remaining'; remainingMl: number };

export type BatchError =
  { code: 'after_bottle'; fedAt: Timestamp } | { code: 'below_fed_volume'; fedVolumeMl: number };

// A diary list keeps its identity until it changes, so the bottles are summed once per change.
const bottleVolumeCache = new WeakMap<readonly BottleFeed[], Map<string, number>>();

function sumBottleVolumesByBatchId(bottles: readonly BottleFeed[]): Map<string, number> {
  const cachedVolumes = bottleVolumeCache.get(bottles);
  if (cachedVolumes) return cachedVolumes;

  const volumes = new Map<string, number>();
  for (const { batchId, volumeMl } of bottles) {
    if (batchId !== null) volumes.set(batchId, (volumes.get(batchId) ?? 0) + volumeMl);
  }
  bottleVolumeCache.set(bottles, volumes);
  return volumes;
}

export function getFedVolumeMl(diary: Diary, batch: MilkBatch): number {
  const bottleVolumeMl = sumBottleVolumesByBatchId(diary.bottleFeeds).get(batch.id) ?? 0;
  return bottleVolumeMl + batch.deletedBabiesVolumeMl;
}

function computeBalance(batch: MilkBatch, fedVolumeMl: number): BatchBalance {
  const unfedVolumeMl = batch.volumeMl - fedVolumeMl;
  const isUsed = fedVolumeMl > 0 && unfedVolumeMl <= ROUNDING_TOLERANCE_ML;
  const remainingMl = isUsed ? 0 : unfedVolumeMl;
  if (batch.discardedAt !== null) return { batch, remainingMl, status: 'discarded' };
  if (isUsed) return { batch, remainingMl, status: 'used' };
  return { batch, remainingMl, status: fedVolumeMl > 0 ? 'partly_used' : 'stored' };
}

export function getBatchBalance(diary: Diary, batch: MilkBatch): BatchBalance {
  return computeBalance(batch, getFedVolumeMl(diary, batch));
}

export function isUnfinished({ status }: BatchBalance): boolean {
  return status === 'stored' || status === 'partly_used';
}

/** The balance as if `editedBottle`, if any, had not been fed. */
function getBalanceWithoutBottle(
  diary: Diary,
  batch: MilkBatch,
  editedBottle: BottleFeed | undefined,
): BatchBalance {
  const editedVolumeMl = editedBottle?.batchId === batch.id ? editedBottle.volumeMl : 0;
  return computeBalance(batch, getFedVolumeMl(diary, batch) - editedVolumeMl);
}

/**
 * The batches that a bottle can come from, oldest first. Pass the stored `editedBottle` to return
 * its volume to its batch, which is then listed even if it is used up or discarded.
 */
export function getUnfinishedBatches(diary: Diary, editedBottle?: BottleFeed): BatchBalance[] {
  return diary.milkBatches
    .map((batch) => getBalanceWithoutBottle(diary, batch, editedBottle))
    .filter((balance) => isUnfinished(balance) || balance.batch.id === editedBottle?.batchId);
}

/** Undefined for an unknown source: a null `batchId`, or that of a deleted batch. */
export function findBatch(diary: Diary, batchId: string | null): MilkBatch | undefined {
  return batchId === null ? undefined : diary.milkBatches.findLast((batch) => batch.id === batchId);
}

/** The meals eaten 2 through 24 hours before `expressedAt`, oldest first. */
export function getMealsInMilk(diary: Diary, expressedAt: Timestamp): Meal[] {
  const expressedAtMs = Date.parse(expressedAt);
  const start = new Date(expressedAtMs - MILK_TRANSFER_END_HOURS * MS_PER_HOUR);
  const exclusiveEnd = new Date(expressedAtMs - MILK_TRANSFER_START_HOURS * MS_PER_HOUR + 1);
  return getRecordsInRange(diary, 'meals', start.toISOString(), exclusiveEnd.toISOString());
}

/** Every baby's nursing feeds that start 2 through 24 hours after `meal`, oldest first. */
export function getNursingFeedsAfterMeal(diary: Diary, meal: Meal): NursingFeed[] {
  const start = addMs(meal.eatenAt, MILK_TRANSFER_START_HOURS * MS_PER_HOUR);
  const exclusiveEnd = addMs(meal.eatenAt, MILK_TRANSFER_END_HOURS * MS_PER_HOUR + 1);
  return getRecordsInRange(diary, 'nursingFeeds', start, exclusiveEnd);
}

/** The triggers in milk expressed at `expressedAt`, built-in ones first. */
export function getBatchDiet(diary: Diary, expressedAt: Timestamp): BatchDiet {
  const meals = getMealsInMilk(diary, expressedAt);
  const triggerIds = collectTriggerIds(meals.flatMap((meal) => meal.foods));
  const triggers = [...buildTriggerIndex(diary.triggers).values()];
  return {
    isLogged: meals.length > 0,
    triggers: triggers.filter((trigger) => triggerIds.includes(trigger.id)),
  };
}

/** Ignores seconds, which "Now" stores and the time picker neither shows nor sets. */
function isInEarlierMinute(timestamp: Timestamp, reference: Timestamp): boolean {
  return toMinuteIndex(timestamp) < toMinuteIndex(reference);
}

/**
 * Why `bottle` cannot be saved, or null. `editedBottle` is its stored version, if any. A bottle
 * within the rounding tolerance keeps its typed volume; the batch's remainder is clamped to 0.
 */
export function findBottleError(
  diary: Diary,
  bottle: Pick<BottleFeed, 'batchId' | 'fedAt' | 'volumeMl'>,
  editedBottle?: BottleFeed,
): BottleError | null {
  const batch = findBatch(diary, bottle.batchId);
  if (!batch) return null;
  if (isInEarlierMinute(bottle.fedAt, batch.expressedAt)) {
    return { code: 'before_expressed', expressedAt: batch.expressedAt };
  }

  // Two offline phones can overdraw a batch; their bottles must stay editable.
  if (editedBottle?.batchId === batch.id && bottle.volumeMl <= editedBottle.volumeMl) return null;

  const { remainingMl } = getBalanceWithoutBottle(diary, batch, editedBottle);
  const maxVolumeMl = remainingMl === 0 ? 0 : remainingMl + ROUNDING_TOLERANCE_ML;
  return bottle.volumeMl > maxVolumeMl ? { code: 'exceeds_remaining', remainingMl } : null;
}

/**
 * Why `storedBatch` cannot take the values of `edit`, or null. Only a later time or a smaller
 * volume is checked, so a batch that two offline phones left inconsistent stays editable.
 */
export function findBatchError(
  diary: Diary,
  edit: Pick<MilkBatch, 'expressedAt' | 'volumeMl'>,
  storedBatch: MilkBatch,
): BatchError | null {
  const firstBottle = diary.bottleFeeds.find((bottle) => bottle.batchId === storedBatch.id);
  const isLater = edit.expressedAt > storedBatch.expressedAt;
  if (firstBottle && isLater && isInEarlierMinute(firstBottle.fedAt, edit.expressedAt)) {
    return { code: 'after_bottle', fedAt: firstBottle.fedAt };
  }

  const fedVolumeMl = getFedVolumeMl(diary, storedBatch);
  const isSmaller = edit.volumeMl < storedBatch.volumeMl;
  const isOverdrawn = edit.volumeMl + ROUNDING_TOLERANCE_ML < fedVolumeMl;
  return isSmaller && isOverdrawn ? { code: 'below_fed_volume', fedVolumeMl } : null;
}

/** The batches that `deletedBabyBottles` came from, changed so that the milk does not return. */
export function recordDeletedBabyVolumes(
  diary: Diary,
  deletedBabyBottles: readonly BottleFeed[],
): MilkBatch[] {
  const volumes = sumBottleVolumesByBatchId(deletedBabyBottles);
  return diary.milkBatches.flatMap((batch) => {
    const volumeMl = volumes.get(batch.id);
    if (volumeMl === undefined) return [];
    return { ...batch, deletedBabiesVolumeMl: batch.deletedBabiesVolumeMl + volumeMl };
  });
}
