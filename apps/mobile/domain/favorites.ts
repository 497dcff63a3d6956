import type { Favorite, FoodItem, Meal, Timestamp } from './records';
import { normalizeText } from './text';

export function findFavoriteByName(
  favorites: readonly Favorite[],
  name: string,
): Favorite | undefined {
  const normalizedName = normalizeText(name);
  return favorites.find((favorite) => normalizeText(favorite.name) === normalizedName);
}

/** The meal holds the foods itself, so a later edit of the favorite does not change it. */
export function buildMealFromFavorite(favorite: Favorite, id: string, eatenAt: Timestamp): Meal {
  return { id, name: favorite.name, eatenAt, favoriteId: favorite.id, foods: favorite.foods };
}

function getFoodKey({ name, brand, triggerIds }: FoodItem): string {
  return JSON.stringify([normalizeText(name), normalizeText(brand), [...triggerIds].sort()]);
}

/** Ignores the order of tags, and the case and accents of names and brands. */
export function areFoodsEqual(left: readonly FoodItem[], right: readonly FoodItem[]): boolean {
  return left.map(getFoodKey).join() === right.map(getFoodKey).join();
}
