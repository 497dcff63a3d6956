import { z } from 'zod';

import { isInFuture } from '@/domain/entryTime';
import type { Timestamp } from '@/domain/records';
import { parseDecimal, removeInvalidCharacters } from '@/domain/text';
import type { Clock } from '@/services/types';

/** Trimmed text. With `requiredMessage`, empty text is an error. */
export function buildTextSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  const schema = z
    .string()
    .overwrite(removeInvalidCharacters)
    .trim()
    .max(maxLength, `Keep this to ${maxLength} characters or fewer.`);
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}

/** The value of a `TimeField`. Null becomes the time of validation. */
export function buildEntryTimeSchema(clock: Clock): z.ZodType<Timestamp, Timestamp | null> {
  return z
    .string()
    .nullable()
    .transform((timestamp) => timestamp ?? clock.getNow().toISOString())
    .refine(
      (timestamp) => !isInFuture(timestamp, clock.getNow()),
      'That time is in the future. Choose an earlier one.',
    );
}

/** Typed minutes, rounded to a whole number. Empty text becomes null. */
export function buildMinutesSchema(maxMinutes: number): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : Math.round(parseDecimal(text))))
    .refine(
      (minutes) => minutes === null || (minutes >= 1 && minutes <= maxMinutes),
      `Enter a number of minutes from 1 to ${maxMinutes}.`,
    );
}
