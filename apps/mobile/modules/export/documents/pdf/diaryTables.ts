import { toCalendarDate } from '@/domain/calendar';
import type { Entry } from '@/domain/entries';
import { findBatch } from '@/domain/milk';
import { findExcludingFactor } from '@/domain/otherFactors';
import type { CalendarDate, FoodItem, Meal, OtherFactor, Symptom } from '@/domain/records';
import { formatVolume, type VolumeUnit } from '@/domain/volume';
import { formatFoodWithBrand, formatNursingSummary } from '@/shared/diary/entryText';
import { getSymptomLabel, OTHER_FACTOR_LABELS } from '@/shared/diary/labels';
import { formatDateWithYear, formatShortDate, formatTime } from '@/shared/format/dates';
import { formatCount, formatDuration } from '@/shared/format/quantities';

import { ENTRY_LABELS } from '../entryLabels';
import { formatBottleTriggers, formatFoodTriggers, type Report } from '../report';
import { formatDateRange } from './dateRange';
import { markup, type Html } from './html';

function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function formatFoods(foods: readonly FoodItem[]): string {
  return foods.map(formatFoodWithBrand).join(', ');
}

function describeMeal({ name, foods }: Meal): string {
  return foods[0]?.name === name ? formatFoods(foods) : joinParts(name, formatFoods(foods));
}

function describeSymptom(report: Report, symptom: Symptom): string {
  const factor = findExcludingFactor(report.diary, symptom);
  return joinParts(
    getSymptomLabel(symptom.type),
    `severity ${symptom.severity} of 5`,
    symptom.durationMin !== null && formatDuration(symptom.durationMin),
    factor && `possibly other cause (${OTHER_FACTOR_LABELS[factor.type].toLowerCase()})`,
    symptom.photoIds.length > 0 && `${formatCount(symptom.photoIds.length, 'photo')} in the app`,
  );
}

interface EntryDescription {
  details: string;
  triggers?: string;
  note?: string;
}

function describeEntry(
  report: Report,
  { collection, record }: Entry,
  unit: VolumeUnit,
): EntryDescription {
  switch (collection) {
    case 'meals':
      return { details: describeMeal(record), triggers: formatFoodTriggers(report, record.foods) };
    case 'solidFeeds':
      return {
        details: joinParts(formatFoods(record.foods), record.amount),
        triggers: formatFoodTriggers(report, record.foods),
      };
    case 'symptoms':
      return { details: describeSymptom(report, record), note: record.note };
    case 'nursingFeeds':
      return { details: formatNursingSummary(record) };
    case 'milkBatches':
      return {
        details: joinParts(formatVolume(record.volumeMl, unit), record.discardedAt && 'discarded'),
      };
    case 'bottleFeeds': {
      const batch = findBatch(report.diary, record.batchId);
      const source = batch
        ? `pumped ${formatShortDate(toCalendarDate(batch.expressedAt))}, ${formatTime(batch.expressedAt)}`
        : 'unknown source';
      return {
        details: joinParts(formatVolume(record.volumeMl, unit), source),
        triggers: formatBottleTriggers(report, record),
      };
    }
    case 'otherFactors':
      return { details: describeFactor(record) };
  }
}

function describeFactor({ type, startDate, endDate, note }: OtherFactor): string {
  const dates =
    endDate === null
      ? `${formatDateWithYear(startDate)} – ongoing`
      : formatDateRange({ startDate, endDate });
  return joinParts(OTHER_FACTOR_LABELS[type], dates, note);
}

export function buildFactorList({ factors }: Report): Html {
  const items = factors.map((factor) => markup`<p>${describeFactor(factor)}</p>`);
  return markup`<h2>Other factors</h2>${factors.length > 0 ? items : markup`<p class="muted">None logged in this range.</p>`}`;
}

function buildEntryRow(
  { collection, occurredAt }: Entry,
  { details, triggers, note }: EntryDescription,
): Html {
  const cells = triggers
    ? markup`<td>${details}</td><td>${triggers}</td>`
    : markup`<td colspan="2">${details}${note ? markup`<div class="note">${note}</div>` : ''}</td>`;
  return markup`<tr class="${collection === 'symptoms' && 'emphasis'}"><td>${formatTime(occurredAt)}</td><td>${ENTRY_LABELS[collection]}</td>${cells}</tr>`;
}

/** Each day is a table with its own header, because iOS does not repeat one across pages. */
export function buildDiaryTables(report: Report, unit: VolumeUnit): Html {
  const rowsByDate = new Map<CalendarDate, Html[]>();
  for (const entry of report.entries) {
    const date = toCalendarDate(entry.occurredAt);
    const rows = rowsByDate.get(date) ?? [];
    rows.push(buildEntryRow(entry, describeEntry(report, entry, unit)));
    rowsByDate.set(date, rows);
  }
  const tables = [...rowsByDate].map(
    ([date, rows]) =>
      markup`<table class="day"><thead><tr><th>${formatDateWithYear(date)}</th><th>Entry</th><th>Details</th><th>Triggers</th></tr></thead><tbody>${rows}</tbody></table>`,
  );
  return markup`<h2>Diary by day</h2>${tables}`;
}
