import { buildSaveChange, type Change } from './changes';
import type { Diary } from './diary';
import { containsTrigger, type KeywordSource } from './keywords';
import { FOOD_TRIGGERS_MAX_COUNT, FOODS_MAX_COUNT } from './limits';
import type { Favorite, FoodItem, Meal, SolidFeed } from './records';
import { normalizeText } from './text';

/** Past foods of one name that match a trigger and lack its tag. */
export interface BackTagGroup {
  /** The normalized name, which identifies the group. */
  key: string;
  /** The latest spelling of the name. */
  name: string;
  count: number;
}

/** About 4 ms without a JIT when every name is distinct. */
const NAMES_PER_SEARCH_STEP = 400;

type FoodRecord = Meal | SolidFeed | Favorite;

/** Returns the group key of a name that matches the trigger, else null. */
type NameMatcher = (name: string) => string | null;

function createNameMatcher(trigger: KeywordSource): NameMatcher {
  const keyByName = new Map<string, string | null>();
  return (name) => {
    let key = keyByName.get(name);
    if (key === undefined) {
      key = containsTrigger(name, trigger) ? normalizeText(name) : null;
      keyByName.set(name, key);
    }
    return key;
  };
}

/**
 * Calls `visit` for each food of `record` that matches and lacks the tag. When only the record's
 * own name matches ("Oat porridge" with the foods milk and banana), that name is offered as a
 * new food, since tags exist only on foods.
 */
function visitCandidates(
  record: FoodRecord,
  triggerId: string,
  matchName: NameMatcher,
  visit: (food: FoodItem, key: string) => void,
): void {
  let hasTriggerFood = false;
  for (const food of record.foods) {
    const hasTag = food.triggerIds.includes(triggerId);
    const key = hasTag ? null : matchName(food.name);
    hasTriggerFood ||= hasTag || key !== null;
    if (key !== null && food.triggerIds.length < FOOD_TRIGGERS_MAX_COUNT) visit(food, key);
  }
  if (hasTriggerFood || !('name' in record) || record.foods.length >= FOODS_MAX_COUNT) return;
  const key = matchName(record.name);
  if (key !== null) visit({ name: record.name, brand: '', triggerIds: [] }, key);
}

/** `findBackTagGroups` in steps of a few milliseconds, so that a screen can answer between them. */
export function* searchBackTagGroups(
  diary: Diary,
  trigger: KeywordSource,
): Generator<void, BackTagGroup[]> {
  const matchName = createNameMatcher(trigger);
  const groupByKey = new Map<string, BackTagGroup>();
  const countFood = ({ name }: FoodItem, key: string): void => {
    groupByKey.set(key, { key, name, count: (groupByKey.get(key)?.count ?? 0) + 1 });
  };
  let stepNameCount = 0;
  for (const records of [diary.favorites, diary.solidFeeds, diary.meals]) {
    for (const record of records) {
      visitCandidates(record, trigger.id, matchName, countFood);
      stepNameCount += record.foods.length + 1;
      if (stepNameCount >= NAMES_PER_SEARCH_STEP) {
        stepNameCount = 0;
        yield;
      }
    }
  }
  return [...groupByKey.values()].sort((left, right) => right.count - left.count);
}

/** The groups for `trigger`, which can be an unsaved draft, most frequent first. */
export function findBackTagGroups(diary: Diary, trigger: KeywordSource): BackTagGroup[] {
  const search = searchBackTagGroups(diary, trigger);
  let step = search.next();
  while (!step.done) step = search.next();
  return step.value;
}

/** The changes that add `trigger` to the foods of the groups whose key is in `groupKeys`. */
export function buildBackTagChanges(
  diary: Diary,
  trigger: KeywordSource,
  groupKeys: Iterable<string>,
): Change[] {
  const selectedKeys = new Set(groupKeys);
  const matchName = createNameMatcher(trigger);

  function tagRecords<R extends FoodRecord>(records: readonly R[]): R[] {
    const taggedRecords: R[] = [];
    for (const record of records) {
      let { foods } = record;
      visitCandidates(record, trigger.id, matchName, (food, key) => {
        if (!selectedKeys.has(key)) return;
        const taggedFood = { ...food, triggerIds: [...food.triggerIds, trigger.id] };
        foods = record.foods.includes(food)
          ? foods.map((otherFood) => (otherFood === food ? taggedFood : otherFood))
          : [...foods, taggedFood];
      });
      if (foods !== record.foods) taggedRecords.push({ ...record, foods });
    }
    return taggedRecords;
  }

  const { meals, solidFeeds, favorites } = diary;
  return [
    ...tagRecords(meals).map((record) => buildSaveChange('meals', record)),
    ...tagRecords(solidFeeds).map((record) => buildSaveChange('solidFeeds', record)),
    ...tagRecords(favorites).map((record) => buildSaveChange('favorites', record)),
  ];
}
