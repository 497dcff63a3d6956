import {
  buildBaby,
  buildBottleFeed,
  buildFood,
  buildMeal,
  buildMilkBatch,
  buildNursingFeed,
  buildSolidFeed,
} from './factories';
import { buildPastSymptom, EGG_ID, getPastTime, SOY_ID } from './signalFactories';

function buildSoyMeal() {
  return buildMeal({
    name: 'Tofu stir-fry',
    eatenAt: getPastTime(1, 8),
    foods: [
      buildFood({ name: 'Tofu', triggerIds: [SOY_ID] }),
      buildFood({ name: 'Fried rice', triggerIds: [EGG_ID] }),
    ],
  });
}

/** Yesterday: a soy and egg meal at 08:00, a pump at 12:00, its bottle at 20:00, fussiness at 23:00. */
export function buildBottleEpisodeRecords() {
  const batch = buildMilkBatch({ expressedAt: getPastTime(1, 12) });
  return {
    babies: [buildBaby({ mode: 'pumping' })],
    meals: [buildSoyMeal()],
    milkBatches: [batch],
    bottleFeeds: [buildBottleFeed({ batchId: batch.id, fedAt: getPastTime(1, 20) })],
    symptoms: [buildPastSymptom(1, 23, { severity: 4, durationMin: 25 })],
  };
}

/** Yesterday: a soy and egg meal at 08:00, a nursing feed at 11:30, fussiness at 16:00. */
export function buildNursingEpisodeRecords() {
  return {
    meals: [buildSoyMeal()],
    nursingFeeds: [buildNursingFeed({ startedAt: getPastTime(1, 11.5) })],
    symptoms: [buildPastSymptom(1, 16)],
  };
}

/** Yesterday: solids with soy at 12:00, a rash at 12:45. */
export function buildSolidsEpisodeRecords() {
  return {
    solidFeeds: [
      buildSolidFeed({ fedAt: getPastTime(1, 12), amount: '2 spoons', triggerIds: [SOY_ID] }),
    ],
    symptoms: [buildPastSymptom(1, 12.75, { type: 'rash' })],
  };
}
