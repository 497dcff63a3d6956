import { useCallback } from 'react';
import { useFormContext } from 'react-hook-form';

import { setChoices } from '@/domain/foodDrafts';

import type { FoodsFormValues } from '../foodsSchema';

export type ChooseTags = (triggerIds: readonly string[], isTagged: boolean) => void;

/** Records the user's choice for the food at `index`. */
export function useChooseTags(index: number): ChooseTags {
  const { getValues, setValue } = useFormContext<FoodsFormValues>();
  return useCallback(
    (triggerIds, isTagged) => {
      const path = `foods.${index}.choices` as const;
      setValue(path, setChoices(getValues(path), triggerIds, isTagged), { shouldDirty: true });
    },
    [index, getValues, setValue],
  );
}
