import { MS_PER_DAY } from './calendar';
import type { Timestamp } from './records';

export type Plan = 'trial' | 'pro' | 'free';

export interface PlanDates {
  trialEndsAt: Timestamp;
  proExpiresAt: Timestamp | null;
}

export const TRIAL_LENGTH_DAYS = 14;

export function getPlan({ trialEndsAt, proExpiresAt }: PlanDates, now: Date): Plan {
  if (proExpiresAt !== null && now.getTime() < Date.parse(proExpiresAt)) return 'pro';
  return now.getTime() < Date.parse(trialEndsAt) ? 'trial' : 'free';
}

/** Rounded up, and capped because the phone's clock can be behind the server's. */
export function countTrialDaysLeft({ trialEndsAt }: PlanDates, now: Date): number {
  const dayCount = Math.ceil((Date.parse(trialEndsAt) - now.getTime()) / MS_PER_DAY);
  return Math.min(TRIAL_LENGTH_DAYS, Math.max(0, dayCount));
}
