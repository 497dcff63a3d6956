import { toCalendarDate } from '@/domain/calendar';
import { getFeedingMode } from '@/domain/feedingMode';
import type { Symptom } from '@/domain/records';
import { needsClinicianAdvice } from '@/domain/symptoms';
import { formatAge } from '@/shared/format/age';
import { DISCLAIMER_TEXT, FEEDING_MODE_LABELS } from '@/shared/diary/labels';
import { formatDateWithYear, formatShortDate } from '@/shared/format/dates';
import { formatCount } from '@/shared/format/quantities';

import type { Report } from '../report';
import { formatDateRange } from './dateRange';
import { markup, type Html } from './html';

const MAX_LISTED_DATE_COUNT = 8;

const URGENT_SYMPTOM_LABELS = {
  blood_in_stool: 'Blood in stool',
  vomiting: 'Vomiting at severity 4 or 5',
};

function formatFeedingModes({ baby, range }: Report): string {
  const changes = baby.feedingModePeriods
    .slice(1)
    .filter(({ startDate }) => startDate > range.startDate && startDate <= range.endDate)
    .map(
      ({ startDate, mode }) =>
        `${FEEDING_MODE_LABELS[mode].toLowerCase()} from ${formatShortDate(startDate)}`,
    );
  return [FEEDING_MODE_LABELS[getFeedingMode(baby, range.startDate)], ...changes].join('; ');
}

function buildUrgentNotice(label: string, symptoms: Symptom[]): Html {
  const dates = [...new Set(symptoms.map(({ startedAt }) => toCalendarDate(startedAt)))];
  const prefix = dates.length > MAX_LISTED_DATE_COUNT ? 'most recently on' : 'on';
  const dateList = dates.slice(-MAX_LISTED_DATE_COUNT).map(formatShortDate).join(', ');
  return markup`<p class="notice alert"><b>${label}:</b> logged ${formatCount(symptoms.length, 'time')}, ${prefix} ${dateList}.</p>`;
}

function buildUrgentNotices({ entries }: Report): Html {
  const symptoms = entries.flatMap(({ collection, record }) =>
    collection === 'symptoms' && needsClinicianAdvice(record) ? record : [],
  );
  if (symptoms.length === 0)
    return markup`<p class="muted">No blood in stool or severe vomiting was logged in this range.</p>`;
  return markup`${Object.entries(URGENT_SYMPTOM_LABELS).flatMap(([type, label]) => {
    const symptomsOfType = symptoms.filter((symptom) => symptom.type === type);
    return symptomsOfType.length > 0 ? buildUrgentNotice(label, symptomsOfType) : [];
  })}`;
}

export function buildOverview(report: Report): Html {
  const { baby, range, entries, dayCount } = report;
  const createdDate = toCalendarDate(report.createdAt);
  const loggedDayCount = new Set(entries.map(({ occurredAt }) => toCalendarDate(occurredAt))).size;
  const facts: [string, string][] = [
    [`Born ${formatDateWithYear(baby.birthDate)}`, formatAge(baby.birthDate, createdDate)],
    ['Feeding', formatFeedingModes(report)],
    ['Range', formatDateRange(range)],
    ['Days logged', `${loggedDayCount} of ${dayCount}`],
  ];
  return markup`
    <p class="muted"><span class="brand">Milktrail</span> · Diet and symptom diary, as logged by the parent · Created ${formatDateWithYear(createdDate)}</p>
    <h1>${baby.name}</h1>
    <div class="facts">${facts.map(([label, value]) => markup`<div><small>${label}</small><b>${value}</b></div>`)}</div>
    <p class="notice">${DISCLAIMER_TEXT}</p>
    ${buildUrgentNotices(report)}`;
}
