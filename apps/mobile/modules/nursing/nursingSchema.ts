import { z } from 'zod';

import { NURSING_MAX_MINUTES } from '@/domain/limits';
import { suggestNursingFeed } from '@/domain/nursing';
import {
  NURSING_SIDES,
  type NursingFeed,
  type NursingSide,
  type Timestamp,
} from '@/domain/records';
import type { Clock } from '@/services/types';
import { buildEntryTimeSchema, buildMinutesSchema } from '@/shared/forms/schemas';

export interface NursingFormValues {
  babyId: string;
  side: NursingSide;
  minutes: string;
  startedAt: Timestamp | null;
}

export type NursingFields = Omit<NursingFeed, 'id'>;

export function buildNursingSchema(clock: Clock): z.ZodType<NursingFields, NursingFormValues> {
  return z.object({
    babyId: z.string(),
    side: z.enum(NURSING_SIDES),
    minutes: buildMinutesSchema(NURSING_MAX_MINUTES).pipe(z.number('Enter how many minutes.')),
    startedAt: buildEntryTimeSchema(clock),
  });
}

export function getNursingFormValues(feed: NursingFeed): NursingFormValues {
  const { babyId, side, minutes, startedAt } = feed;
  return { babyId, side, minutes: String(minutes), startedAt };
}

export function getSuggestedFormValues(
  babyId: string,
  lastFeed: NursingFeed | undefined,
): NursingFormValues {
  const { side, minutes } = suggestNursingFeed(lastFeed);
  return { babyId, side, minutes: String(minutes), startedAt: null };
}
