import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { buildCopiedDraft, matchMealName, type FoodDraft } from '@/domain/foodDrafts';
import { useUsableTriggers } from '@/modules/triggers';

import type { FoodsFormValues } from '../foodsSchema';
import { TagOffer } from './TagOffer';

interface MealNameOfferProps {
  onAdd: (draft: FoodDraft) => void;
}

/**
 * Naming the first food "Toast" takes the tags of the meal name "Cheese omelet" off it. This offers
 * them again, on a food of their own.
 */
export function MealNameOffer({ onAdd }: MealNameOfferProps): ReactNode {
  const { control } = useFormContext<FoodsFormValues>();
  const [name = '', foods] = useWatch({ control, name: ['name', 'foods'] });
  const triggers = useUsableTriggers();
  const matches = matchMealName({ name, foods }, triggers);
  if (matches.triggerIds.length === 0) return null;

  const food = { name: name.trim(), brand: '', triggerIds: matches.triggerIds };
  return <TagOffer matches={matches} onAccept={() => onAdd(buildCopiedDraft(food, triggers))} />;
}
