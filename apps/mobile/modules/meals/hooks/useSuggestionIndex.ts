import { useEffect } from 'react';

import { useDiary } from '@/data';
import { prepareFoodSuggestions } from '@/domain/foodSuggestions';

import type { SuggestionSource } from '../components/FoodSuggestions';

/** Indexes past foods after the first paint, so that the first keystroke does not wait for it. */
export function useSuggestionIndex(source: SuggestionSource): void {
  const diary = useDiary();
  useEffect(() => {
    const timer = setTimeout(() => prepareFoodSuggestions(diary, source));
    return () => clearTimeout(timer);
  }, [diary, source]);
}
