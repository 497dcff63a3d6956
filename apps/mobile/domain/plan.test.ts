import { countTrialDaysLeft, getPlan } from './plan';

const TRIAL_ENDS_AT = '2027-01-26T15:00:00.000Z';

describe('getPlan', () => {
  it.each([
    ['trial until the trial ends', '2027-01-26T14:59:59.999Z', null, 'trial'],
    ['free from the instant the trial ends', TRIAL_ENDS_AT, null, 'free'],
    ['pro for a purchase during the trial', '2027-01-20T00:00:00Z', '2027-02-19T00:00:00Z', 'pro'],
    ['pro until Pro expires', '2027-02-18T23:59:59.999Z', '2027-02-19T00:00:00Z', 'pro'],
    ['free from the instant Pro expires', '2027-02-19T00:00:00Z', '2027-02-19T00:00:00Z', 'free'],
    ['trial when Pro expires first', '2027-01-20T00:00:00Z', '2027-01-19T00:00:00Z', 'trial'],
  ])('returns %s', (_description, now, proExpiresAt, expectedPlan) => {
    expect(getPlan({ trialEndsAt: TRIAL_ENDS_AT, proExpiresAt }, new Date(now))).toBe(expectedPlan);
  });
});

describe('countTrialDaysLeft', () => {
  it.each([
    ['14 at sign-up', '2027-01-12T15:00:00Z', 14],
    ['14 when the phone clock is behind the server clock', '2027-01-12T14:50:00Z', 14],
    ['a partial day as a whole day', '2027-01-23T14:59:00Z', 4],
    ['exactly 3 days as 3', '2027-01-23T15:00:00Z', 3],
    ['1 in the last minute', '2027-01-26T14:59:00Z', 1],
    ['0 after the trial', '2027-02-01T00:00:00Z', 0],
  ])('counts %s', (_description, now, expectedDayCount) => {
    const planDates = { trialEndsAt: TRIAL_ENDS_AT, proExpiresAt: null };

    expect(countTrialDaysLeft(planDates, new Date(now))).toBe(expectedDayCount);
  });
});
