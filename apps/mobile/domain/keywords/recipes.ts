import { getStem } from './stems';
import { isPunctuation, type Token } from './tokens';
import { RECIPE_WORDS } from './vocabulary/grammar';

const RECIPE_STEMS = new Set(RECIPE_WORDS.map(getStem));
const NAME_TAIL_MAX_TOKEN_COUNT = 3;
const RECIPE_SCAN_MAX_TOKEN_COUNT = 40;
const RECIPE_MIN_COMMA_COUNT = 2;

/** Skips the rest of a dish's name and its share of the product: "pieces (10%)". */
function findListStart(tokens: readonly Token[], nameEndIndex: number): number {
  const nameTail = tokens.slice(nameEndIndex, nameEndIndex + NAME_TAIL_MAX_TOKEN_COUNT + 1);
  const index =
    nameEndIndex +
    Math.max(
      0,
      nameTail.findIndex(({ stem }) => isPunctuation(stem)),
    );
  const isShare = /^\d/.test(tokens[index + 1]?.stem ?? '') && tokens[index + 2]?.stem === ')';
  return isShare ? index + 3 : index;
}

/**
 * Whether the dish whose name ends at `nameEndIndex` is followed by its own ingredients, as in
 * "cookie pieces (wheat flour, sugar, palm oil)". They outrank the dish's usual recipe.
 */
export function hasStatedRecipe(tokens: readonly Token[], nameEndIndex: number): boolean {
  const startIndex = findListStart(tokens, nameEndIndex);
  if (tokens[startIndex]?.stem !== '(') return false;
  let bracketDepth = 0;
  let commaCount = 0;
  let hasRecipeWord = false;
  for (const { stem } of tokens.slice(startIndex, startIndex + RECIPE_SCAN_MAX_TOKEN_COUNT)) {
    if (stem === '(') bracketDepth += 1;
    if (stem === ')') bracketDepth -= 1;
    if (bracketDepth === 0) break;
    if (stem === ',') commaCount += 1;
    hasRecipeWord ||= RECIPE_STEMS.has(stem);
  }
  return hasRecipeWord && commaCount >= RECIPE_MIN_COMMA_COUNT;
}
