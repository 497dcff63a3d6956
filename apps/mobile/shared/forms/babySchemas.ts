import { z } from 'zod';

import { toCalendarDate } from '@/domain/calendar';
import { BABY_NAME_MAX_LENGTH } from '@/domain/limits';
import { FEEDING_MODES, type CalendarDate } from '@/domain/records';
import type { Clock } from '@/services/types';

import { buildTextSchema } from './schemas';

export const babyNameSchema = buildTextSchema(BABY_NAME_MAX_LENGTH, 'Enter a name or a nickname.');

/** The value of `FeedingModeCards`, which is null until the user chooses. */
export const feedingModeSchema = z
  .enum(FEEDING_MODES)
  .nullable()
  .pipe(z.enum(FEEDING_MODES, 'Choose the one that fits best.'));

/** The value of a `DateInput`, which is null until the user chooses. */
export function buildBirthDateSchema(clock: Clock): z.ZodType<CalendarDate, CalendarDate | null> {
  return z
    .string()
    .nullable()
    .pipe(z.string('Choose the birth date.'))
    .refine(
      (date) => date <= toCalendarDate(clock.getNow()),
      'That date is in the future. Choose an earlier one.',
    );
}
