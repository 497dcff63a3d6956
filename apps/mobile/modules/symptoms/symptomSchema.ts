import { z } from 'zod';

import {
  NOTE_MAX_LENGTH,
  SYMPTOM_DURATION_MAX_MINUTES,
  SYMPTOM_TYPE_MAX_LENGTH,
} from '@/domain/limits';
import type { Symptom, Timestamp } from '@/domain/records';
import type { Clock } from '@/services/types';
import { buildEntryTimeSchema, buildMinutesSchema, buildTextSchema } from '@/shared/forms/schemas';

export interface SymptomFormValues {
  babyId: string;
  type: string;
  /** 0 until a severity is chosen. */
  severity: number;
  startedAt: Timestamp | null;
  durationMin: string;
  note: string;
  photoIds: string[];
}

export type SymptomFields = Omit<Symptom, 'id'>;

export function buildSymptomSchema(clock: Clock): z.ZodType<SymptomFields, SymptomFormValues> {
  return z.object({
    babyId: z.string(),
    type: buildTextSchema(SYMPTOM_TYPE_MAX_LENGTH, 'Choose or name what you noticed.'),
    severity: z.number().min(1, 'Choose how strong it was.'),
    startedAt: buildEntryTimeSchema(clock),
    durationMin: buildMinutesSchema(SYMPTOM_DURATION_MAX_MINUTES),
    note: buildTextSchema(NOTE_MAX_LENGTH),
    photoIds: z.array(z.string()),
  });
}

export function getSymptomFormValues(
  symptom: Symptom | undefined,
  babyId: string,
): SymptomFormValues {
  return {
    babyId: symptom?.babyId ?? babyId,
    type: symptom?.type ?? '',
    severity: symptom?.severity ?? 0,
    startedAt: symptom?.startedAt ?? null,
    durationMin: symptom?.durationMin?.toString() ?? '',
    note: symptom?.note ?? '',
    photoIds: symptom?.photoIds ?? [],
  };
}
