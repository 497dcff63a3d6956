import { MIN_EXPOSURE_COUNT, type NoBaselineReason, type TriggerStat } from '@/domain/signals';
import { isBuiltInSymptomType } from '@/domain/symptoms';
import { getSymptomLabel } from '@/shared/diary/labels';
import { getSignalText } from '@/shared/diary/signalText';

import { formatInlineName, getSymptomNoun } from './phrases';

/** Above this share of symptom days without the trigger, a rate has little room to rise. */
const SATURATED_MIN_SHARE = 0.7;

export interface Headline {
  title: string;
  explanation: string;
}

const NO_BASELINE_EXPLANATIONS: Record<NoBaselineReason, (name: string) => string> = {
  exposed_most_days: (name) =>
    `Nearly every logged day had ${name}, so there are too few days without to compare with.`,
  few_logged_days: (name) =>
    `There are too few logged days so far, with ${name} or without. Keep logging as usual.`,
  other_factors: () =>
    'Other factors, such as teething or a vaccine, cover the days that could be compared.',
  pending_days: (name) => `The days without ${name} are too recent to count. Check back tomorrow.`,
};

/** Why the two groups of days cannot be compared, or null when they can. */
export function explainMissingComparison(stat: TriggerStat): string | null {
  const name = formatInlineName(stat.trigger.name);
  if (stat.exposureShare.dayCount === 0) {
    return `The days with ${name} are covered by other factors or too recent to count.`;
  }
  return stat.noBaselineReason && NO_BASELINE_EXPLANATIONS[stat.noBaselineReason](name);
}

function formatSubject(symptomType: string | null): string {
  if (symptomType === null) return 'Symptoms were';
  // A custom type can be plural, as "Hives" is; quoted, it takes a singular verb.
  return isBuiltInSymptomType(symptomType)
    ? `${getSymptomLabel(symptomType)} was`
    : `“${symptomType}” was`;
}

function describeLowSignal(stat: TriggerStat, symptomType: string | null): Headline {
  const name = formatInlineName(stat.trigger.name);
  const subject = formatSubject(symptomType);
  const { symptomDayCount, dayCount } = stat.nonExposureShare;
  const filterHint =
    symptomType === null && symptomDayCount / dayCount >= SATURATED_MIN_SHARE
      ? ' Most days had symptoms either way, so picking one symptom on Insights may show more.'
      : '';
  if (stat.evidence === 'weak') {
    return {
      title: `No pattern with ${name} so far`,
      explanation: `${subject} not clearly more common after ${name}. That doesn’t rule it out.${filterHint}`,
    };
  }
  return {
    title: `${subject} only slightly more common after ${name}`,
    explanation: `The difference is small, and it doesn’t show a cause.${filterHint}`,
  };
}

function describeElevatedSignal(stat: TriggerStat, symptomType: string | null): Headline {
  const name = formatInlineName(stat.trigger.name);
  const { rate } = getSignalText(stat);
  const finding = `${formatSubject(symptomType)} ${rate ? `${rate} as` : 'more'} common after ${name}`;
  if (stat.evidence === 'strong') {
    return {
      title: finding,
      explanation:
        'That is unlikely to be chance, but it doesn’t prove a cause. It’s worth showing your healthcare provider.',
    };
  }
  if (stat.evidence === 'suggestive') {
    return {
      title: `An early hint of a pattern with ${name}`,
      explanation: `${finding}. Hints like this can fade as you log more days.`,
    };
  }
  return {
    title: `More ${getSymptomNoun(symptomType)} after ${name}, but it could be chance`,
    explanation: 'A difference like this often appears by luck. More logged days will help tell.',
  };
}

/** Only strong evidence puts a rate in the title, because a number reads as certainty. */
export function getHeadline(stat: TriggerStat, symptomType: string | null): Headline {
  const name = formatInlineName(stat.trigger.name);
  if (stat.signal === 'insufficient') {
    return {
      title: `Too early to say anything about ${name}`,
      explanation: `A signal needs ${MIN_EXPOSURE_COUNT} exposures. Log as usual: there’s no need to add any on purpose.`,
    };
  }
  const missingComparison = explainMissingComparison(stat);
  if (missingComparison) {
    return {
      title: `Not enough days to compare ${name}`,
      explanation: `${missingComparison} For now, “${getSignalText(stat).level}” says very little.`,
    };
  }
  return stat.signal === 'low'
    ? describeLowSignal(stat, symptomType)
    : describeElevatedSignal(stat, symptomType);
}
