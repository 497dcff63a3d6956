import { useEffect, useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useDiary } from '@/data';
import { findBackTagGroups, searchBackTagGroups, type BackTagGroup } from '@/domain/backTagging';
import { addKeywords } from '@/domain/customTriggers';
import { containsTrigger, type KeywordSource } from '@/domain/keywords';
import type { CustomTrigger } from '@/domain/records';

import type { TriggerForm } from '../triggerSchema';

const SEARCH_DEBOUNCE_MS = 200;
const SEARCH_SLICE_MS = 4;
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

interface BackTagSearch {
  groups: BackTagGroup[] | null;
  resolveGroups: () => BackTagGroup[];
}

function getDraftTrigger(form: TriggerForm, id: string): KeywordSource {
  const { name, keywords, keywordText } = form.getValues();
  return { id, name, keywords: addKeywords(keywords, keywordText).keywords };
}

/** Searches after a pause in typing, one slice per timer, so that no keystroke waits for it. */
function useBackTagSearch(form: TriggerForm, triggerId: string): BackTagSearch {
  const diary = useDiary();
  const [groups, setGroups] = useState<BackTagGroup[] | null>(null);
  // Null while `groups` describes earlier form values or an earlier diary.
  const currentGroupsRef = useRef<BackTagGroup[] | null>(null);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const runSlice = (search: Generator<void, BackTagGroup[]>): void => {
      const deadlineMs = performance.now() + SEARCH_SLICE_MS;
      let result = search.next();
      while (!result.done && performance.now() < deadlineMs) result = search.next();
      if (result.done) {
        currentGroupsRef.current = result.value;
        setGroups(result.value);
      } else {
        timer = setTimeout(() => runSlice(search));
      }
    };
    const startSearch = (): void => {
      const draft = getDraftTrigger(form, triggerId);
      if (draft.name.trim() === '' && draft.keywords.length === 0) setGroups(null);
      else runSlice(searchBackTagGroups(diary, draft));
    };
    const scheduleSearch = (delayMs: number): void => {
      currentGroupsRef.current = null;
      clearTimeout(timer);
      timer = setTimeout(startSearch, delayMs);
    };

    scheduleSearch(0);
    const unsubscribe = form.subscribe({
      name: ['name', 'keywords', 'keywordText'],
      exact: true,
      formState: { values: true },
      callback: () => scheduleSearch(SEARCH_DEBOUNCE_MS),
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [form, diary, triggerId]);

  const resolveGroups = (): BackTagGroup[] => {
    const draft = getDraftTrigger(form, triggerId);
    currentGroupsRef.current = currentGroupsRef.current ?? findBackTagGroups(diary, draft);
    return currentGroupsRef.current;
  };

  return { groups, resolveGroups };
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
