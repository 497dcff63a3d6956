import { useEffect, useMemo, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { useDiary } from '@/data';
import { searchBackTagGroups, type BackTagGroup } from '@/domain/backTagging';
import { addKeywords } from '@/domain/customTriggers';
import { findCustomTriggerMatches, type KeywordSource } from '@/domain/keywords';
import type { CustomTrigger } from '@/domain/records';

import type { TriggerFields, TriggerFormValues } from '../triggerSchema';

const SEARCH_DEBOUNCE_MS = 200;
const SEARCH_SLICE_MS = 4;
const UNSAVED_TRIGGER_ID = 'unsaved';

export type TriggerForm = UseFormReturn<TriggerFormValues, unknown, TriggerFields>;

export interface BackTagging {
  /** Null until a search for a name or keyword has ended. */
  groups: BackTagGroup[] | null;
  selectedGroups: BackTagGroup[];
  toggleGroups: (groups: BackTagGroup[]) => void;
}

/** Searches after a pause in typing, one slice per timer, so that no keystroke waits for it. */
function useBackTagGroups(form: TriggerForm, triggerId: string): BackTagGroup[] | null {
  const diary = useDiary();
  const [groups, setGroups] = useState<BackTagGroup[] | null>(null);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const runSlice = (search: Generator<void, BackTagGroup[]>): void => {
      const deadlineMs = performance.now() + SEARCH_SLICE_MS;
      let result = search.next();
      while (!result.done && performance.now() < deadlineMs) result = search.next();
      if (result.done) setGroups(result.value);
      else timer = setTimeout(() => runSlice(search));
    };
    const startSearch = (): void => {
      const { name, keywords, keywordText } = form.getValues();
      const draft = { id: triggerId, name, keywords: addKeywords(keywords, keywordText).keywords };
      if (name.trim() === '' && draft.keywords.length === 0) setGroups(null);
      else runSlice(searchBackTagGroups(diary, draft));
    };

    timer = setTimeout(startSearch);
    const unsubscribe = form.subscribe({
      name: ['name', 'keywords', 'keywordText'],
      exact: true,
      formState: { values: true },
      callback: () => {
        clearTimeout(timer);
        timer = setTimeout(startSearch, SEARCH_DEBOUNCE_MS);
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [form, diary, triggerId]);

  return groups;
}

function matchesTrigger({ name }: BackTagGroup, trigger: KeywordSource): boolean {
  return findCustomTriggerMatches(name, trigger).some(({ presence }) => presence === 'contains');
}

/** The untagged past foods that match the form's name and keywords, and the selection of them. */
export function useBackTagging(
  form: TriggerForm,
  savedTrigger: CustomTrigger | undefined,
): BackTagging {
  const groups = useBackTagGroups(form, savedTrigger?.id ?? UNSAVED_TRIGGER_ID);
  const toggledKeys = useWatch({ control: form.control, name: 'toggledGroupKeys' });

  // A food that the saved keywords already match was left untagged by choice, so it starts cleared.
  const selectedGroups = useMemo(
    () =>
      (groups ?? []).filter((group) => {
        const isSelectedByDefault = !savedTrigger || !matchesTrigger(group, savedTrigger);
        return isSelectedByDefault !== toggledKeys.includes(group.key);
      }),
    [groups, savedTrigger, toggledKeys],
  );

  const toggleGroups = (toggledGroups: BackTagGroup[]): void => {
    const keys = new Set(toggledKeys);
    for (const { key } of toggledGroups) {
      if (!keys.delete(key)) keys.add(key);
    }
    form.setValue('toggledGroupKeys', [...keys], { shouldDirty: true });
  };

  return { groups, selectedGroups, toggleGroups };
}

export function countGroupFoods(groups: readonly BackTagGroup[]): number {
  return groups.reduce((foodCount, { count }) => foodCount + count, 0);
}
