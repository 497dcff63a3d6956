import { useRecord } from '@/data';

/** The save button's label in an editor whose entry belongs to a baby. */
export function useBabySaveLabel(babyId: string): string {
  const baby = useRecord('babies', babyId);
  return baby ? `Save for ${baby.name}` : 'Save';
}
