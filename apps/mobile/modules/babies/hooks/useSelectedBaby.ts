import { useCollection, usePreferences } from '@/data';
import type { Baby } from '@/domain/records';

/** The baby that Today and Insights show. Undefined only between the last deletion and onboarding. */
export function useSelectedBaby(): Baby | undefined {
  const babies = useCollection('babies');
  const { selectedBabyId } = usePreferences();
  return babies.find((baby) => baby.id === selectedBabyId) ?? babies[0];
}
