import { getStartOfDay, toTimestampRange } from '../calendar';
import { type Diary, getRecordsInRange } from '../diary';
import type { Baby } from '../records';
import { normalizeText } from '../text';
import { buildTriggerIndex } from '../triggers';
import type { TimedSymptom } from './episodes';
import { countSymptomsByType } from './episodeSummary';
import { groupExposuresByTriggerId } from './exposures';
import { collectIntake, findUnreachedMealsReason, listIntakeTimesMs } from './intake';
import { findFirstTimeByDay, getAnalysisPeriod, listAnalysisDays } from './period';
import {
  type AnalysisContext,
  analyzeTrigger,
  findConfoundingTriggers,
  type TriggerAnalysis,
} from './triggerAnalysis';
import type { Exposure, Insights, Signal, TriggerStat } from './types';

const SORT_RANK_BY_SIGNAL: Record<Signal, number> = {
  high: 0,
  moderate: 1,
  low: 2,
  insufficient: 3,
};

function compareAnalyses(
  { stat: left }: TriggerAnalysis,
  { stat: right }: TriggerAnalysis,
): number {
  return (
    SORT_RANK_BY_SIGNAL[left.signal] - SORT_RANK_BY_SIGNAL[right.signal] ||
    left.adjustedPValue - right.adjustedPValue ||
    right.relativeRate - left.relativeRate ||
    (normalizeText(left.trigger.name) < normalizeText(right.trigger.name) ? -1 : 1)
  );
}

/** Iterates over the existing triggers, so a tag of a deleted trigger is ignored. */
function computeTriggerStats(
  diary: Diary,
  exposuresByTriggerId: ReadonlyMap<string, Exposure[]>,
  context: AnalysisContext,
): TriggerStat[] {
  const analyses = [...buildTriggerIndex(diary.triggers).values()]
    .flatMap((trigger) => {
      const exposures = exposuresByTriggerId.get(trigger.id);
      return exposures ? analyzeTrigger(trigger, exposures, context) : [];
    })
    .filter((analysis) => analysis.stat.exposureCount > 0)
    .sort(compareAnalyses);
  return analyses.map((analysis) => ({
    ...analysis.stat,
    confoundingTriggers: findConfoundingTriggers(analysis, analyses),
  }));
}

/**
 * Every trigger's signal for `baby` over the 60 days that end on the day of `now`. A `symptomType`
 * restricts all figures to symptoms of that type. docs/signals.md describes the method.
 */
export function computeInsights(
  diary: Diary,
  baby: Baby,
  now: Date,
  symptomType: string | null = null,
): Insights {
  const period = getAnalysisPeriod(now);
  const days = listAnalysisDays(diary, baby.id, period);
  const excludedDays = days.filter((day) => day.isExcluded);
  const intake = collectIntake(diary, baby, period);
  const intakeDays = [...findFirstTimeByDay(days, listIntakeTimesMs(intake)).keys()];

  const isExcluded = ({ startedAtMs }: TimedSymptom): boolean =>
    excludedDays.some((day) => startedAtMs >= day.startMs && startedAtMs < day.endMs);
  const matchesFilter = ({ symptom }: TimedSymptom): boolean =>
    symptomType === null || symptom.type === symptomType;

  const { start, end } = toTimestampRange(period);
  const periodSymptoms = getRecordsInRange(diary, 'symptoms', start, end)
    .filter((symptom) => symptom.babyId === baby.id)
    .map((symptom) => ({ symptom, startedAtMs: Date.parse(symptom.startedAt) }));
  const includedSymptoms = periodSymptoms.filter((symptom) => !isExcluded(symptom));
  const symptoms = includedSymptoms.filter(matchesFilter);

  const context: AnalysisContext = {
    periodStartMs: getStartOfDay(period.startDate).getTime(),
    nowMs: now.getTime(),
    loggedDays: intakeDays.filter((day) => !day.isExcluded),
    excludedIntakeDays: intakeDays.filter((day) => day.isExcluded),
    symptoms,
    symptomTimesMs: symptoms.map(({ startedAtMs }) => startedAtMs),
  };
  return {
    period,
    stats: computeTriggerStats(diary, groupExposuresByTriggerId(intake), context),
    loggedDayCount: context.loggedDays.length,
    excludedDayCount: excludedDays.length,
    excludedSymptomCount: periodSymptoms.filter(matchesFilter).length - symptoms.length,
    unknownSourceBottleCount: intake.unknownSourceBottleCount,
    unreachedMealsReason: findUnreachedMealsReason(diary, baby, period, intake),
    symptomTypeCounts: countSymptomsByType(includedSymptoms.map(({ symptom }) => symptom)),
  };
}
