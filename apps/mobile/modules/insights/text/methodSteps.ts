import { MILK_TRANSFER_END_HOURS, MILK_TRANSFER_START_HOURS } from '@/domain/milk';
import {
  ANALYSIS_PERIOD_DAYS,
  type DayShare,
  MIN_EXPOSURE_COUNT,
  REACTION_WINDOW_BY_SOURCE,
  type TriggerStat,
} from '@/domain/signals';
import { formatDayShare, formatLagInterval, getSignalText } from '@/shared/diary/signalText';
import { formatCount } from '@/shared/format/quantities';

import type { TriggerReport } from '../types';
import { explainMissingComparison } from './headline';
import { formatInlineName, getSymptomNoun } from './phrases';

export interface MethodStep {
  title: string;
  explanation: string;
  /** The step's outcome for this trigger. */
  result: string;
}

function describeExposures({ stat, baby }: TriggerReport): MethodStep {
  const name = formatInlineName(stat.trigger.name);
  return {
    title: 'Count the exposures',
    explanation: `An exposure is one time ${name} could have reached ${baby.name}: your meal while nursing, a bottle pumped ${MILK_TRANSFER_START_HOURS}–${MILK_TRANSFER_END_HOURS} hours after that meal, or solids. A signal needs ${MIN_EXPOSURE_COUNT}.`,
    result: `${formatCount(stat.exposureCount, 'exposure')} in the last ${ANALYSIS_PERIOD_DAYS} days`,
  };
}

function describeDays({ insights }: TriggerReport): MethodStep {
  const loggedDays = formatCount(insights.loggedDayCount, 'logged day');
  return {
    title: 'Keep the days we know about',
    explanation:
      'A day with no meal, bottle or solids to go on is skipped, so a missed day does no harm. Days with teething, illness or another factor are left out too.',
    result:
      insights.excludedDayCount === 0
        ? loggedDays
        : `${loggedDays}, and ${insights.excludedDayCount} left out for other factors`,
  };
}

/** A later `lagInterval` is the best of three, which the user must know to judge it. */
function explainLagSelection({ lagInterval }: TriggerStat): string {
  const { nursing } = REACTION_WINDOW_BY_SOURCE;
  return lagInterval.startHours > nursing.startHours
    ? ' We tried each of the three days after an exposure, and this one stood out most. Trying three gives luck more chances, so we ask for more evidence.'
    : '';
}

function describeShares({ stat, symptomType }: TriggerReport): MethodStep {
  const name = formatInlineName(stat.trigger.name);
  return {
    title: `See which days were followed by ${getSymptomNoun(symptomType)}`,
    explanation: `On days with ${name}, we look ${formatLagInterval(stat.lagInterval)} after the first exposure. On days without, we look at the same hours, to keep it fair. The newest days wait until those hours are over or a symptom appears.${explainLagSelection(stat)}`,
    result: `Days with ${name}: ${formatDayShare(stat.exposureShare)}\nDays without: ${formatDayShare(stat.nonExposureShare)}`,
  };
}

function formatPercent({ symptomDayCount, dayCount }: DayShare): string {
  return `${Math.round((100 * symptomDayCount) / dayCount)}%`;
}

function formatComparison(stat: TriggerStat): string {
  const { level, evidence, rate } = getSignalText(stat);
  if (stat.signal === 'insufficient') {
    return `Not yet: ${formatCount(stat.missingExposureCount, 'more exposure')} needed`;
  }
  const missingComparison = explainMissingComparison(stat);
  if (missingComparison) return `${level} · ${evidence}\n${missingComparison}`;
  const percents = `${formatPercent(stat.exposureShare)} against ${formatPercent(stat.nonExposureShare)}`;
  return `${rate ? `${percents}, or ${rate} as common` : percents}\n${level} · ${evidence}`;
}

function describeComparison({ stat }: TriggerReport): MethodStep {
  const hasZeroBaseline =
    stat.signal !== 'insufficient' &&
    stat.exposureShare.symptomDayCount > 0 &&
    stat.nonExposureShare.symptomDayCount === 0;
  const zeroNote = hasZeroBaseline
    ? ' We can’t divide by zero, so “none” counts as about half a day and no “×” is shown.'
    : '';
  return {
    title: 'Compare the two',
    explanation: `Less than 1.3× as common is Low, 1.3× to 2× is Moderate, and more is High.${zeroNote}`,
    result: formatComparison(stat),
  };
}

function describeChance({ stat }: TriggerReport): MethodStep {
  const percent = stat.adjustedPValue * 100;
  // Rounding up never makes the evidence look stronger than it is.
  const frequency =
    percent < 1 ? 'Less than 1 time' : `About ${formatCount(Math.ceil(percent), 'time')}`;
  return {
    title: 'Check for luck',
    explanation: `If ${formatInlineName(stat.trigger.name)} made no difference, how often would a result like yours turn up anyway? Up to 1 time in 100 is a clear pattern, and up to 5 is an early hint. With many foods on the list, one can still stand out by luck.`,
    result: `${frequency} in 100`,
  };
}

function describeLinks({ stat }: TriggerReport): MethodStep {
  const { nursing, solids } = REACTION_WINDOW_BY_SOURCE;
  return {
    title: 'List the linked symptoms',
    explanation: `A symptom is linked when it starts ${formatLagInterval(nursing)} after an exposure, or ${formatLagInterval(solids)} after solids. One symptom can link to many foods, so this count doesn’t set the signal.`,
    result: formatCount(stat.episodes.length, 'linked symptom'),
  };
}

export function listMethodSteps(report: TriggerReport): MethodStep[] {
  const { stat } = report;
  const isCompared = stat.signal !== 'insufficient' && explainMissingComparison(stat) === null;
  return [
    describeExposures(report),
    describeDays(report),
    describeShares(report),
    describeComparison(report),
    ...(isCompared ? [describeChance(report)] : []),
    describeLinks(report),
  ];
}
