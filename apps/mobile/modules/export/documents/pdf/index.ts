import { computeInsights } from '@/domain/signals';
import type { VolumeUnit } from '@/domain/volume';

import { getSignalTime, type Report } from '../report';
import { buildDiaryTables, buildFactorList } from './diaryTables';
import { markup } from './html';
import { METHOD } from './method';
import { buildOverview } from './overview';
import { buildSignalOverflow, buildSignalSummary } from './signalTable';
import { STYLES } from './styles';
import { buildSymptomChart } from './symptomChart';

/** Page one is the summary for a clinician. The method and the diary follow. */
export function buildPdfHtml(report: Report, volumeUnit: VolumeUnit): string {
  const insights = computeInsights(report.diary, report.baby, getSignalTime(report));
  return markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Milktrail report for ${report.baby.name}</title>${STYLES}</head><body>
    ${buildOverview(report)}${buildSymptomChart(report)}${buildSignalSummary(insights)}
    <div class="new-page">${buildSignalOverflow(insights)}${METHOD}
    ${buildFactorList(report)}${buildDiaryTables(report, volumeUnit)}</div>
    </body></html>`.markup;
}
