import { MS_PER_HOUR } from '../calendar';
import type { Symptom } from '../records';
import { isLagInInterval, MILK_REACTION_WINDOW, REACTION_WINDOW_BY_SOURCE } from './lagIntervals';
import type { Episode, Exposure } from './types';

const MAX_REACTION_MS = MILK_REACTION_WINDOW.endHours * MS_PER_HOUR;

export interface TimedSymptom {
  symptom: Symptom;
  startedAtMs: number;
}

/** Searches backward from `lastIndex` for an exposure whose window contains `startedAtMs`. */
function findLinkedExposure(
  exposures: readonly Exposure[],
  lastIndex: number,
  startedAtMs: number,
): Exposure | undefined {
  for (let index = lastIndex; index >= 0; index -= 1) {
    const exposure = exposures[index];
    if (!exposure || startedAtMs - exposure.exposedAtMs > MAX_REACTION_MS) break;
    const reactionWindow = REACTION_WINDOW_BY_SOURCE[exposure.source];
    if (isLagInInterval(startedAtMs - exposure.exposedAtMs, reactionWindow)) return exposure;
  }
  return undefined;
}

/** Both lists are ascending by time. The episodes are returned newest first. */
export function linkEpisodes(
  exposures: readonly Exposure[],
  symptoms: readonly TimedSymptom[],
): Episode[] {
  const episodes: Episode[] = [];
  let lastIndex = -1;
  for (const { symptom, startedAtMs } of symptoms) {
    while ((exposures[lastIndex + 1]?.exposedAtMs ?? Infinity) <= startedAtMs) lastIndex += 1;
    const exposure = findLinkedExposure(exposures, lastIndex, startedAtMs);
    if (exposure) {
      const reactionHours = (startedAtMs - exposure.exposedAtMs) / MS_PER_HOUR;
      episodes.push({ symptom, exposure, reactionHours });
    }
  }
  return episodes.reverse();
}
