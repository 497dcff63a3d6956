import { z } from 'zod';

import { changeBirthDate, changeFeedingMode } from '@/domain/feedingMode';
import { FEEDING_MODE_PERIODS_MAX_COUNT } from '@/domain/limits';
import type { Baby, CalendarDate, FeedingMode } from '@/domain/records';
import type { Clock } from '@/services/types';
import {
  babyNameSchema,
  buildBirthDateSchema,
  feedingModeSchema,
} from '@/shared/forms/babySchemas';

export interface BabyFormValues {
  name: string;
  birthDate: CalendarDate | null;
  feedingMode: FeedingMode | null;
  /** Null until the user gives one. Used only when an existing baby's mode changes. */
  modeStartDate: CalendarDate | null;
}

export type BabyFields = Omit<Baby, 'id'>;

export function isModeChanged(baby: Baby, feedingMode: FeedingMode | null): boolean {
  return feedingMode !== baby.feedingModePeriods.at(-1)?.mode;
}

export function buildBabySchema(
  clock: Clock,
  baby: Baby | undefined,
): z.ZodType<BabyFields, BabyFormValues> {
  return z
    .object({
      name: babyNameSchema,
      birthDate: buildBirthDateSchema(clock),
      feedingMode: feedingModeSchema,
      modeStartDate: z.string().nullable(),
    })
    .transform(({ name, birthDate, feedingMode, modeStartDate }, context) => {
      if (!baby) {
        return {
          name,
          birthDate,
          feedingModePeriods: [{ startDate: birthDate, mode: feedingMode }],
        };
      }
      const editedBaby = changeBirthDate({ ...baby, name }, birthDate);
      if (!isModeChanged(baby, feedingMode)) return editedBaby;
      if (modeStartDate) return changeFeedingMode(editedBaby, feedingMode, modeStartDate);

      const message = 'Choose the day this changed.';
      context.addIssue({ code: 'custom', path: ['modeStartDate'], message });
      return z.NEVER;
    })
    .refine((fields) => fields.feedingModePeriods.length <= FEEDING_MODE_PERIODS_MAX_COUNT, {
      path: ['modeStartDate'],
      message: `There is room for ${FEEDING_MODE_PERIODS_MAX_COUNT} changes. Choose an earlier day to replace the latest ones.`,
    });
}

export function getBabyFormValues(baby: Baby | undefined): BabyFormValues {
  return {
    name: baby?.name ?? '',
    birthDate: baby?.birthDate ?? null,
    feedingMode: baby?.feedingModePeriods.at(-1)?.mode ?? null,
    modeStartDate: null,
  };
}
