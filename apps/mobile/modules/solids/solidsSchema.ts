import { z } from 'zod';

import {
  buildEmptyDraft,
  buildSavedDraft,
  resolveFoods,
  type FoodDraft,
} from '@/domain/foodDrafts';
import { SOLIDS_AMOUNT_MAX_LENGTH } from '@/domain/limits';
import type { CustomTrigger, SolidFeed, Timestamp } from '@/domain/records';
import { foodDraftsSchema, validateFoodNames } from '@/modules/meals';
import type { Clock } from '@/services/types';
import { buildEntryTimeSchema, buildTextSchema } from '@/shared/forms/schemas';

export interface SolidsFormValues {
  babyId: string;
  fedAt: Timestamp | null;
  amount: string;
  foods: FoodDraft[];
}

export type SolidsFields = Omit<SolidFeed, 'id'>;

export function buildSolidsSchema(
  clock: Clock,
  triggers: readonly CustomTrigger[],
): z.ZodType<SolidsFields, SolidsFormValues> {
  return z
    .object({
      babyId: z.string(),
      fedAt: buildEntryTimeSchema(clock),
      amount: buildTextSchema(SOLIDS_AMOUNT_MAX_LENGTH),
      foods: foodDraftsSchema,
    })
    .superRefine(validateFoodNames)
    .transform((values) => ({ ...values, foods: resolveFoods(values.foods, '', triggers) }));
}

export function getSolidsFormValues(
  feed: SolidFeed | undefined,
  babyId: string,
  triggers: readonly CustomTrigger[],
): SolidsFormValues {
  return {
    babyId: feed?.babyId ?? babyId,
    fedAt: feed?.fedAt ?? null,
    amount: feed?.amount ?? '',
    foods: feed?.foods.map((food) => buildSavedDraft(food, triggers)) ?? [buildEmptyDraft()],
  };
}
