import { MS_PER_HOUR, MS_PER_MINUTE } from '../calendar';
import {
  FIRST_DAY_LAG,
  isLagInInterval,
  MILK_REACTION_WINDOW,
  SECOND_DAY_LAG,
  SOLIDS_REACTION_WINDOW,
  THIRD_DAY_LAG,
} from './lagIntervals';
import type { AnalysisDay } from './period';
import { computeFisherPValue, computeMedian } from './statistics';
import type { DayShare, LagInterval } from './types';

const LAG_SELECTION_MAX_P_VALUE = 0.1;

/** Used when other factors cover every exposure day, which leaves no clock time to match. */
const DEFAULT_CLOCK_TIME_MS = 12 * MS_PER_HOUR;

export interface ComparisonInput {
  /** The first exposure of each exposure day, ascending. */
  firstExposureTimesMs: readonly number[];
  nonExposureDays: readonly AnalysisDay[];
  /** Ascending. */
  symptomTimesMs: readonly number[];
  isMostlySolids: boolean;
  nowMs: number;
}

export interface Comparison {
  lagInterval: LagInterval;
  exposureShare: DayShare;
  nonExposureShare: DayShare;
  adjustedPValue: number;
}

/** Wall-clock time since midnight, which differs from elapsed time on a day of a clock change. */
function getClockTimeMs(timeMs: number): number {
  const date = new Date(timeMs);
  return (
    date.getHours() * MS_PER_HOUR + date.getMinutes() * MS_PER_MINUTE + (timeMs % MS_PER_MINUTE)
  );
}

function getNonExposureReferenceTimesMs(input: ComparisonInput): number[] {
  const clockTimeMs =
    computeMedian(input.firstExposureTimesMs.map(getClockTimeMs)) ?? DEFAULT_CLOCK_TIME_MS;
  return input.nonExposureDays.map((day) => new Date(day.startMs).setHours(0, 0, 0, clockTimeMs));
}

function countSymptomDays(
  referenceTimesMs: readonly number[],
  lagInterval: LagInterval,
  { symptomTimesMs, nowMs }: ComparisonInput,
): DayShare {
  const share = { symptomDayCount: 0, dayCount: 0 };
  let symptomIndex = 0;
  for (const referenceMs of referenceTimesMs) {
    const startMs = referenceMs + lagInterval.startHours * MS_PER_HOUR;
    while ((symptomTimesMs[symptomIndex] ?? Infinity) < startMs) symptomIndex += 1;
    const lagMs = (symptomTimesMs[symptomIndex] ?? Infinity) - referenceMs;
    const isSymptomDay = isLagInInterval(lagMs, lagInterval);
    const hasIntervalEnded = referenceMs + lagInterval.endHours * MS_PER_HOUR <= nowMs;
    if (isSymptomDay) share.symptomDayCount += 1;
    if (isSymptomDay || hasIntervalEnded) share.dayCount += 1;
  }
  return share;
}

/** Selects the lag interval and counts the symptom days of both groups over that same interval. */
export function compareDays(input: ComparisonInput): Comparison {
  const nonExposureTimesMs = getNonExposureReferenceTimesMs(input);

  function compareOverInterval(lagInterval: LagInterval, pValueMultiplier = 1): Comparison {
    const exposureShare = countSymptomDays(input.firstExposureTimesMs, lagInterval, input);
    const nonExposureShare = countSymptomDays(nonExposureTimesMs, lagInterval, input);
    const pValue = computeFisherPValue(exposureShare, nonExposureShare);
    const adjustedPValue = Math.min(1, pValue * pValueMultiplier);
    return { lagInterval, exposureShare, nonExposureShare, adjustedPValue };
  }

  if (input.isMostlySolids) return compareOverInterval(SOLIDS_REACTION_WINDOW);
  if (input.nonExposureDays.length === 0) return compareOverInterval(MILK_REACTION_WINDOW);

  // Each further interval is another chance of a coincidence, so its p-value is penalized.
  const firstDay = compareOverInterval(FIRST_DAY_LAG);
  const laterDays = [compareOverInterval(SECOND_DAY_LAG, 2), compareOverInterval(THIRD_DAY_LAG, 4)];
  const mostSignificant = laterDays.reduce(
    (best, candidate) => (candidate.adjustedPValue < best.adjustedPValue ? candidate : best),
    firstDay,
  );
  return mostSignificant.adjustedPValue <= LAG_SELECTION_MAX_P_VALUE ? mostSignificant : firstDay;
}
