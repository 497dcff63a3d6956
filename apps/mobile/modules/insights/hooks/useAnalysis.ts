import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import { useDiary } from '@/data';
import { computeInsights } from '@/domain/signals';
import { useSelectedBaby } from '@/modules/babies';
import { useNow } from '@/shared/hooks/useNow';

import type { Analysis } from '../types';

/** Follows `value` while the screen is focused, and keeps the last one while it is hidden. */
function useValueWhileFocused<T>(value: T): T {
  const isFocused = useIsFocused();
  const [lastValue, setLastValue] = useState(value);
  if (isFocused && value !== lastValue) setLastValue(value);
  return isFocused ? value : lastValue;
}

/**
 * The selected baby's insights. A hidden screen does not recompute them, so it adds nothing to a
 * save elsewhere; it catches up in the render that focuses it.
 */
export function useAnalysis(symptomType: string | null): Analysis | undefined {
  const diary = useValueWhileFocused(useDiary());
  const baby = useValueWhileFocused(useSelectedBaby());
  const now = useValueWhileFocused(useNow());
  return useMemo(
    () =>
      baby && {
        diary,
        baby,
        symptomType,
        insights: computeInsights(diary, baby, now, symptomType),
      },
    [diary, baby, now, symptomType],
  );
}
