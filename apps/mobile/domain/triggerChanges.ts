import { buildSaveChange, type Change, type SaveChange } from './changes';
import type { Diary } from './diary';
import { KEYWORDS_MAX_COUNT } from './limits';
import type { CustomTrigger, FoodItem } from './records';
import { normalizeText } from './text';

/** Maps a trigger id to the id that replaces it, or to null when the tag is removed. */
export type TagReplacements = ReadonlyMap<string, string | null>;

function retagFood(food: FoodItem, replacements: TagReplacements): FoodItem {
  const triggerIds = food.triggerIds.flatMap((id) =>
    replacements.has(id) ? (replacements.get(id) ?? []) : id,
  );
  return { ...food, triggerIds: [...new Set(triggerIds)] };
}

function retagRecords<T extends { foods: FoodItem[] }>(
  records: readonly T[],
  replacements: TagReplacements,
): T[] {
  return records
    .filter(({ foods }) => foods.some((food) => food.triggerIds.some((id) => replacements.has(id))))
    .map((record) => ({
      ...record,
      foods: record.foods.map((food) => retagFood(food, replacements)),
    }));
}

/** A save for each meal, favorite and solids entry that has a tag in `replacements`. */
export function buildRetagChanges(diary: Diary, replacements: TagReplacements): SaveChange[] {
  return [
    ...retagRecords(diary.meals, replacements).map((record) => buildSaveChange('meals', record)),
    ...retagRecords(diary.favorites, replacements).map((record) =>
      buildSaveChange('favorites', record),
    ),
    ...retagRecords(diary.solidFeeds, replacements).map((record) =>
      buildSaveChange('solidFeeds', record),
    ),
  ];
}

function buildKeywordChanges(source: CustomTrigger, target: CustomTrigger): SaveChange[] {
  const knownKeywords = new Set([target.name, ...target.keywords].map(normalizeText));
  const keywords = [...target.keywords];
  for (const keyword of [source.name, ...source.keywords]) {
    const normalizedKeyword = normalizeText(keyword);
    if (knownKeywords.has(normalizedKeyword) || keywords.length === KEYWORDS_MAX_COUNT) continue;
    knownKeywords.add(normalizedKeyword);
    keywords.push(keyword);
  }
  if (keywords.length === target.keywords.length) return [];
  return [{ type: 'save', collection: 'triggers', record: { ...target, keywords } }];
}

/**
 * Moves every tag of the custom trigger `sourceId` to `targetId`, then deletes the source. A custom
 * target also gains the source's name and keywords, up to `KEYWORDS_MAX_COUNT`.
 */
export function buildTriggerMergeChanges(
  diary: Diary,
  sourceId: string,
  targetId: string,
): Change[] {
  const source = diary.triggers.find(({ id }) => id === sourceId);
  const target = diary.triggers.find(({ id }) => id === targetId);
  return [
    ...(source && target ? buildKeywordChanges(source, target) : []),
    ...buildRetagChanges(diary, new Map([[sourceId, targetId]])),
    { type: 'delete', collection: 'triggers', id: sourceId, mergedIntoId: targetId },
  ];
}

/** Removes every tag of the custom trigger `triggerId`, then deletes the trigger. */
export function buildTriggerDeletionChanges(diary: Diary, triggerId: string): Change[] {
  return [
    ...buildRetagChanges(diary, new Map([[triggerId, null]])),
    { type: 'delete', collection: 'triggers', id: triggerId },
  ];
}
