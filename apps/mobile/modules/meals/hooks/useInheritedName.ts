import { useWatch } from 'react-hook-form';

import type { FoodsFormValues } from '../foodsSchema';

/** The meal's name for the first food. The other foods do not re-render when it changes. */
export function useInheritedName(index: number): string {
  const mealName = useWatch<FoodsFormValues, 'name'>({ name: 'name', disabled: index > 0 });
  return index === 0 ? (mealName ?? '').trim() : '';
}
