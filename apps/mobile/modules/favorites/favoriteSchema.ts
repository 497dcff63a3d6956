import type { z } from 'zod';

import { findFavoriteByName } from '@/domain/favorites';
import type { MealDraft } from '@/domain/foodDrafts';
import type { CustomTrigger, Favorite } from '@/domain/records';
import {
  mealDraftSchema,
  resolveMealContent,
  validateFoodNames,
  type MealContent,
} from '@/modules/meals';

export function buildFavoriteSchema(
  otherFavorites: readonly Favorite[],
  triggers: readonly CustomTrigger[],
): z.ZodType<MealContent, MealDraft> {
  return mealDraftSchema
    .superRefine(validateFoodNames)
    .transform((draft) => resolveMealContent(draft, triggers))
    .refine(({ name }) => !findFavoriteByName(otherFavorites, name), {
      path: ['name'],
      message: 'You already have a favorite with this name.',
    });
}
