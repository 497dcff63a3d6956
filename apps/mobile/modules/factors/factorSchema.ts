import { z } from 'zod';

import { NOTE_MAX_LENGTH } from '@/domain/limits';
import {
  OTHER_FACTOR_TYPES,
  type CalendarDate,
  type OtherFactor,
  type OtherFactorType,
} from '@/domain/records';
import { buildTextSchema } from '@/shared/forms/schemas';

export const END_KINDS = ['same_day', 'end_date', 'ongoing'] as const;
export type EndKind = (typeof END_KINDS)[number];

export interface FactorFormValues {
  babyId: string;
  type: OtherFactorType | null;
  startDate: CalendarDate;
  endKind: EndKind;
  /** Used only when `endKind` is `end_date`. */
  endDate: CalendarDate;
  note: string;
}

export type FactorFields = Omit<OtherFactor, 'id'>;

export const factorSchema: z.ZodType<FactorFields, FactorFormValues> = z
  .object({
    babyId: z.string(),
    type: z
      .enum(OTHER_FACTOR_TYPES)
      .nullable()
      .pipe(z.enum(OTHER_FACTOR_TYPES, 'Choose what was going on.')),
    startDate: z.string(),
    endKind: z.enum(END_KINDS),
    endDate: z.string(),
    note: buildTextSchema(NOTE_MAX_LENGTH),
  })
  .transform(({ endKind, endDate, ...fields }) => ({
    ...fields,
    endDate: { same_day: fields.startDate, end_date: endDate, ongoing: null }[endKind],
  }))
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    message: 'That’s before it started. Choose a later day.',
  });

function getEndKind({ startDate, endDate }: OtherFactor): EndKind {
  if (endDate === null) return 'ongoing';
  return endDate === startDate ? 'same_day' : 'end_date';
}

export function getFactorFormValues(
  factor: OtherFactor | undefined,
  babyId: string,
  today: CalendarDate,
): FactorFormValues {
  return {
    babyId: factor?.babyId ?? babyId,
    type: factor?.type ?? null,
    startDate: factor?.startDate ?? today,
    endKind: factor ? getEndKind(factor) : 'same_day',
    endDate: factor?.endDate ?? today,
    note: factor?.note ?? '',
  };
}
