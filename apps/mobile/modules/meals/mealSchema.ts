import { z } from 'zod';

import {
  buildMealDraft,
  buildSavedDraft,
  joinFoodNames,
  resolveFoods,
  type MealDraft,
} from '@/domain/foodDrafts';
import { MEAL_NAME_MAX_LENGTH } from '@/domain/limits';
import type { CustomTrigger, Meal, Timestamp } from '@/domain/records';
import type { Clock } from '@/services/types';
import { buildEntryTimeSchema, buildTextSchema } from '@/shared/forms/schemas';

import { foodDraftsSchema, validateFoodNames } from './foodsSchema';

export interface MealFormValues extends MealDraft {
  eatenAt: Timestamp | null;
}

/** What a meal and a favorite have in common. */
export type MealContent = Pick<Meal, 'name' | 'foods'>;

export type MealFields = Pick<Meal, 'name' | 'foods' | 'eatenAt'>;

export const mealDraftSchema = z.object({
  name: buildTextSchema(MEAL_NAME_MAX_LENGTH),
  foods: foodDraftsSchema,
});

export function resolveMealContent(
  { name, foods }: MealDraft,
  triggers: readonly CustomTrigger[],
): MealContent {
  return { name: name.trim() || joinFoodNames(foods), foods: resolveFoods(foods, name, triggers) };
}

export function buildMealSchema(
  clock: Clock,
  triggers: readonly CustomTrigger[],
): z.ZodType<MealFields, MealFormValues> {
  return mealDraftSchema
    .extend({ eatenAt: buildEntryTimeSchema(clock) })
    .superRefine(validateFoodNames)
    .transform((values) => ({ ...resolveMealContent(values, triggers), eatenAt: values.eatenAt }));
}

export function getMealDraft(
  content: MealContent | undefined,
  triggers: readonly CustomTrigger[],
): MealDraft {
  return buildMealDraft(content ?? { name: '', foods: [] }, (food) =>
    buildSavedDraft(food, triggers),
  );
}
