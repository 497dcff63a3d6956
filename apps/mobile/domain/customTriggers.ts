import type { Change } from './changes';
import type { Diary } from './diary';
import { getKeywordKey } from './keywords';
import { KEYWORD_MAX_LENGTH, KEYWORDS_MAX_COUNT } from './limits';
import type { Plan } from './plan';
import type { CustomTrigger } from './records';
import { normalizeText, removeInvalidCharacters } from './text';
import { BUILT_IN_TRIGGERS, type BuiltInTrigger } from './triggers';

export const FREE_CUSTOM_TRIGGERS_MAX_COUNT = 3;

/** The trigger, built-in or archived ones included, that already has `name`. */
export function findTriggerByName(
  name: string,
  customTriggers: readonly CustomTrigger[],
  editedTriggerId?: string,
): BuiltInTrigger | CustomTrigger | undefined {
  const normalizedName = normalizeText(name);
  return [...BUILT_IN_TRIGGERS, ...customTriggers].find(
    (trigger) => trigger.id !== editedTriggerId && normalizeText(trigger.name) === normalizedName,
  );
}

const KEYWORD_ERROR_MESSAGES = {
  no_word: 'A keyword needs at least one letter or number.',
  too_long: `A keyword can have up to ${KEYWORD_MAX_LENGTH} characters. Separate keywords with commas.`,
  too_many: `A trigger can have up to ${KEYWORDS_MAX_COUNT} keywords. Remove one to add more.`,
};

export type KeywordErrorCode = keyof typeof KEYWORD_ERROR_MESSAGES;

export interface KeywordAddition {
  /** The earlier keywords followed by the accepted ones. */
  keywords: string[];
  /** The items that were refused, to leave in the field. Empty when there is no error. */
  rejectedText: string;
  /** The cause for the first refused item. */
  error: { code: KeywordErrorCode; message: string } | null;
}

const KEYWORD_SEPARATOR_PATTERN = /[,;\n\r\t•·◦▪|、，；،]/;
const LIST_MARKER_PATTERN = /^(?:[-–—*]+|\d+[.)](?!\d))\s*/;
const OUTER_PUNCTUATION_PATTERN = /^["“”'‘’]|["“”'‘’]?\.?$/g;

function splitKeywordList(text: string): string[] {
  return removeInvalidCharacters(text)
    .split(KEYWORD_SEPARATOR_PATTERN)
    .map((item) => item.replace(/\s+/g, ' ').trim().replace(LIST_MARKER_PATTERN, ''))
    .map((item) => item.replace(OUTER_PUNCTUATION_PATTERN, '').trim())
    .filter((item) => item !== '');
}

function findKeywordError(item: string, keywordCount: number): KeywordErrorCode | null {
  if (item.length > KEYWORD_MAX_LENGTH) return 'too_long';
  if (getKeywordKey(item) === '') return 'no_word';
  return keywordCount >= KEYWORDS_MAX_COUNT ? 'too_many' : null;
}

/** Adds one typed keyword or a pasted list. An item that is already a keyword is skipped. */
export function addKeywords(currentKeywords: readonly string[], text: string): KeywordAddition {
  const keywords = [...currentKeywords];
  const keys = new Set(keywords.map(getKeywordKey));
  const rejectedItems: string[] = [];
  let error: KeywordAddition['error'] = null;
  for (const item of splitKeywordList(text)) {
    const key = getKeywordKey(item);
    if (keys.has(key)) continue;
    const code = findKeywordError(item, keywords.length);
    if (code === null) {
      keywords.push(item);
      keys.add(key);
    } else {
      rejectedItems.push(item);
      error ??= { code, message: KEYWORD_ERROR_MESSAGES[code] };
    }
  }
  return { keywords, rejectedText: rejectedItems.join(', '), error };
}

/**
 * The custom triggers that can tag new foods, in the order of `customTriggers`, which is oldest
 * first. The free plan keeps three: pinned ones, then the oldest. Archived ones take no slot.
 */
export function getUsableTriggers(
  customTriggers: readonly CustomTrigger[],
  plan: Plan,
): CustomTrigger[] {
  const activeTriggers = customTriggers.filter((trigger) => !trigger.isArchived);
  if (plan !== 'free') return activeTriggers;
  const usableTriggers = [
    ...activeTriggers.filter((trigger) => trigger.isPinned),
    ...activeTriggers.filter((trigger) => !trigger.isPinned),
  ].slice(0, FREE_CUSTOM_TRIGGERS_MAX_COUNT);
  return activeTriggers.filter((trigger) => usableTriggers.includes(trigger));
}

/** The custom triggers that `plan` makes read-only. */
export function getLockedTriggers(
  customTriggers: readonly CustomTrigger[],
  plan: Plan,
): CustomTrigger[] {
  const usableTriggers = new Set(getUsableTriggers(customTriggers, plan));
  return customTriggers.filter((trigger) => !trigger.isArchived && !usableTriggers.has(trigger));
}

/** Whether one more custom trigger, new or restored from the archive, would be usable. */
export function canAddTrigger(customTriggers: readonly CustomTrigger[], plan: Plan): boolean {
  return (
    plan !== 'free' ||
    getUsableTriggers(customTriggers, plan).length < FREE_CUSTOM_TRIGGERS_MAX_COUNT
  );
}

/** The changes after which exactly the triggers in `pinnedIds` are pinned. */
export function buildPinChanges(
  customTriggers: readonly CustomTrigger[],
  pinnedIds: readonly string[],
): Change[] {
  return customTriggers
    .filter((trigger) => trigger.isPinned !== pinnedIds.includes(trigger.id))
    .map((trigger) => ({
      type: 'save',
      collection: 'triggers',
      record: { ...trigger, isPinned: !trigger.isPinned },
    }));
}

/** The number of tagged foods in meals, solids and favorites, by trigger id. */
export function countTriggerUses(diary: Diary): Map<string, number> {
  const useCounts = new Map<string, number>();
  for (const records of [diary.meals, diary.solidFeeds, diary.favorites]) {
    for (const record of records) {
      for (const food of record.foods) {
        for (const id of food.triggerIds) useCounts.set(id, (useCounts.get(id) ?? 0) + 1);
      }
    }
  }
  return useCounts;
}
