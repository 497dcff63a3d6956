import { z } from 'zod';

import type { Diary } from '@/domain/diary';
import { findBatch, findBottleError, type BatchBalance } from '@/domain/milk';
import type { BottleFeed, Timestamp } from '@/domain/records';
import { formatVolume, formatVolumeInput, type VolumeUnit } from '@/domain/volume';
import type { Clock } from '@/services/types';
import { formatInlineDayAndTime } from '@/shared/format/dates';
import { buildEntryTimeSchema } from '@/shared/forms/schemas';

import { buildVolumeSchema } from './volumeSchema';

export const UNKNOWN_SOURCE = 'unknown';

export interface BottleFormValues {
  babyId: string;
  volume: string;
  fedAt: Timestamp | null;
  /** A batch id, `UNKNOWN_SOURCE`, or empty until the user chooses. */
  source: string;
}

export type BottleFields = Omit<BottleFeed, 'id'>;

interface BottleSchemaOptions {
  clock: Clock;
  diary: Diary;
  unit: VolumeUnit;
  storedBottle: BottleFeed | undefined;
}

export function buildBottleSchema({
  clock,
  diary,
  unit,
  storedBottle,
}: BottleSchemaOptions): z.ZodType<BottleFields, BottleFormValues> {
  return z
    .object({
      babyId: z.string(),
      volume: buildVolumeSchema(unit),
      fedAt: buildEntryTimeSchema(clock),
      source: z.string().min(1, 'Choose a bag, or Unknown source.'),
    })
    .transform(({ volume, source, ...fields }) => ({
      ...fields,
      volumeMl: volume,
      batchId: source === UNKNOWN_SOURCE ? null : source,
    }))
    .superRefine((fields, context) => {
      const error = findBottleError(diary, fields, storedBottle);
      if (error?.code === 'before_expressed') {
        const expressedAtText = formatInlineDayAndTime(error.expressedAt, clock.getNow());
        const message = `That bag was pumped ${expressedAtText}. Choose a later time or another bag.`;
        context.addIssue({ code: 'custom', path: ['fedAt'], message });
      }
      if (error?.code === 'exceeds_remaining') {
        const remainingText = formatVolume(error.remainingMl, unit);
        const message = `That bag has ${remainingText} left. If you mixed bags, log a bottle for each.`;
        context.addIssue({ code: 'custom', path: ['volume'], message });
      }
    });
}

export function getBottleFormValues(
  diary: Diary,
  bottle: BottleFeed,
  unit: VolumeUnit,
): BottleFormValues {
  return {
    babyId: bottle.babyId,
    volume: formatVolumeInput(bottle.volumeMl, unit),
    fedAt: bottle.fedAt,
    source: findBatch(diary, bottle.batchId)?.id ?? UNKNOWN_SOURCE,
  };
}

/** Among several batches none is preselected: a wrong guess would trace the wrong meals. */
export function getDefaultSource(balances: readonly BatchBalance[]): string {
  if (balances.length > 1) return '';
  return balances[0]?.batch.id ?? UNKNOWN_SOURCE;
}
