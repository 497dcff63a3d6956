import { useEffect } from 'react';

import { useAppData } from '@/data';
import { prepareFoodSuggestions, type SuggestionSource } from '@/domain/foodSuggestions';

/** Indexes past foods after the first paint, so that the first keystroke does not wait for it. */
export function useSuggestionIndex(source: SuggestionSource): void {
  const { getDiary } = useAppData();
  useEffect(() => {
    const timer = setTimeout(() => prepareFoodSuggestions(getDiary(), source));
    return () => clearTimeout(timer);
  }, [getDiary, source]);
}
