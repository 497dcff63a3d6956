import { z } from 'zod';

import type { Diary } from '@/domain/diary';
import { findBatchError } from '@/domain/milk';
import type { MilkBatch, Timestamp } from '@/domain/records';
import { formatVolume, formatVolumeInput, type VolumeUnit } from '@/domain/volume';
import type { Clock } from '@/services/types';
import { formatInlineDayAndTime } from '@/shared/format/dates';
import { buildEntryTimeSchema } from '@/shared/forms/schemas';

import { buildVolumeSchema } from './volumeSchema';

export interface PumpFormValues {
  volume: string;
  expressedAt: Timestamp | null;
}

export type PumpFields = Pick<MilkBatch, 'volumeMl' | 'expressedAt'>;

interface PumpSchemaOptions {
  clock: Clock;
  diary: Diary;
  unit: VolumeUnit;
  storedBatch: MilkBatch | undefined;
}

export function buildPumpSchema({
  clock,
  diary,
  unit,
  storedBatch,
}: PumpSchemaOptions): z.ZodType<PumpFields, PumpFormValues> {
  return z
    .object({ volume: buildVolumeSchema(unit), expressedAt: buildEntryTimeSchema(clock) })
    .transform(({ volume, expressedAt }) => ({ volumeMl: volume, expressedAt }))
    .superRefine((fields, context) => {
      const error = storedBatch && findBatchError(diary, fields, storedBatch);
      if (error?.code === 'after_bottle') {
        const fedAtText = formatInlineDayAndTime(error.fedAt, clock.getNow());
        const message = `A bottle from this bag was fed ${fedAtText}. Choose a time before that.`;
        context.addIssue({ code: 'custom', path: ['expressedAt'], message });
      }
      if (error?.code === 'below_fed_volume') {
        const fedVolumeText = formatVolume(error.fedVolumeMl, unit);
        const message = `${fedVolumeText} from this bag was already fed. Enter at least that much.`;
        context.addIssue({ code: 'custom', path: ['volume'], message });
      }
    });
}

export function getPumpFormValues(batch: MilkBatch | undefined, unit: VolumeUnit): PumpFormValues {
  return {
    volume: batch ? formatVolumeInput(batch.volumeMl, unit) : '',
    expressedAt: batch?.expressedAt ?? null,
  };
}
