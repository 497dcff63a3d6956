import { MS_PER_HOUR } from '../calendar';
import type { ExposureSource, LagInterval } from './types';

export const MILK_REACTION_WINDOW: LagInterval = {
  startHours: 2,
  endHours: 72,
  isEndInclusive: true,
};

export const SOLIDS_REACTION_WINDOW: LagInterval = {
  startHours: 0,
  endHours: 24,
  isEndInclusive: true,
};

export const REACTION_WINDOW_BY_SOURCE: Record<ExposureSource, LagInterval> = {
  nursing: MILK_REACTION_WINDOW,
  bottle: MILK_REACTION_WINDOW,
  solids: SOLIDS_REACTION_WINDOW,
};

/** The three days of `MILK_REACTION_WINDOW`. */
export const FIRST_DAY_LAG: LagInterval = { startHours: 2, endHours: 26, isEndInclusive: false };
export const SECOND_DAY_LAG: LagInterval = { startHours: 26, endHours: 50, isEndInclusive: false };
export const THIRD_DAY_LAG: LagInterval = { startHours: 50, endHours: 72, isEndInclusive: true };

export function isLagInInterval(lagMs: number, interval: LagInterval): boolean {
  if (lagMs < interval.startHours * MS_PER_HOUR) return false;
  const endMs = interval.endHours * MS_PER_HOUR;
  return interval.isEndInclusive ? lagMs <= endMs : lagMs < endMs;
}
