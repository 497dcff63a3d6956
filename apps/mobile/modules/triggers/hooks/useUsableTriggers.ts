import { useMemo } from 'react';

import { useCollection } from '@/data';
import { getUsableTriggers } from '@/domain/customTriggers';
import type { CustomTrigger } from '@/domain/records';
import { usePlan } from '@/modules/subscription';

/** The custom triggers that can tag new foods: neither archived nor locked by the plan. */
export function useUsableTriggers(): CustomTrigger[] {
  const customTriggers = useCollection('triggers');
  const plan = usePlan();
  return useMemo(() => getUsableTriggers(customTriggers, plan), [customTriggers, plan]);
}
