import { useEffect, useRef, useState } from 'react';

import { useDiary } from '@/data';
import { findBackTagGroups, searchBackTagGroups, type BackTagGroup } from '@/domain/backTagging';
import { addKeywords } from '@/domain/customTriggers';
import type { KeywordSource } from '@/domain/keywords';

import type { TriggerForm } from '../triggerSchema';

const SEARCH_DEBOUNCE_MS = 200;
const SEARCH_SLICE_MS = 4;

interface BackTagSearch {
  groups: BackTagGroup[] | null;
  resolveGroups: () => BackTagGroup[];
}

function getDraftTrigger(form: TriggerForm, id: string): KeywordSource {
  const { name, keywords, keywordText } = form.getValues();
  return { id, name, keywords: addKeywords(keywords, keywordText).keywords };
}

/** Searches after a pause in typing, one slice per timer, so that no keystroke waits for it. */
export function useBackTagSearch(form: TriggerForm, triggerId: string): BackTagSearch {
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
