import { useAccount } from '@/data';
import { getPlan, type Plan } from '@/domain/plan';
import { useNow } from '@/shared/hooks/useNow';

/** Derived from the stored account and the clock, so it works offline and updates on foreground. */
export function usePlan(): Plan {
  return getPlan(useAccount(), useNow());
}
