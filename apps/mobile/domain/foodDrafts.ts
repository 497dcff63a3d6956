import { findKeywordMatches, type KeywordSource } from './keywords';
import { MEAL_NAME_MAX_LENGTH } from './limits';
import type { FoodItem } from './records';

/** A food in an editor. Its tags derive from its name and `choices`; see `resolveTags`. */
export interface FoodDraft {
  /** A meal's first food can leave this empty to take the meal's name. */
  name: string;
  brand: string;
  /** The tags that the user switched on or off, by trigger id. They override keyword matches. */
  choices: Record<string, boolean>;
  /** The name under which the food is stored in the edited record. Null for an unsaved food. */
  savedName: string | null;
}

/** Triggers that a name matches, and the words that matched, as typed. */
export interface NameMatches {
  triggerIds: string[];
  words: string[];
}

/** The name and foods of a meal or favorite in an editor. */
export interface MealDraft {
  name: string;
  foods: FoodDraft[];
}

interface NamedFoods {
  name: string;
  foods: readonly FoodItem[];
}

export function buildEmptyDraft(): FoodDraft {
  return { name: '', brand: '', choices: {}, savedName: null };
}

export function isDraftEmpty({ name, brand, choices }: FoodDraft): boolean {
  return name.trim() === '' && brand.trim() === '' && !Object.values(choices).includes(true);
}

/** The matches of `name` for the triggers that have no entry in `choices`. */
export function matchName(
  name: string,
  choices: FoodDraft['choices'],
  customTriggers: readonly KeywordSource[],
): NameMatches {
  const matches = findKeywordMatches(name, customTriggers).filter(
    ({ presence, triggerId }) => presence === 'contains' && !(triggerId in choices),
  );
  return {
    triggerIds: [...new Set(matches.map(({ triggerId }) => triggerId))],
    words: [...new Set(matches.map(({ start, end }) => name.slice(start, end).toLowerCase()))],
  };
}

/** The chosen tags, plus `matchedIds` unless the food is saved: its tags change only by choice. */
export function resolveTags(
  { choices, savedName }: Pick<FoodDraft, 'choices' | 'savedName'>,
  matchedIds: readonly string[],
): string[] {
  const chosenIds = Object.keys(choices).filter((triggerId) => choices[triggerId]);
  return savedName === null ? [...matchedIds, ...chosenIds] : chosenIds;
}

export function setChoices(
  choices: FoodDraft['choices'],
  triggerIds: readonly string[],
  isTagged: boolean,
): FoodDraft['choices'] {
  return { ...choices, ...Object.fromEntries(triggerIds.map((id) => [id, isTagged])) };
}

/** A new food with the tags of `food`. Those that its name explains keep following the name. */
export function buildCopiedDraft(
  { name, brand, triggerIds }: FoodItem,
  customTriggers: readonly KeywordSource[],
): FoodDraft {
  const matchedIds = matchName(name, {}, customTriggers).triggerIds;
  const addedIds = triggerIds.filter((id) => !matchedIds.includes(id));
  const removedIds = matchedIds.filter((id) => !triggerIds.includes(id));
  const choices = setChoices(setChoices({}, addedIds, true), removedIds, false);
  return { name, brand, choices, savedName: null };
}

/** A stored food. A trigger that its name matches without being tagged counts as switched off. */
export function buildSavedDraft(
  { name, brand, triggerIds }: FoodItem,
  customTriggers: readonly KeywordSource[],
): FoodDraft {
  const taggedChoices = setChoices({}, triggerIds, true);
  const removedIds = matchName(name, taggedChoices, customTriggers).triggerIds;
  return { name, brand, choices: setChoices(taggedChoices, removedIds, false), savedName: name };
}

/** The name of a meal that was not given one. */
export function joinFoodNames(foods: readonly { name: string }[]): string {
  const names = foods.map(({ name }) => name.trim()).filter((name) => name !== '');
  const joinedNames = names.join(', ');
  return joinedNames.length > MEAL_NAME_MAX_LENGTH ? (names[0] ?? '') : joinedNames;
}

/** Empties the name that was derived from the other on saving, so that it follows a rename. */
export function buildMealDraft(
  { name, foods }: NamedFoods,
  buildDraft: (food: FoodItem) => FoodDraft,
): MealDraft {
  const [firstDraft = buildEmptyDraft(), ...otherDrafts] = foods.map(buildDraft);
  if (firstDraft.name === name) {
    return { name, foods: [{ ...firstDraft, name: '' }, ...otherDrafts] };
  }
  return { name: name === joinFoodNames(foods) ? '' : name, foods: [firstDraft, ...otherDrafts] };
}

/** The name that a food is saved under and tagged from. */
export function resolveFoodName(name: string, index: number, mealName: string): string {
  return name.trim() || (index === 0 ? mealName.trim() : '');
}

/** The foods to store. Drafts with no name are left out. */
export function resolveFoods(
  drafts: readonly FoodDraft[],
  mealName: string,
  customTriggers: readonly KeywordSource[],
): FoodItem[] {
  return drafts.flatMap((draft, index) => {
    const name = resolveFoodName(draft.name, index, mealName);
    if (name === '') return [];
    const { triggerIds } = matchName(name, draft.choices, customTriggers);
    return { name, brand: draft.brand.trim(), triggerIds: resolveTags(draft, triggerIds) };
  });
}

/** The matches of the meal's own name that none of its foods matches or has a choice for. */
export function matchMealName(
  { name, foods }: MealDraft,
  customTriggers: readonly KeywordSource[],
): NameMatches {
  const foodChoices = foods.flatMap((food, index) => {
    const foodName = resolveFoodName(food.name, index, name);
    const { triggerIds } = matchName(foodName, food.choices, customTriggers);
    return Object.entries(setChoices(food.choices, triggerIds, true));
  });
  return matchName(name, Object.fromEntries(foodChoices), customTriggers);
}
