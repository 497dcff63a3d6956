import type { EntryCollection } from '@/domain/entries';
import type { CustomTrigger, FoodItem, RecordByCollection } from '@/domain/records';
import { normalizeText } from '@/domain/text';
import { buildTriggerIndex } from '@/domain/triggers';
import { getSymptomLabel, OTHER_FACTOR_LABELS } from '@/shared/diary/labels';

/** The normalized text in which a query's words are looked for, by collection. */
export type SearchTextGetters = {
  [C in EntryCollection]: (record: RecordByCollection[C]) => string;
};

function memoize<Key>(compute: (key: Key) => string): (key: Key) => string {
  const results = new Map<Key, string>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}

/** The getters cache their results, so create them again only when `customTriggers` changes. */
export function createSearchTextGetters(
  customTriggers: readonly CustomTrigger[],
): SearchTextGetters {
  const triggerIndex = buildTriggerIndex(customTriggers);
  const normalize = memoize(normalizeText);
  const getTriggerText = memoize((id: string) => normalizeText(triggerIndex.get(id)?.name ?? ''));
  const getFoodText = ({ name, brand, triggerIds }: FoodItem): string =>
    `${normalize(name)} ${normalize(brand)} ${triggerIds.map(getTriggerText).join(' ')}`;
  const getFoodsText = (foods: FoodItem[]): string => foods.map(getFoodText).join(' ');

  return {
    meals: memoize((meal) => `${normalize(meal.name)} ${getFoodsText(meal.foods)}`),
    solidFeeds: memoize((feed) => `solids ${getFoodsText(feed.foods)}`),
    symptoms: memoize(({ type, note }) => `${normalize(getSymptomLabel(type))} ${normalize(note)}`),
    otherFactors: memoize(({ type, note }) => normalize(`${OTHER_FACTOR_LABELS[type]} ${note}`)),
    nursingFeeds: () => 'nursed nursing',
    milkBatches: () => 'pumped pumping',
    bottleFeeds: () => 'bottle',
  };
}
