import { useEffect, useRef } from 'react';
import { useFieldArray, useFormContext, type UseFieldArrayReturn } from 'react-hook-form';

import { useCollection, useRecord } from '@/data';
import { buildSavedDraft, setChoices } from '@/domain/foodDrafts';

import type { FoodsFormValues } from '../foodsSchema';

export type FoodCollection = 'meals' | 'solidFeeds' | 'favorites';

/**
 * The form's list of foods. A trigger created while the editor is open can back-tag the stored
 * record; those tags are copied into the form, because saving would otherwise overwrite them.
 */
export function useFoodList(
  collection: FoodCollection,
  recordId: string,
): UseFieldArrayReturn<FoodsFormValues, 'foods'> {
  const { control, getValues, setValue } = useFormContext<FoodsFormValues>();
  const foodList = useFieldArray({ control, name: 'foods' });
  const { append } = foodList;
  const triggers = useCollection('triggers');
  const storedFoods = useRecord(collection, recordId)?.foods;
  const previousRef = useRef({ triggers, storedFoods });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { triggers, storedFoods };
    const knownIds = new Set(previous.triggers.map(({ id }) => id));
    const createdIds = triggers.map(({ id }) => id).filter((id) => !knownIds.has(id));

    for (const food of storedFoods ?? []) {
      const backTagIds = food.triggerIds.filter((id) => createdIds.includes(id));
      if (backTagIds.length === 0) continue;
      getValues('foods').forEach(({ savedName, choices }, index) => {
        if (savedName !== food.name) return;
        setValue(`foods.${index}.choices`, setChoices(choices, backTagIds, true));
      });
      // Back-tagging adds a food when only the record's own name matches.
      const isAddedFood = !previous.storedFoods?.some(({ name }) => name === food.name);
      if (isAddedFood) append(buildSavedDraft(food, triggers), { shouldFocus: false });
    }
  }, [triggers, storedFoods, append, getValues, setValue]);

  return foodList;
}
