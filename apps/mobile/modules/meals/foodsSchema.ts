import { z } from 'zod';

import { isDraftEmpty, resolveFoodName, type FoodDraft } from '@/domain/foodDrafts';
import { BRAND_MAX_LENGTH, FOOD_NAME_MAX_LENGTH } from '@/domain/limits';
import { buildTextSchema } from '@/shared/forms/schemas';

/** The part of a form that `FoodsField` reads from its `FormProvider`. */
export interface FoodsFormValues {
  /** The meal's name. A solids entry has none. */
  name?: string;
  foods: FoodDraft[];
}

export const foodDraftsSchema = z.array(
  z.object({
    name: buildTextSchema(FOOD_NAME_MAX_LENGTH),
    brand: buildTextSchema(BRAND_MAX_LENGTH),
    choices: z.record(z.string(), z.boolean()),
    savedName: z.string().nullable(),
  }),
);

/** Requires one food, and a name for each food that has a brand or a tag. */
export function validateFoodNames(
  { name: mealName, foods }: FoodsFormValues,
  context: z.RefinementCtx,
): void {
  const isFormEmpty = !mealName && foods.every(isDraftEmpty);
  foods.forEach((food, index) => {
    const needsName = !isDraftEmpty(food) || (isFormEmpty && index === 0);
    if (!needsName || resolveFoodName(food.name, index, mealName ?? '') !== '') return;
    context.addIssue(
      index === 0 && mealName !== undefined
        ? { code: 'custom', path: ['name'], message: 'Name the meal or its first food.' }
        : { code: 'custom', path: ['foods', index, 'name'], message: 'Name this food.' },
    );
  });
}
