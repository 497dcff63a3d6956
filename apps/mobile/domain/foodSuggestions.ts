import { findLowerBound, type Diary } from './diary';
import type { FoodItem, Meal, SolidFeed } from './records';
import { normalizeText } from './text';
import { buildTriggerIndex } from './triggers';

const DEFAULT_SUGGESTION_COUNT = 5;
/** Bounds the scan for a diary that repeats fewer meals than were asked for. */
const RECENT_MEALS_SCAN_MAX_COUNT = 200;
const MONTH_PREFIX_LENGTH = 'YYYY-MM'.length;

export type SuggestionSource = 'meals' | 'solidFeeds';
type FoodEntry = Meal | SolidFeed;

/** The foods of one month's entries. A save invalidates the index of its own month only. */
interface MonthIndex {
  entries: readonly FoodEntry[];
  /** The latest food of each spelling, newest first. */
  searchableFoods: { food: FoodItem; searchText: string }[];
  /** Every `searchText`, to rule out the month with one native search. */
  joinedSearchText: string;
}

const monthsByEntryList = new WeakMap<readonly FoodEntry[], (readonly FoodEntry[])[]>();
const monthIndexByFirstEntry = new WeakMap<FoodEntry, MonthIndex>();

function getEntryTime(entry: FoodEntry): string {
  return 'eatenAt' in entry ? entry.eatenAt : entry.fedAt;
}

/** Puts a space before every word, so that a search for " oat" finds word starts only. */
function toSearchText(text: string): string {
  return ` ${normalizeText(text)
    .replace(/[-,./&+()"“”]/g, ' ')
    .replace(/['’]/g, '')}`;
}

/** Each word of `query` with its leading space. */
function splitSearchTerms(query: string): string[] {
  return toSearchText(query).match(/ \S+/g) ?? [];
}

/** Newest month first, and cached by the identity of `entries`. */
function splitByMonth(entries: readonly FoodEntry[]): (readonly FoodEntry[])[] {
  const cachedMonths = monthsByEntryList.get(entries);
  if (cachedMonths !== undefined) return cachedMonths;
  const months: (readonly FoodEntry[])[] = [];
  let endIndex = entries.length;
  for (let lastEntry = entries[endIndex - 1]; lastEntry; lastEntry = entries[endIndex - 1]) {
    const month = getEntryTime(lastEntry).slice(0, MONTH_PREFIX_LENGTH);
    const startIndex = findLowerBound(entries, (entry) => getEntryTime(entry) >= month);
    months.push(entries.slice(startIndex, endIndex));
    endIndex = startIndex;
  }
  monthsByEntryList.set(entries, months);
  return months;
}

function buildMonthIndex(entries: readonly FoodEntry[]): MonthIndex {
  const foodByName = new Map<string, FoodItem>();
  for (const entry of [...entries].reverse()) {
    for (const food of entry.foods) if (!foodByName.has(food.name)) foodByName.set(food.name, food);
  }
  const searchableFoods = [...foodByName.values()].map((food) => ({
    food,
    searchText: toSearchText(food.name),
  }));
  const joinedSearchText = searchableFoods.map(({ searchText }) => searchText).join('\n');
  return { entries, searchableFoods, joinedSearchText };
}

function getMonthIndex(entries: readonly FoodEntry[]): MonthIndex {
  const [firstEntry] = entries;
  const cachedIndex = firstEntry && monthIndexByFirstEntry.get(firstEntry);
  if (cachedIndex?.entries === entries) return cachedIndex;
  const isUnchanged =
    cachedIndex?.entries.length === entries.length &&
    cachedIndex.entries.every((entry, index) => entry === entries[index]);
  const monthIndex = isUnchanged ? { ...cachedIndex, entries } : buildMonthIndex(entries);
  if (firstEntry) monthIndexByFirstEntry.set(firstEntry, monthIndex);
  return monthIndex;
}

function hasAllTerms(searchText: string, terms: readonly string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}

function dropDeletedTags(foods: readonly FoodItem[], diary: Diary): FoodItem[] {
  const triggerIndex = buildTriggerIndex(diary.triggers);
  return foods.map((food) => ({
    ...food,
    triggerIds: food.triggerIds.filter((id) => triggerIndex.has(id)),
  }));
}

/** Indexes every month now, so that no later keystroke has to. Call it when an editor opens. */
export function prepareFoodSuggestions(diary: Diary, collection: SuggestionSource): void {
  for (const monthEntries of splitByMonth(diary[collection])) getMonthIndex(monthEntries);
}

/**
 * Foods logged in `collection` that have a word starting with each word of `query`. Each name
 * appears once, with its latest brand and tags, most recently logged first.
 */
export function suggestFoods(
  diary: Diary,
  collection: SuggestionSource,
  query: string,
  maxCount = DEFAULT_SUGGESTION_COUNT,
): FoodItem[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return [];
  const longestTerm = terms.reduce((left, right) => (right.length > left.length ? right : left));

  const foodBySearchText = new Map<string, FoodItem>();
  for (const monthEntries of splitByMonth(diary[collection])) {
    if (foodBySearchText.size >= maxCount) break;
    const { searchableFoods, joinedSearchText } = getMonthIndex(monthEntries);
    if (!hasAllTerms(joinedSearchText, terms)) continue;
    for (const { food, searchText } of searchableFoods) {
      // The longest term rules out most names without the cost of a callback.
      if (!searchText.includes(longestTerm) || foodBySearchText.has(searchText)) continue;
      if (hasAllTerms(searchText, terms)) foodBySearchText.set(searchText, food);
    }
  }
  return dropDeletedTags([...foodBySearchText.values()].slice(0, maxCount), diary);
}

/** The latest meal of each name, newest first, to log again whole. */
export function getRecentMeals(diary: Diary, maxCount = DEFAULT_SUGGESTION_COUNT): Meal[] {
  const mealByName = new Map<string, Meal>();
  for (const meal of diary.meals.slice(-RECENT_MEALS_SCAN_MAX_COUNT).reverse()) {
    if (mealByName.size >= maxCount) break;
    const name = normalizeText(meal.name);
    if (!mealByName.has(name)) mealByName.set(name, meal);
  }
  return [...mealByName.values()].map((meal) => ({
    ...meal,
    foods: dropDeletedTags(meal.foods, diary),
  }));
}

/** What to offer for a typed meal name: matching `recentMeals`, then single foods logged before. */
export function suggestMeals(
  diary: Diary,
  recentMeals: readonly Meal[],
  query: string,
): Pick<Meal, 'name' | 'foods'>[] {
  const terms = splitSearchTerms(query);
  const meals = recentMeals.filter(({ name }) => hasAllTerms(toSearchText(name), terms));
  const mealNames = new Set(meals.map(({ name }) => normalizeText(name)));
  const singleFoodMeals = suggestFoods(diary, 'meals', query)
    .filter(({ name }) => !mealNames.has(normalizeText(name)))
    .map((food) => ({ name: food.name, foods: [food] }));
  return [...meals, ...singleFoodMeals].slice(0, DEFAULT_SUGGESTION_COUNT);
}
