import { addDays, MS_PER_HOUR, toCalendarDate } from '@/domain/calendar';
import { computeInsights } from '@/domain/signals';
import { BUILT_IN_TRIGGER_BY_CODE } from '@/domain/triggers';

import { buildDiary, buildMeal, buildOtherFactor, buildSymptom, NOW } from './factories';

export const DAIRY_ID = BUILT_IN_TRIGGER_BY_CODE.dairy.id;
export const SOY_ID = BUILT_IN_TRIGGER_BY_CODE.soy.id;
export const EGG_ID = BUILT_IN_TRIGGER_BY_CODE.egg.id;

export function getPastDate(daysAgo) {
  return addDays(toCalendarDate(NOW), -daysAgo);
}

/** `hour` counts from UTC midnight of that day, and can be fractional or over 24. */
export function getPastTime(daysAgo, hour) {
  return new Date(Date.parse(getPastDate(daysAgo)) + hour * MS_PER_HOUR).toISOString();
}

export function buildPastMeal(daysAgo, hour, triggerIds = [DAIRY_ID]) {
  return buildMeal({ eatenAt: getPastTime(daysAgo, hour), triggerIds });
}

export function buildPastSymptom(daysAgo, hour, overrides = {}) {
  return buildSymptom({ startedAt: getPastTime(daysAgo, hour), ...overrides });
}

export function buildPastFactor(startDaysAgo, endDaysAgo = startDaysAgo) {
  return buildOtherFactor({
    startDate: getPastDate(startDaysAgo),
    endDate: getPastDate(endDaysAgo),
  });
}

/**
 * Consecutive days with one meal at 08:00: days without dairy, then with it, ending 4 days ago.
 * Each group is [symptom days, days]; a symptom day has a symptom at 14:00.
 */
export function buildComparedDays({ exposed, unexposed }) {
  const listDays = ([symptomDayCount, dayCount], triggerIds) =>
    Array.from({ length: dayCount }, (_, index) => ({
      triggerIds,
      hasSymptom: index < symptomDayCount,
    }));
  // In this order, no later lag interval fits the symptoms better than the first.
  const days = [...listDays(exposed, [DAIRY_ID]).reverse(), ...listDays(unexposed, [])];
  return {
    meals: days.map((day, index) => buildPastMeal(index + 4, 8, day.triggerIds)),
    symptoms: days.flatMap((day, index) => (day.hasSymptom ? buildPastSymptom(index + 4, 14) : [])),
  };
}

/** A featured dairy signal: symptoms on 8 of 10 exposure days and 4 of 20 other days. */
export function buildClearPattern() {
  return buildComparedDays({ exposed: [8, 10], unexposed: [4, 20] });
}

/** The first baby's insights for a diary of `records`. */
export function computeTestInsights(records, { now = NOW, symptomType = null } = {}) {
  const diary = buildDiary(records);
  return computeInsights(diary, diary.babies[0], new Date(now), symptomType);
}

export function computeDairyStat(records, options) {
  return computeTestInsights(records, options).stats.find((stat) => stat.trigger.id === DAIRY_ID);
}
