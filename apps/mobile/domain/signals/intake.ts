import { addMs, MS_PER_HOUR, toCalendarDate, toTimestampRange, type DateRange } from '../calendar';
import { type Diary, getRecordsInRange } from '../diary';
import { getFeedingMode } from '../feedingMode';
import { getMealsInMilk, getNursingFeedsAfterMeal } from '../milk';
import type { Baby, BottleFeed, Meal, MilkBatch, SolidFeed } from '../records';
import { MILK_REACTION_WINDOW } from './lagIntervals';
import type { UnreachedMealsReason } from './types';

interface TracedBottle {
  bottle: BottleFeed;
  batch: MilkBatch;
  /** The meals in the batch's transfer window, oldest first. */
  meals: Meal[];
}

/** What a baby took in during the period and one reaction window before it, oldest first. */
export interface Intake {
  nursedMeals: Meal[];
  tracedBottles: TracedBottle[];
  solidFeeds: SolidFeed[];
  /** Counts the period only. */
  unknownSourceBottleCount: number;
}

function isMealNursed(diary: Diary, baby: Baby, meal: Meal): boolean {
  const date = toCalendarDate(meal.eatenAt);
  if (date < baby.birthDate) return false;
  if (getFeedingMode(baby, date) !== 'pumping') return true;

  return getNursingFeedsAfterMeal(diary, meal).some((feed) => feed.babyId === baby.id);
}

/** Leaves out the bottles of unknown source. */
function traceBottles(diary: Diary, bottles: readonly BottleFeed[]): TracedBottle[] {
  // Frozen milk can be months older than its bottle, so batches are selected by id, not by time.
  const batchIds = new Set(bottles.map((bottle) => bottle.batchId));
  const sourceByBatchId = new Map<string | null, Omit<TracedBottle, 'bottle'>>(
    diary.milkBatches
      .filter((batch) => batchIds.has(batch.id))
      .map((batch) => [batch.id, { batch, meals: getMealsInMilk(diary, batch.expressedAt) }]),
  );
  return bottles.flatMap((bottle) => {
    const source = sourceByBatchId.get(bottle.batchId);
    return source ? { bottle, ...source } : [];
  });
}

export function collectIntake(diary: Diary, baby: Baby, period: DateRange): Intake {
  const { start: periodStart, end } = toTimestampRange(period);
  const start = addMs(periodStart, -MILK_REACTION_WINDOW.endHours * MS_PER_HOUR);
  const isBabyFeed = (feed: BottleFeed | SolidFeed): boolean => feed.babyId === baby.id;
  const isInPeriod = (bottle: BottleFeed): boolean => bottle.fedAt >= periodStart;

  const meals = getRecordsInRange(diary, 'meals', start, end);
  const bottles = getRecordsInRange(diary, 'bottleFeeds', start, end).filter(isBabyFeed);
  const tracedBottles = traceBottles(diary, bottles);
  const tracedBottleCount = tracedBottles.filter(({ bottle }) => isInPeriod(bottle)).length;
  return {
    nursedMeals: meals.filter((meal) => isMealNursed(diary, baby, meal)),
    tracedBottles,
    solidFeeds: getRecordsInRange(diary, 'solidFeeds', start, end).filter(isBabyFeed),
    unknownSourceBottleCount: bottles.filter(isInPeriod).length - tracedBottleCount,
  };
}

/** Every time at which the baby's intake is known, with or without a trigger, ascending. */
export function listIntakeTimesMs({ nursedMeals, tracedBottles, solidFeeds }: Intake): number[] {
  return [
    ...nursedMeals.map((meal) => Date.parse(meal.eatenAt)),
    ...tracedBottles.map(({ bottle }) => Date.parse(bottle.fedAt)),
    ...solidFeeds.map((feed) => Date.parse(feed.fedAt)),
  ].sort((left, right) => left - right);
}

export function findUnreachedMealsReason(
  diary: Diary,
  baby: Baby,
  period: DateRange,
  intake: Intake,
): UnreachedMealsReason | null {
  const { start, end } = toTimestampRange(period);
  const meals = getRecordsInRange(diary, 'meals', start, end);
  const bottles = intake.tracedBottles.filter(({ bottle }) => bottle.fedAt >= start);
  const hasReachingMeal =
    intake.nursedMeals.some((meal) => meal.eatenAt >= start) ||
    bottles.some((bottle) => bottle.meals.length > 0);

  if (meals.length === 0 || hasReachingMeal) return null;
  if (meals.every((meal) => toCalendarDate(meal.eatenAt) < baby.birthDate)) return 'before_birth';
  return bottles.length === 0 ? 'no_batch_bottles' : 'no_meals_before_pumping';
}
