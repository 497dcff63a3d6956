import {
  countDaysBetween,
  toCalendarDate,
  toTimestampRange,
  type DateRange,
} from '@/domain/calendar';
import type { Diary } from '@/domain/diary';
import { getEntries, getEntryBabyId, type Entry } from '@/domain/entries';
import { findBatch, getBatchDiet } from '@/domain/milk';
import type { Baby, BottleFeed, FoodItem, OtherFactor } from '@/domain/records';
import { buildTriggerIndex, collectTriggerIds, type Trigger } from '@/domain/triggers';

/** What both export formats contain: one baby's entries, and the parent's meals and pumping. */
export interface Report {
  diary: Diary;
  baby: Baby;
  range: DateRange;
  dayCount: number;
  createdAt: Date;
  /** Oldest first, without other factors. */
  entries: Entry[];
  /** The factors that cover a day of `range`, also those that started before it. */
  factors: OtherFactor[];
  triggerIndex: Map<string, Trigger>;
}

export function buildReport(diary: Diary, baby: Baby, range: DateRange, now: Date): Report {
  return {
    diary,
    baby,
    range,
    dayCount: countDaysBetween(range.startDate, range.endDate) + 1,
    createdAt: now,
    entries: getEntries(diary, range)
      .filter(
        (entry) =>
          entry.collection !== 'otherFactors' && (getEntryBabyId(entry) ?? baby.id) === baby.id,
      )
      .reverse(),
    factors: diary.otherFactors.filter(
      ({ babyId, startDate, endDate }) =>
        babyId === baby.id &&
        startDate <= range.endDate &&
        (endDate ?? range.endDate) >= range.startDate,
    ),
    triggerIndex: buildTriggerIndex(diary.triggers),
  };
}

/** The instant at which the report's signals are computed: now, or the end of a past range. */
export function getSignalTime({ range, createdAt }: Report): Date {
  if (range.endDate >= toCalendarDate(createdAt)) return createdAt;
  return new Date(Date.parse(toTimestampRange(range).end) - 1);
}

export function formatFoodTriggers({ triggerIndex }: Report, foods: readonly FoodItem[]): string {
  return collectTriggerIds(foods)
    .flatMap((id) => triggerIndex.get(id)?.name ?? [])
    .join(', ');
}

/** The triggers that the parent ate before the bottle's milk was pumped. */
export function formatBottleTriggers({ diary }: Report, bottle: BottleFeed): string {
  const batch = findBatch(diary, bottle.batchId);
  if (!batch) return '';
  const diet = getBatchDiet(diary, batch.expressedAt);
  return diet.isLogged ? diet.triggers.map(({ name }) => name).join(', ') : 'Diet not logged';
}

/** Without the characters that a file system or a file URI reserves. */
export function buildFileName({ baby, range }: Report, extension: string): string {
  const name = baby.name.replace(/[\\/:*?"<>|#%[\]{}^`\s]+/g, ' ').trim();
  return `Milktrail ${name} ${range.startDate} to ${range.endDate}.${extension}`;
}
