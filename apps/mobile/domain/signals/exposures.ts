import type { FoodItem } from '../records';
import type { Intake } from './intake';
import type { Exposure, ExposureSource } from './types';

/** Each tagged trigger's exposures, ascending by time. */
export function groupExposuresByTriggerId(intake: Intake): Map<string, Exposure[]> {
  const exposuresByTriggerId = new Map<string, Exposure[]>();

  /** `seenIds` holds the triggers that this meal, bottle or solids entry has already exposed. */
  function addExposure(exposure: Exposure, foods: FoodItem[], seenIds = new Set<string>()): void {
    for (const food of foods) {
      for (const triggerId of food.triggerIds) {
        if (seenIds.has(triggerId)) continue;
        seenIds.add(triggerId);
        const exposures = exposuresByTriggerId.get(triggerId);
        if (exposures) exposures.push(exposure);
        else exposuresByTriggerId.set(triggerId, [exposure]);
      }
    }
  }

  for (const meal of intake.nursedMeals) {
    addExposure({ source: 'nursing', exposedAtMs: Date.parse(meal.eatenAt), meal }, meal.foods);
  }
  for (const { bottle, batch, meals } of intake.tracedBottles) {
    const exposedAtMs = Date.parse(bottle.fedAt);
    const seenIds = new Set<string>();
    for (const meal of [...meals].reverse()) {
      addExposure({ source: 'bottle', exposedAtMs, meal, batch, bottle }, meal.foods, seenIds);
    }
  }
  for (const solidFeed of intake.solidFeeds) {
    const exposedAtMs = Date.parse(solidFeed.fedAt);
    addExposure({ source: 'solids', exposedAtMs, solidFeed }, solidFeed.foods);
  }

  for (const exposures of exposuresByTriggerId.values()) {
    exposures.sort((left, right) => left.exposedAtMs - right.exposedAtMs);
  }
  return exposuresByTriggerId;
}

export function countExposuresBySource(
  exposures: readonly Exposure[],
): Record<ExposureSource, number> {
  const countBySource = { nursing: 0, bottle: 0, solids: 0 };
  for (const exposure of exposures) countBySource[exposure.source] += 1;
  return countBySource;
}
