import type { FoodItem, NursingFeed } from '@/domain/records';

import { formatCount, formatDuration } from '../format/quantities';
import { NURSING_SIDE_LABELS } from './labels';

/** "1 entry", "3 entries" */
export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}

/** "Tofu, Edamame" */
export function formatFoodNames(foods: readonly FoodItem[]): string {
  return foods.map((food) => food.name).join(', ');
}

/** "Tofu (Nasoya)", or the name alone when there is no brand. */
export function formatFoodWithBrand({ name, brand }: FoodItem): string {
  return brand ? `${name} (${brand})` : name;
}

/** "Left · 15 min" */
export function formatNursingSummary({ side, minutes }: NursingFeed): string {
  return `${NURSING_SIDE_LABELS[side]} · ${formatDuration(minutes)}`;
}
