import type { Trigger } from '../triggers';
import {
  classifyEvidence,
  classifySignal,
  isSignalElevated,
  MIN_BASELINE_DAY_COUNT,
  MIN_EXPOSURE_COUNT,
} from './classification';
import { compareDays } from './comparison';
import { linkEpisodes, type TimedSymptom } from './episodes';
import { countExposuresBySource } from './exposures';
import { type AnalysisDay, findFirstTimeByDay } from './period';
import { computeRelativeRate } from './statistics';
import type { Exposure, NoBaselineReason, TriggerStat } from './types';

const CONFOUNDING_MIN_SHARE = 0.8;
const EXPOSED_MOST_DAYS_MIN_SHARE = 0.75;

/** What the analyses of one baby's triggers have in common. Every list is ascending by time. */
export interface AnalysisContext {
  periodStartMs: number;
  nowMs: number;
  /** Days with known intake that no other factor covers. */
  loggedDays: readonly AnalysisDay[];
  /** Days with known intake that an other factor covers. */
  excludedIntakeDays: readonly AnalysisDay[];
  symptoms: readonly TimedSymptom[];
  symptomTimesMs: readonly number[];
}

export interface TriggerAnalysis {
  stat: Omit<TriggerStat, 'confoundingTriggers'>;
  exposureDays: ReadonlySet<AnalysisDay>;
}

function findNoBaselineReason(
  { loggedDays, excludedIntakeDays }: AnalysisContext,
  exposureTimesMs: readonly number[],
  nonExposureDayCount: number,
): NoBaselineReason {
  if (nonExposureDayCount >= MIN_BASELINE_DAY_COUNT) return 'pending_days';
  if (nonExposureDayCount === loggedDays.length) return 'other_factors';
  const excludedNonExposureDayCount =
    excludedIntakeDays.length - findFirstTimeByDay(excludedIntakeDays, exposureTimesMs).size;
  if (nonExposureDayCount + excludedNonExposureDayCount >= MIN_BASELINE_DAY_COUNT) {
    return 'other_factors';
  }
  const exposureDayShare = 1 - nonExposureDayCount / loggedDays.length;
  return exposureDayShare >= EXPOSED_MOST_DAYS_MIN_SHARE ? 'exposed_most_days' : 'few_logged_days';
}

/** `exposures` includes those just before the period, which only link symptoms. */
export function analyzeTrigger(
  trigger: Trigger,
  exposures: readonly Exposure[],
  context: AnalysisContext,
): TriggerAnalysis {
  const periodExposures = exposures.filter(
    (exposure) => exposure.exposedAtMs >= context.periodStartMs,
  );
  const exposureCount = periodExposures.length;
  const exposureCountBySource = countExposuresBySource(periodExposures);
  const exposureTimesMs = periodExposures.map((exposure) => exposure.exposedAtMs);
  const firstExposureByDay = findFirstTimeByDay(context.loggedDays, exposureTimesMs);
  const nonExposureDays = context.loggedDays.filter((day) => !firstExposureByDay.has(day));

  const comparison = compareDays({
    firstExposureTimesMs: [...firstExposureByDay.values()],
    nonExposureDays,
    symptomTimesMs: context.symptomTimesMs,
    isMostlySolids: exposureCountBySource.solids > exposureCount / 2,
    nowMs: context.nowMs,
  });
  const { exposureShare, nonExposureShare, adjustedPValue } = comparison;
  const relativeRate = computeRelativeRate(exposureShare, nonExposureShare);
  const signal = classifySignal(exposureCount, relativeRate);
  const evidence = classifyEvidence(nonExposureShare, adjustedPValue);
  const hasBaseline = evidence !== 'no_baseline';
  const isRateMeasured = exposureShare.dayCount > 0 && nonExposureShare.symptomDayCount > 0;

  return {
    exposureDays: new Set(firstExposureByDay.keys()),
    stat: {
      ...comparison,
      trigger,
      exposureCount,
      exposureCountBySource,
      missingExposureCount: Math.max(0, MIN_EXPOSURE_COUNT - exposureCount),
      episodes: linkEpisodes(exposures, context.symptoms),
      relativeRate,
      isRateDisplayable: isRateMeasured && hasBaseline && signal !== 'insufficient',
      signal,
      evidence,
      noBaselineReason: hasBaseline
        ? null
        : findNoBaselineReason(context, exposureTimesMs, nonExposureDays.length),
      isFeatured: isSignalElevated(signal) && evidence === 'strong',
    },
  };
}

export function findConfoundingTriggers(
  analysis: TriggerAnalysis,
  allAnalyses: readonly TriggerAnalysis[],
): Trigger[] {
  const exposureDays = [...analysis.exposureDays];
  if (exposureDays.length === 0) return [];
  return allAnalyses
    .filter((other) => other !== analysis && isSignalElevated(other.stat.signal))
    .filter((other) => {
      const sharedDays = exposureDays.filter((day) => other.exposureDays.has(day));
      return sharedDays.length / exposureDays.length >= CONFOUNDING_MIN_SHARE;
    })
    .map((other) => other.stat.trigger);
}
