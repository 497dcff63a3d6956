import {
  MILK_TRANSFER_END_HOURS,
  MILK_TRANSFER_START_HOURS,
  type BatchBalance,
} from '@/domain/milk';
import type { Timestamp } from '@/domain/records';
import { formatVolume, type VolumeUnit } from '@/domain/volume';
import { formatTimeAgo } from '@/shared/format/quantities';

export const TRANSFER_WINDOW_TEXT = `${MILK_TRANSFER_START_HOURS}–${MILK_TRANSFER_END_HOURS} hours before pumping`;

export function describeBalance(
  { batch, remainingMl, status }: BatchBalance,
  unit: VolumeUnit,
): string {
  switch (status) {
    case 'stored':
    case 'partly_used':
      return `${formatVolume(remainingMl, unit)} left`;
    case 'used':
      return `${formatVolume(batch.volumeMl, unit)} used`;
    case 'discarded':
      return `${formatVolume(remainingMl, unit)} discarded`;
  }
}

/** "Just now", "8 h old", "3 days old" */
export function formatBatchAge(expressedAt: Timestamp, now: Date): string {
  return formatTimeAgo(expressedAt, now).replace(/ago$/, 'old');
}
