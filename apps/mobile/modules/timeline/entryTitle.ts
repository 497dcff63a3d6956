import type { Entry } from '@/domain/entries';
import { formatVolume, type VolumeUnit } from '@/domain/volume';
import { formatFoodNames } from '@/shared/diary/entryText';
import { getSymptomLabel, OTHER_FACTOR_LABELS } from '@/shared/diary/labels';

export function getEntryTitle({ collection, record }: Entry, volumeUnit: VolumeUnit): string {
  switch (collection) {
    case 'meals':
      return record.name;
    case 'symptoms':
      return getSymptomLabel(record.type);
    case 'nursingFeeds':
      return 'Nursed';
    case 'milkBatches':
      return `Pumped · ${formatVolume(record.volumeMl, volumeUnit)}`;
    case 'bottleFeeds':
      return `Bottle · ${formatVolume(record.volumeMl, volumeUnit)}`;
    case 'solidFeeds':
      return formatFoodNames(record.foods);
    case 'otherFactors':
      return OTHER_FACTOR_LABELS[record.type];
  }
}
