import { formatCount } from '@/shared/format/quantities';

export function formatUseCount(useCount: number): string {
  return useCount === 0 ? 'No foods yet' : `${formatCount(useCount, 'food')} tagged`;
}

export function formatSaveLabel(taggedFoodCount: number): string {
  if (taggedFoodCount === 0) return 'Save trigger';
  return `Save and tag ${formatCount(taggedFoodCount, 'food')}`;
}

export function formatSavedMessage(triggerName: string, taggedFoodCount: number): string {
  if (taggedFoodCount === 0) return `${triggerName} saved`;
  return `${triggerName} saved, ${formatUseCount(taggedFoodCount)}`;
}
