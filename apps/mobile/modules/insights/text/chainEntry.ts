import type { FoodItem, Symptom } from '@/domain/records';
import type { ChainEntry } from '@/domain/signals';
import type { Trigger } from '@/domain/triggers';
import { formatVolume, type VolumeUnit } from '@/domain/volume';
import {
  formatFoodNames,
  formatFoodWithBrand,
  formatNursingSummary,
} from '@/shared/diary/entryText';
import { getSeverityLabel, getSymptomLabel } from '@/shared/diary/labels';
import { formatDuration, formatList } from '@/shared/format/quantities';

import { formatInlineName } from './phrases';

interface ChainEntryText {
  action: string;
  title: string;
  detail?: string;
}

interface ChainContext {
  trigger: Trigger;
  babyName: string;
  volumeUnit: VolumeUnit;
}

/** "Soy in Tofu (Nasoya) and Edamame", unless that would only repeat the entry's `title`. */
function describeTaggedFoods(foods: readonly FoodItem[], trigger: Trigger, title: string): string {
  const names = foods
    .filter((food) => food.triggerIds.includes(trigger.id))
    .map(formatFoodWithBrand);
  const nameList = formatList(names);
  return nameList === title
    ? `Tagged ${formatInlineName(trigger.name)}`
    : `${trigger.name} in ${nameList}`;
}

function describeSymptom({ severity, durationMin, note }: Symptom): string {
  const duration = durationMin === null ? '' : ` · ${formatDuration(durationMin)}`;
  const summary = `${getSeverityLabel(severity)}, ${severity} of 5${duration}`;
  return note ? `${summary}\n“${note}”` : summary;
}

export function describeChainEntry(
  { collection, record }: ChainEntry,
  { trigger, babyName, volumeUnit }: ChainContext,
): ChainEntryText {
  switch (collection) {
    case 'meals':
      return {
        action: 'You ate',
        title: record.name,
        detail: describeTaggedFoods(record.foods, trigger, record.name),
      };
    case 'milkBatches':
      return { action: 'You pumped', title: formatVolume(record.volumeMl, volumeUnit) };
    case 'bottleFeeds':
      return {
        action: `${babyName} drank`,
        title: `${formatVolume(record.volumeMl, volumeUnit)} of that milk`,
      };
    case 'nursingFeeds':
      return {
        action: `${babyName} nursed`,
        title: formatNursingSummary(record),
      };
    case 'solidFeeds': {
      const title = formatFoodNames(record.foods);
      const taggedFoods = describeTaggedFoods(record.foods, trigger, title);
      return {
        action: `${babyName} ate`,
        title,
        detail: record.amount ? `${taggedFoods} · ${record.amount}` : taggedFoods,
      };
    }
    case 'symptoms':
      return {
        action: 'You noticed',
        title: getSymptomLabel(record.type),
        detail: describeSymptom(record),
      };
  }
}
