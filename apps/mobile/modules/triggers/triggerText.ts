import { formatCount } from '@/shared/format/quantities';

export function formatUseCount(useCount: number): string {
  return useCount === 0 ? 'No foods yet' : `${formatCount(useCount, 'food')} tagged`;
}
