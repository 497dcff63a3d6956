import History from 'lucide-react-native/icons/history';
import { useMemo, useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useDiary } from '@/data';
import {
  buildCopiedDraft,
  buildMealDraft,
  joinFoodNames,
  type MealDraft,
} from '@/domain/foodDrafts';
import { getRecentMeals, suggestMeals } from '@/domain/foodSuggestions';
import { useUsableTriggers } from '@/modules/triggers';
import { Chip } from '@/shared/components/Chip';
import { ChipScroller } from '@/shared/components/ChipScroller';

import type { MealContent } from '../mealSchema';

const SEARCHED_MEALS_MAX_COUNT = 50;

interface Selection {
  mealName: string;
  /** The query that offered the meal, and the names that selecting it put in the form. */
  query: string;
  name: string;
  foodNames: string;
}

interface MealSuggestionsProps {
  /** `joinFoodNames` of the form's foods. */
  foodNames: string;
}

/** Recent meals to copy whole. Hidden once a food is typed, since copying would replace it. */
export function MealSuggestions({ foodNames }: MealSuggestionsProps): ReactNode {
  const { control, setValue, clearErrors } = useFormContext<MealDraft>();
  const name = useWatch({ control, name: 'name' });
  const triggers = useUsableTriggers();
  const diary = useDiary();
  const recentMeals = useMemo(() => getRecentMeals(diary, SEARCHED_MEALS_MAX_COUNT), [diary]);
  const [lastSelection, setLastSelection] = useState<Selection | null>(null);

  // The row stays as it was after a selection, so that a wrong tap takes one more tap to correct.
  const isUnedited = lastSelection?.name === name && lastSelection.foodNames === foodNames;
  const selection = isUnedited ? lastSelection : null;
  if (!selection && foodNames !== '') return null;
  const query = selection?.query ?? name;
  const meals = suggestMeals(diary, recentMeals, query);
  if (meals.length === 0) return null;

  const selectMeal = (meal: MealContent): void => {
    const draft = buildMealDraft(meal, (food) => buildCopiedDraft(food, triggers));
    setValue('name', draft.name, { shouldDirty: true });
    setValue('foods', draft.foods, { shouldDirty: true });
    clearErrors(['name', 'foods']);
    setLastSelection({
      mealName: meal.name,
      query,
      name: draft.name,
      foodNames: joinFoodNames(draft.foods),
    });
    Keyboard.dismiss();
  };

  return (
    <ChipScroller>
      {meals.map((meal) => (
        <Chip
          key={meal.name}
          role="radio"
          label={meal.name}
          accessibilityLabel={`Recent meal: ${meal.name}`}
          glyph={History}
          isSelected={meal.name === selection?.mealName}
          onPress={() => selectMeal(meal)}
        />
      ))}
    </ChipScroller>
  );
}
