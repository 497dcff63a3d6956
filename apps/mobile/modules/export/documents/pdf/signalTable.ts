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
