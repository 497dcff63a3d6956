import { useEffect } from 'react';

import { useDiary } from '@/data';
import { prepareFoodSuggestions, type SuggestionSource } from '@/domain/foodSuggestions';

/** Indexes past foods after the first paint, so that the first keystroke does not wait for it. */
export function useSuggestionIndex(source: SuggestionSource): void {
  const diary = useDiary();
  useEffect(() => {
    const timer = setTimeout(() => prepareFoodSuggestions(diary, source));
    return () => clearTimeout(timer);
  }, [diary, source]);
}
