import type { EntryCollection } from '@/domain/entries';
import type { CustomTrigger, FoodItem, RecordByCollection } from '@/domain/records';
import { normalizeText } from '@/domain/text';
import { buildTriggerIndex } from '@/domain/triggers';
import { getSymptomLabel, OTHER_FACTOR_LABELS } from '@/shared/diary/labels';

/** Normalized texts by the text as typed. Normalizing is most of the cost of a first search. */
export type TextCache = Map<string, string>;

/** Whether a record contains one word of the query. A boolean answers for the whole collection. */
export type WordMatcher<C extends EntryCollection> =
  boolean | ((record: RecordByCollection[C]) => boolean);

export type WordMatchers = { [C in EntryCollection]: WordMatcher<C> };

// Keyboards differ in which apostrophe and quotation mark they type, and people leave them out.
const IGNORED_PUNCTUATION_PATTERN = /['‘’"“”,]/g;

export function normalizeSearchText(text: string): string {
  return normalizeText(text.replace(IGNORED_PUNCTUATION_PATTERN, ''));
}

/** `word` comes from `normalizeSearchText` and has no space. */
export function createWordMatchers(
  word: string,
  customTriggers: readonly CustomTrigger[],
  textCache: TextCache,
): WordMatchers {
  function hasWord(text: string): boolean {
    let normalizedText = textCache.get(text);
    if (normalizedText === undefined) {
      normalizedText = normalizeSearchText(text);
      textCache.set(text, normalizedText);
    }
    return normalizedText.includes(word);
  }

  const matchingTriggerIds = [...buildTriggerIndex(customTriggers).values()]
    .filter(({ name }) => hasWord(name))
    .map(({ id }) => id);
  const isMatchingTrigger = (id: string): boolean => matchingTriggerIds.includes(id);
  const isMatchingFood = ({ name, brand, triggerIds }: FoodItem): boolean =>
    hasWord(name) ||
    (brand !== '' && hasWord(brand)) ||
    (matchingTriggerIds.length > 0 && triggerIds.some(isMatchingTrigger));

  return {
    meals: ({ name, foods }) => hasWord(name) || foods.some(isMatchingFood),
    solidFeeds: hasWord('solids') || (({ foods }) => foods.some(isMatchingFood)),
    symptoms: ({ type, note }) => hasWord(getSymptomLabel(type)) || hasWord(note),
    otherFactors: ({ type, note }) => hasWord(OTHER_FACTOR_LABELS[type]) || hasWord(note),
    nursingFeeds: hasWord('nursed nursing'),
    milkBatches: hasWord('pumped pumping'),
    bottleFeeds: hasWord('bottle'),
  };
}
