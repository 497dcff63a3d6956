import {
  classifySignal,
  type DayShare,
  type Evidence,
  type LagInterval,
  MIN_EXPOSURE_COUNT,
  type Signal,
  type TriggerStat,
} from '@/domain/signals';

const SIGNAL_LABELS: Record<Signal, string> = {
  insufficient: 'Not enough data',
  low: 'Low',
  moderate: 'Moderate',
  high: 'High',
};

const EVIDENCE_LABELS: Record<Evidence, string> = {
  no_baseline: 'Can’t compare yet',
  strong: 'Clear pattern',
  suggestive: 'Early hint',
  weak: 'Could be chance',
};

const RATE_DECIMAL_COUNTS = [1, 2, 3];

export interface SignalText {
  /** "High", or "Not enough data". */
  level: string;
  /** "Clear pattern", or "2 more to go". It is shown wherever `level` is. */
  evidence: string;
  /** "2.9×", or null when the rate is not a measured ratio. */
  rate: string | null;
}

/** One decimal, or more when rounding would move the rate across a level's threshold. */
function formatRate({ relativeRate, signal }: TriggerStat): string {
  const rateText = RATE_DECIMAL_COUNTS.map((count) => relativeRate.toFixed(count)).find(
    (text) => classifySignal(MIN_EXPOSURE_COUNT, Number(text)) === signal,
  );
  return `${rateText ?? relativeRate.toFixed(4)}×`;
}

function getEvidenceLabel(stat: TriggerStat): string {
  if (stat.signal === 'insufficient') return `${stat.missingExposureCount} more to go`;
  // With no exposure day left to count, "No pattern so far" would be a finding that nobody made.
  if (stat.exposureShare.dayCount === 0) return EVIDENCE_LABELS.no_baseline;
  if (stat.signal === 'low' && stat.evidence === 'weak') return 'No pattern so far';
  return EVIDENCE_LABELS[stat.evidence];
}

export function getSignalText(stat: TriggerStat): SignalText {
  return {
    level: SIGNAL_LABELS[stat.signal],
    evidence: getEvidenceLabel(stat),
    rate: stat.isRateDisplayable ? formatRate(stat) : null,
  };
}

/** "17 of 21" */
export function formatDayShare({ symptomDayCount, dayCount }: DayShare): string {
  return dayCount === 0 ? 'none to count' : `${symptomDayCount} of ${dayCount}`;
}

/** "2–26 hours" */
export function formatLagInterval({ startHours, endHours }: LagInterval): string {
  return `${startHours}–${endHours} hours`;
}
