import { useMemo } from 'react';

import { useDiary } from '@/data';
import { countTriggerUses } from '@/domain/customTriggers';
import { computeInsights, type TriggerStat } from '@/domain/signals';
import { useSelectedBaby } from '@/modules/babies';
import { useNow } from '@/shared/hooks/useNow';

export interface TriggerUsage {
  /** Tagged foods in the whole diary, by trigger id. */
  useCounts: Map<string, number>;
  /** The selected baby's, for the triggers with an exposure in the analysis period. */
  stats: TriggerStat[];
  /** Set when the account has several babies, to say whose signals `stats` holds. */
  babyName: string | undefined;
}

export function useTriggerUsage(): TriggerUsage {
  const diary = useDiary();
  const baby = useSelectedBaby();
  const now = useNow();
  const useCounts = useMemo(() => countTriggerUses(diary), [diary]);
  const stats = useMemo(
    () => (baby ? computeInsights(diary, baby, now).stats : []),
    [diary, baby, now],
  );
  return { useCounts, stats, babyName: diary.babies.length > 1 ? baby?.name : undefined };
}
