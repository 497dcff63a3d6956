import {
  computeInsights,
  isSignalElevated,
  MIN_EXPOSURE_COUNT,
  type TriggerStat,
} from '@/domain/signals';
import { formatDayShare, getSignalText } from '@/shared/diary/signalText';
import { formatDateWithYear } from '@/shared/format/dates';
import { formatCount } from '@/shared/format/quantities';

import { getSignalTime, type Report } from '../report';
import { markup, type Html } from './html';

function buildRow(stat: TriggerStat): Html {
  const { level, evidence, rate } = getSignalText(stat);
  const start = markup`<td>${stat.trigger.name}</td><td>${stat.exposureCount}</td><td>${stat.episodes.length}</td>`;
  if (stat.signal === 'insufficient') {
    return markup`<tr class="muted">${start}<td colspan="4">${level}: a signal needs ${MIN_EXPOSURE_COUNT} exposures</td></tr>`;
  }
  return markup`<tr class="${stat.isFeatured && 'emphasis'}">${start}
    <td>${formatDayShare(stat.exposureShare)}</td><td>${formatDayShare(stat.nonExposureShare)}</td>
    <td>${rate ? `${level} ${rate}` : level}</td><td>${evidence}</td></tr>`;
}

function describeConfounding({ trigger, confoundingTriggers }: TriggerStat): string {
  return `${trigger.name} mostly came on the same days as ${confoundingTriggers.map(({ name }) => name).join(' and ')}.`;
}

export function buildSignalTable(report: Report): Html {
  const { period, stats, loggedDayCount, excludedDayCount } = computeInsights(
    report.diary,
    report.baby,
    getSignalTime(report),
  );
  const confoundedStats = stats.filter(
    (stat) => stat.confoundingTriggers.length > 0 && isSignalElevated(stat.signal),
  );
  const table = markup`<table class="signals">
    <thead><tr><th>Trigger</th><th>Exposures</th><th>Linked symptoms</th><th>Symptom days with it</th>
    <th>Symptom days without it</th><th style="width: 15%">Signal</th><th>Evidence</th></tr></thead>
    <tbody>${stats.map(buildRow)}</tbody></table>`;
  return markup`<h2>Trigger signals</h2>
    <p class="muted">Signals cover ${formatDateWithYear(period.startDate)} – ${formatDateWithYear(period.endDate)}:
    ${formatCount(loggedDayCount, 'day')} with known intake, after leaving out ${formatCount(excludedDayCount, 'day')} for other factors.</p>
    ${stats.length > 0 ? table : markup`<p>No tagged food reached the baby in this period.</p>`}
    ${confoundedStats.length > 0 && markup`<p class="muted">Hard to tell apart: ${confoundedStats.map(describeConfounding).join(' ')}</p>`}`;
}

export const METHOD = markup`<h2>Method</h2>
  <p>An exposure is a parent’s meal with the trigger while nursing, a bottle pumped 2–24 h after such
  a meal, or the baby’s own solids. A symptom is linked when it starts 2–72 h after an exposure
  (0–24 h for solids), so one symptom can be linked to several triggers.</p>
  <p>The signal compares how often symptoms followed days with the trigger and logged days without
  it, over the same hours: below 1.3× is low, 1.3× to 2× moderate, above 2× high. Evidence is a
  one-sided Fisher exact test, adjusted for the choice of lag but not for the number of triggers:
  p ≤ 0.01 is a clear pattern, p ≤ 0.05 an early hint. Days covered by another factor are left out.
  The method has not been clinically validated.</p>`;
