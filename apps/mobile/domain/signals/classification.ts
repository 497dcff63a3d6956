import type { DayShare, Evidence, Signal } from './types';

export const MIN_EXPOSURE_COUNT = 5;
export const MIN_BASELINE_DAY_COUNT = 3;
const MODERATE_MIN_RATE = 1.3;
const MODERATE_MAX_RATE = 2;
const STRONG_MAX_P_VALUE = 0.01;
const SUGGESTIVE_MAX_P_VALUE = 0.05;

export function classifySignal(exposureCount: number, relativeRate: number): Signal {
  if (exposureCount < MIN_EXPOSURE_COUNT) return 'insufficient';
  if (relativeRate < MODERATE_MIN_RATE) return 'low';
  return relativeRate <= MODERATE_MAX_RATE ? 'moderate' : 'high';
}

export function classifyEvidence(nonExposureShare: DayShare, adjustedPValue: number): Evidence {
  if (nonExposureShare.dayCount < MIN_BASELINE_DAY_COUNT) return 'no_baseline';
  if (adjustedPValue <= STRONG_MAX_P_VALUE) return 'strong';
  return adjustedPValue <= SUGGESTIVE_MAX_P_VALUE ? 'suggestive' : 'weak';
}

export function isSignalElevated(signal: Signal): boolean {
  return signal === 'moderate' || signal === 'high';
}
