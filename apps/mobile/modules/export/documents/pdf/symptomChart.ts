import { addDays, countDaysBetween, toCalendarDate } from '@/domain/calendar';
import { findExcludingFactor } from '@/domain/otherFactors';
import type { Symptom } from '@/domain/records';
import { formatShortDate } from '@/shared/format/dates';
import { PALETTES } from '@/shared/theme/palettes';

import type { Report } from '../report';
import { markup, type Html } from './html';

const CHART_WIDTH_PX = 720;
const AXIS_WIDTH_PX = 22;
const TOP_MARGIN_PX = 8;
const PLOT_HEIGHT_PX = 84;
const BASELINE_Y_PX = TOP_MARGIN_PX + PLOT_HEIGHT_PX;
const MAX_BAR_WIDTH_PX = 36;
const MAX_DATE_LABEL_COUNT = 8;
const STRONG_MIN_SEVERITY = 4;

const colors = PALETTES.light;

/** Stacked from the baseline up. They differ in lightness, so they survive a gray printout. */
const SERIES = [
  { key: 'strong', label: 'Severity 4–5', color: colors.rose },
  { key: 'mild', label: 'Severity 1–3', color: colors.accent },
  { key: 'excluded', label: 'Possibly other cause', color: colors.border },
] as const;

type SeriesKey = (typeof SERIES)[number]['key'];
type DayCounts = Record<SeriesKey, number> & { isLogged: boolean };

function getSeriesKey(report: Report, symptom: Symptom): SeriesKey {
  if (findExcludingFactor(report.diary, symptom)) return 'excluded';
  return symptom.severity >= STRONG_MIN_SEVERITY ? 'strong' : 'mild';
}

function countByDay(report: Report): DayCounts[] {
  const days = Array.from({ length: report.dayCount }, () => ({
    strong: 0,
    mild: 0,
    excluded: 0,
    isLogged: false,
  }));
  for (const { collection, record, occurredAt } of report.entries) {
    const day = days[countDaysBetween(report.range.startDate, toCalendarDate(occurredAt))];
    if (!day) continue;
    day.isLogged = true;
    if (collection === 'symptoms') day[getSeriesKey(report, record)] += 1;
  }
  return days;
}

function buildBar(day: DayCounts, centerX: number, barWidth: number, unitHeight: number): Html {
  const x = centerX - barWidth / 2;
  let y = BASELINE_Y_PX;
  const segments = SERIES.map(({ key, color }) => {
    const height = day[key] * unitHeight;
    y -= height;
    return markup`<rect x="${x}" y="${y}" width="${barWidth}" height="${height}" fill="${color}"/>`;
  });
  const loggedMark = markup`<rect x="${x}" y="${BASELINE_Y_PX + 3}" width="${barWidth}" height="3" fill="${colors.primary}"/>`;
  return markup`${segments}${day.isLogged && loggedMark}`;
}

function buildGridLine(count: number, unitHeight: number): Html {
  const y = BASELINE_Y_PX - count * unitHeight;
  return markup`<line x1="${AXIS_WIDTH_PX}" x2="${CHART_WIDTH_PX}" y1="${y}" y2="${y}" stroke="${colors.border}"/>
    <text x="${AXIS_WIDTH_PX - 6}" y="${y + 3}" text-anchor="end">${count}</text>`;
}

export function buildSymptomChart(report: Report): Html {
  const days = countByDay(report);
  const maxCount = Math.max(1, ...days.map((day) => day.strong + day.mild + day.excluded));
  const middleCount = Math.ceil(maxCount / 2);
  const unitHeight = PLOT_HEIGHT_PX / (2 * middleCount);
  const dayWidth = (CHART_WIDTH_PX - AXIS_WIDTH_PX) / days.length;
  const barWidth = Math.min(MAX_BAR_WIDTH_PX, dayWidth * 0.75);
  const labelInterval = Math.ceil(days.length / MAX_DATE_LABEL_COUNT);

  const columns = days.map((day, index) => {
    const centerX = AXIS_WIDTH_PX + (index + 0.5) * dayWidth;
    const label =
      index % labelInterval === 0 &&
      markup`<text x="${centerX}" y="${BASELINE_Y_PX + 19}" text-anchor="middle">${formatShortDate(addDays(report.range.startDate, index))}</text>`;
    return markup`${buildBar(day, centerX, barWidth, unitHeight)}${label}`;
  });
  const gridLines = [0, middleCount, 2 * middleCount].map((count) =>
    buildGridLine(count, unitHeight),
  );
  const legend = [...SERIES, { label: 'Day with entries', color: colors.primary }].map(
    ({ label, color }) => markup`<span class="key" style="background: ${color}"></span>${label}`,
  );

  return markup`<h2>Symptoms per day</h2>
    <svg viewBox="0 0 ${CHART_WIDTH_PX} ${BASELINE_Y_PX + 24}" width="100%" overflow="visible">${gridLines}${columns}</svg>
    <p class="muted">${legend}</p>`;
}
