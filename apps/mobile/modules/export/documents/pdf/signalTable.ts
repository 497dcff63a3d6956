import {
  ANALYSIS_PERIOD_DAYS,
  isSignalElevated,
  MIN_EXPOSURE_COUNT,
  type Insights,
  type TriggerStat,
} from '@/domain/signals';
import { formatDayShare, getSignalText } from '@/shared/diary/signalText';
import { formatCount, formatList } from '@/shared/format/quantities';

import { formatDateRange } from './dateRange';
import { markup, type Html } from './html';

/** The rows that fit on page one below the longest overview, with room for their footnotes. */
const SUMMARY_MAX_ROW_COUNT = 12;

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

/** Names one other trigger, which bounds the note's length on page one. */
function describeConfounding({ trigger, confoundingTriggers }: TriggerStat): string | [] {
  const [first, ...others] = confoundingTriggers;
  if (!first) return [];
  return `${trigger.name} with ${first.name}${others.length > 0 ? ` and ${others.length} more` : ''}`;
}

function buildTable(stats: TriggerStat[]): Html {
  const confoundings = stats
    .filter((stat) => isSignalElevated(stat.signal))
    .flatMap(describeConfounding);
  return markup`<table class="signals">
    <thead><tr><th>Trigger</th><th>Exposures</th><th>Linked symptoms</th><th>Symptom days with it</th>
    <th>Symptom days without it</th><th>Signal</th><th>Evidence</th></tr></thead>
    <tbody>${stats.map(buildRow)}</tbody></table>
    ${confoundings.length > 0 && markup`<p class="footnote"><b>Hard to tell apart,</b> as they mostly came on the same days: ${confoundings.join('; ')}.</p>`}`;
}

function describeCoverage(insights: Insights): string {
  const { period, loggedDayCount, excludedDayCount, unknownSourceBottleCount } = insights;
  const exclusions = [
    excludedDayCount > 0 ? `${formatCount(excludedDayCount, 'day')} with other factors` : [],
    unknownSourceBottleCount > 0
      ? `${formatCount(unknownSourceBottleCount, 'bottle')} of unknown source`
      : [],
  ].flat();
  const coverage = `Signals cover ${formatDateRange(period)} (${ANALYSIS_PERIOD_DAYS} days, ${loggedDayCount} of them with logged intake).`;
  return exclusions.length > 0 ? `${coverage} Left out: ${formatList(exclusions)}.` : coverage;
}

/** The strongest signals, for page one. */
export function buildSignalSummary(insights: Insights): Html {
  const { stats } = insights;
  const overflowCount = stats.length - SUMMARY_MAX_ROW_COUNT;
  return markup`<h2>Trigger signals</h2>
    <p class="muted">${describeCoverage(insights)}</p>
    ${stats.length > 0 ? buildTable(stats.slice(0, SUMMARY_MAX_ROW_COUNT)) : markup`<p>The diary traces no tagged food to the baby in this period.</p>`}
    ${overflowCount > 0 && markup`<p class="footnote">The table continues on the next page with ${formatCount(overflowCount, 'more trigger')}.</p>`}`;
}

/** The signals that do not fit on page one. */
export function buildSignalOverflow({ stats }: Insights): Html | false {
  return (
    stats.length > SUMMARY_MAX_ROW_COUNT &&
    markup`<h2>Trigger signals, continued</h2>${buildTable(stats.slice(SUMMARY_MAX_ROW_COUNT))}`
  );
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
