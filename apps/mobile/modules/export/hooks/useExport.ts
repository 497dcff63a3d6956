import { useMemo, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { createId, useAppData, useDiary, usePreferences } from '@/data';
import { findBadge } from '@/domain/badges';
import { getRecentRange, type DateRange } from '@/domain/calendar';
import { useSelectedBaby } from '@/modules/babies';
import { useServices } from '@/services/ServicesContext';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useNow } from '@/shared/hooks/useNow';
import { showToast } from '@/shared/toast/showToast';

import { buildCsv } from '../documents/csv';
import { buildPdfHtml } from '../documents/pdf';
import { buildFileName, buildReport, type Report } from '../documents/report';

const DEFAULT_DAY_COUNT = 30;

/** A full day fills about a page, and the phone lays out the whole document in memory. */
const PDF_MAX_DAY_COUNT = 366;

const BADGE_FAILED_MESSAGE = 'Couldn’t save your badge. It will come with your next export.';

type ExportFormat = 'pdf' | 'csv';

interface Export {
  control: Control<{ babyId: string }>;
  range: DateRange;
  setRange: (range: DateRange) => void;
  format: ExportFormat;
  setFormat: (format: ExportFormat) => void;
  entryCount: number;
  /** Why the chosen range cannot be exported. */
  rangeError: string | undefined;
  share: () => void;
  isSharing: boolean;
  hasFailed: boolean;
}

function countEntries({ entries, factors }: Report): number {
  return entries.length + factors.length;
}

function findRangeError(report: Report, format: ExportFormat): string | undefined {
  if (countEntries(report) === 0) return 'Nothing was logged on these days. Choose other dates.';
  if (format === 'pdf' && report.dayCount > PDF_MAX_DAY_COUNT) {
    return 'A PDF covers up to one year. Choose fewer days, or CSV.';
  }
  return undefined;
}

export function useExport(): Export {
  const { clock, documentSharing } = useServices();
  const appData = useAppData();
  const diary = useDiary();
  const now = useNow();
  const { volumeUnit } = usePreferences();
  const selectedBaby = useSelectedBaby();
  const { control } = useForm({ defaultValues: { babyId: selectedBaby?.id ?? '' } });
  const babyId = useWatch({ control, name: 'babyId' });
  const [range, setRange] = useState(() => getRecentRange(DEFAULT_DAY_COUNT, now));
  const [format, setFormat] = useState<ExportFormat>('pdf');

  const baby = diary.babies.find(({ id }) => id === babyId) ?? selectedBaby;
  const report = useMemo(
    () => baby && buildReport(diary, baby, range, now),
    [diary, baby, range, now],
  );

  const awardExportBadge = async (): Promise<void> => {
    if (findBadge(diary, 'first_export')) return;
    const earnedAt = clock.getNow().toISOString();
    await appData.diary.applyChanges([
      {
        type: 'save',
        collection: 'badges',
        record: { id: createId(), code: 'first_export', earnedAt },
      },
    ]);
  };

  const sharing = useAsyncAction(async () => {
    if (!report) return;
    const fileName = buildFileName(report, format);
    if (format === 'pdf')
      await documentSharing.sharePdf(fileName, buildPdfHtml(report, volumeUnit));
    else await documentSharing.shareCsv(fileName, buildCsv(report));
    // The file is already shared, so a failed badge write must not read as a failed export.
    await awardExportBadge().catch(() => showToast(BADGE_FAILED_MESSAGE));
  });

  return {
    control,
    range,
    setRange,
    format,
    setFormat,
    entryCount: report ? countEntries(report) : 0,
    rangeError: report && findRangeError(report, format),
    share: () => void sharing.run(),
    isSharing: sharing.isPending,
    hasFailed: sharing.error !== null,
  };
}
