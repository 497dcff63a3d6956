import dayjs from 'dayjs';
import Papa from 'papaparse';

import { getEntryBabyId, toEntry, type Entry } from '@/domain/entries';
import { findBatch } from '@/domain/milk';
import { findExcludingFactor } from '@/domain/otherFactors';
import type { FoodItem, Timestamp } from '@/domain/records';
import { getSymptomLabel, NURSING_SIDE_LABELS, OTHER_FACTOR_LABELS } from '@/shared/diary/labels';

import { ENTRY_LABELS } from './entryLabels';
import { formatBottleTriggers, formatFoodTriggers, type Report } from './report';

const COLUMNS = [
  'Time',
  'Entry',
  'Baby',
  'Name',
  'Food',
  'Brand',
  'Triggers',
  'Severity',
  'Duration (min)',
  'Side',
  'Volume (ml)',
  'Pumped at',
  'Amount',
  'End date',
  'Possibly other cause',
  'Photos',
  'Note',
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Tests the first character only, so that a formula with a line break is also escaped. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function formatWithOffset(timestamp: Timestamp): string {
  return dayjs(timestamp).format();
}

function buildFoodRows(report: Report, foods: readonly FoodItem[], entryCells: Row): Row[] {
  if (foods.length === 0) return [entryCells];
  return foods.map((food) => ({
    ...entryCells,
    Food: food.name,
    Brand: food.brand,
    Triggers: formatFoodTriggers(report, [food]),
  }));
}

function buildDetailRows(report: Report, { collection, record }: Entry): Row[] {
  switch (collection) {
    case 'meals':
      return buildFoodRows(report, record.foods, { Name: record.name });
    case 'solidFeeds':
      return buildFoodRows(report, record.foods, { Amount: record.amount });
    case 'symptoms': {
      const factor = findExcludingFactor(report.diary, record);
      return [
        {
          Name: getSymptomLabel(record.type),
          Severity: record.severity,
          'Duration (min)': record.durationMin,
          'Possibly other cause': factor && OTHER_FACTOR_LABELS[factor.type],
          Photos: record.photoIds.length,
          Note: record.note,
        },
      ];
    }
    case 'nursingFeeds':
      return [{ Side: NURSING_SIDE_LABELS[record.side], 'Duration (min)': record.minutes }];
    case 'milkBatches':
      return [{ 'Volume (ml)': record.volumeMl, Note: record.discardedAt && 'Discarded' }];
    case 'bottleFeeds': {
      const batch = findBatch(report.diary, record.batchId);
      return [
        {
          'Volume (ml)': record.volumeMl,
          'Pumped at': batch ? formatWithOffset(batch.expressedAt) : 'Unknown source',
          Triggers: formatBottleTriggers(report, record),
        },
      ];
    }
    case 'otherFactors':
      return [
        {
          Name: OTHER_FACTOR_LABELS[record.type],
          'End date': record.endDate ?? 'Ongoing',
          Note: record.note,
        },
      ];
  }
}

/** Other factors, then one row for each entry or food in time order. */
export function buildCsv(report: Report): string {
  const factorEntries = report.factors.map((factor) => toEntry('otherFactors', factor));
  const rows = [...factorEntries, ...report.entries].flatMap((entry) => {
    const commonCells: Row = {
      Time: formatWithOffset(entry.occurredAt),
      Entry: ENTRY_LABELS[entry.collection],
      Baby: getEntryBabyId(entry) && report.baby.name,
    };
    return buildDetailRows(report, entry).map((row) => ({ ...commonCells, ...row }));
  });
  return (
    BYTE_ORDER_MARK +
    Papa.unparse({ fields: [...COLUMNS], data: rows }, { escapeFormulae: FORMULA_PATTERN })
  );
}
