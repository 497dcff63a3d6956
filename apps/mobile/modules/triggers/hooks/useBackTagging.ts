import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import type { BackTagGroup } from '@/domain/backTagging';
import { containsTrigger } from '@/domain/keywords';
import type { CustomTrigger } from '@/domain/records';

import type { TriggerForm } from '../triggerSchema';
import { useBackTagSearch } from './useBackTagSearch';

const UNSAVED_TRIGGER_ID = 'unsaved';

export interface BackTagSelection {
  /** Null until a search for a name or keyword has ended. */
  groups: BackTagGroup[] | null;
  selectedGroups: BackTagGroup[];
  toggleGroups: (groups: BackTagGroup[]) => void;
}

interface BackTagging extends BackTagSelection {
  /** `selectedGroups` for the form's current values. Blocks to finish a pending search. */
  resolveSelectedGroups: () => BackTagGroup[];
}

/** A food that the saved keywords already match was left untagged by choice, so it starts cleared. */
function filterSelectedGroups(
  groups: readonly BackTagGroup[],
  savedTrigger: CustomTrigger | undefined,
  toggledKeys: readonly string[],
): BackTagGroup[] {
  return groups.filter(({ key, name }) => {
    const isSelectedByDefault = !savedTrigger || !containsTrigger(name, savedTrigger);
    return isSelectedByDefault !== toggledKeys.includes(key);
  });
}

/** The untagged past foods that match the form's name and keywords, and the selection of them. */
export function useBackTagging(
  form: TriggerForm,
  savedTrigger: CustomTrigger | undefined,
): BackTagging {
  const { groups, resolveGroups } = useBackTagSearch(form, savedTrigger?.id ?? UNSAVED_TRIGGER_ID);
  const toggledKeys = useWatch({ control: form.control, name: 'toggledGroupKeys' });
  const selectedGroups = useMemo(
    () => filterSelectedGroups(groups ?? [], savedTrigger, toggledKeys),
    [groups, savedTrigger, toggledKeys],
  );

  const toggleGroups = (toggledGroups: BackTagGroup[]): void => {
    const keys = new Set(toggledKeys);
    for (const { key } of toggledGroups) {
      if (!keys.delete(key)) keys.add(key);
    }
    form.setValue('toggledGroupKeys', [...keys], { shouldDirty: true });
  };

  const resolveSelectedGroups = (): BackTagGroup[] =>
    filterSelectedGroups(resolveGroups(), savedTrigger, toggledKeys);

  return { groups, selectedGroups, toggleGroups, resolveSelectedGroups };
}

export function countGroupFoods(groups: readonly BackTagGroup[]): number {
  return groups.reduce((foodCount, { count }) => foodCount + count, 0);
}
