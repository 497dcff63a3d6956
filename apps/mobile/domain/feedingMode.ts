import type { Baby, CalendarDate, FeedingMode } from './records';

/** A `date` before the birth date gets the first period's mode. */
export function getFeedingMode(baby: Baby, date: CalendarDate): FeedingMode {
  return baby.feedingModePeriods.reduce((activePeriod, period) =>
    period.startDate <= date ? period : activePeriod,
  ).mode;
}

/** Applies `mode` from `startDate` on. Earlier days keep their mode; later changes are replaced. */
export function changeFeedingMode(baby: Baby, mode: FeedingMode, startDate: CalendarDate): Baby {
  const periodStartDate = startDate < baby.birthDate ? baby.birthDate : startDate;
  const periods = baby.feedingModePeriods.filter((period) => period.startDate < periodStartDate);
  if (periods[periods.length - 1]?.mode !== mode) {
    periods.push({ startDate: periodStartDate, mode });
  }
  return { ...baby, feedingModePeriods: periods };
}

/** Moves the first period's start to `birthDate` and drops the periods that end before it. */
export function changeBirthDate(baby: Baby, birthDate: CalendarDate): Baby {
  const firstPeriod = { startDate: birthDate, mode: getFeedingMode(baby, birthDate) };
  const laterPeriods = baby.feedingModePeriods
    .slice(1)
    .filter((period) => period.startDate > birthDate);
  return { ...baby, birthDate, feedingModePeriods: [firstPeriod, ...laterPeriods] };
}
