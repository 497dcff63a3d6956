import { useMemo } from 'react';

import { useDiary } from '@/data';
import { computeInsights } from '@/domain/signals';
import { useSelectedBaby } from '@/modules/babies';
import { useNow } from '@/shared/hooks/useNow';
import { useValueWhileFocused } from '@/shared/hooks/useValueWhileFocused';

import type { Analysis } from '../types';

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
