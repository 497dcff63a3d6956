import { addDays, type DateRange, toTimestampRange } from '../calendar';
import type { Symptom } from '../records';
import { computeMean, computeMedian } from './statistics';
import type { Episode, EpisodeSummary, SymptomTypeCount, WeeklySeverity } from './types';

const DAYS_PER_WEEK = 7;

/** Most frequent first, then by type. */
export function countSymptomsByType(symptoms: readonly Symptom[]): SymptomTypeCount[] {
  const countByType = new Map<string, number>();
  for (const { type } of symptoms) countByType.set(type, (countByType.get(type) ?? 0) + 1);
  return [...countByType]
    .map(([type, count]) => ({ type, count }))
    .sort((left, right) => right.count - left.count || (left.type < right.type ? -1 : 1));
}

/** 7-day blocks counted back from the period's last day, oldest first. */
function listWeeks(period: DateRange): DateRange[] {
  const weeks: DateRange[] = [];
  let endDate = period.endDate;
  while (endDate >= period.startDate) {
    const startDate = addDays(endDate, 1 - DAYS_PER_WEEK);
    weeks.unshift({
      startDate: startDate < period.startDate ? period.startDate : startDate,
      endDate,
    });
    endDate = addDays(startDate, -1);
  }
  return weeks;
}

function computeWeeklySeverity(symptoms: readonly Symptom[], week: DateRange): WeeklySeverity {
  const { start, end } = toTimestampRange(week);
  const severities = symptoms
    .filter((symptom) => symptom.startedAt >= start && symptom.startedAt < end)
    .map((symptom) => symptom.severity);
  return { ...week, meanSeverity: computeMean(severities) };
}

/** The Trigger report's figures for one `TriggerStat.episodes` list and its `Insights.period`. */
export function summarizeEpisodes(episodes: readonly Episode[], period: DateRange): EpisodeSummary {
  const symptoms = episodes.map((episode) => episode.symptom);
  return {
    medianReactionHours: computeMedian(episodes.map((episode) => episode.reactionHours)),
    symptomTypeCounts: countSymptomsByType(symptoms),
    weeklySeverities: listWeeks(period).map((week) => computeWeeklySeverity(symptoms, week)),
  };
}
