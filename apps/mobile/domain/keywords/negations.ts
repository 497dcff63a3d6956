import type { Cue } from './cues';
import type { LexiconHit } from './lexicon';
import { getStem } from './stems';
import { isPunctuation, type Token } from './tokens';
import { ALLERGEN_WORDS, CATEGORY_WORDS } from './vocabulary/grammar';

export const ALLERGEN_STEMS = new Set(ALLERGEN_WORDS.map(getStem));
const CATEGORY_STEMS = new Set(CATEGORY_WORDS.map(getStem));
const CONJUNCTION_STEMS = new Set(['and', 'or', 'nor', '/']);
const ALTERNATIVE_STEMS = new Set(['or', 'nor', '/']);
const LIST_MAX_TOKEN_COUNT = 40;

interface NegationContext {
  tokens: readonly Token[];
  /** The longest hit that starts at each token index. */
  hitByIndex: Map<number, LexiconHit>;
}

export function isListSeparator(stem: string | undefined): boolean {
  return stem === ',' || CONJUNCTION_STEMS.has(stem ?? '');
}

function isClauseEnd(token: Token | undefined): boolean {
  return token === undefined || token.isLineStart || isPunctuation(token.stem);
}

/** The start of "dairy and soy" in "dairy and soy free". "Eggs and gluten-free toast" has eggs. */
function findSuffixStart({ tokens }: NegationContext, cue: Cue): number {
  const listedStems = isClauseEnd(tokens[cue.endIndex]) ? ALLERGEN_STEMS : CATEGORY_STEMS;
  let startIndex = cue.startIndex - 1;
  if (!CONJUNCTION_STEMS.has(tokens[startIndex - 1]?.stem ?? '')) return startIndex;
  while (
    isListSeparator(tokens[startIndex - 1]?.stem) &&
    listedStems.has(tokens[startIndex - 2]?.stem ?? '')
  ) {
    startIndex -= 2;
  }
  return startIndex;
}

function findItemEnd({ hitByIndex }: NegationContext, index: number): number {
  return hitByIndex.get(index)?.endIndex ?? index + 1;
}

/** The end of "milk or eggs" in "no milk or eggs". A comma or "and" starts another food. */
function findPrefixEnd(context: NegationContext, cue: Cue): number {
  const maxIndex = cue.endIndex + LIST_MAX_TOKEN_COUNT;
  let endIndex = findItemEnd(context, cue.endIndex);
  while (endIndex < maxIndex && ALTERNATIVE_STEMS.has(context.tokens[endIndex]?.stem ?? '')) {
    endIndex = findItemEnd(context, endIndex + 1);
  }
  return endIndex;
}

/** The end of the list after "free from". In "free of hormones, cream" there is no such list. */
function findListEnd(context: NegationContext, cue: Cue): number {
  const { tokens, hitByIndex } = context;
  const isAllergenAt = (index: number): boolean =>
    ALLERGEN_STEMS.has(tokens[index]?.stem ?? '') || hitByIndex.get(index)?.value.kind === 'names';
  if (!isAllergenAt(cue.endIndex)) return findPrefixEnd(context, cue);

  const maxIndex = cue.endIndex + LIST_MAX_TOKEN_COUNT;
  let endIndex = findItemEnd(context, cue.endIndex);
  while (endIndex < maxIndex && isListSeparator(tokens[endIndex]?.stem)) {
    const itemIndex = endIndex + (isListSeparator(tokens[endIndex + 1]?.stem) ? 2 : 1);
    const itemEndIndex = findItemEnd(context, itemIndex);
    const nextToken = tokens[itemEndIndex];
    if (!isClauseEnd(nextToken) && !isListSeparator(nextToken?.stem)) break;
    endIndex = itemEndIndex;
  }
  return endIndex;
}

function findNegatedRange(context: NegationContext, cue: Cue): [number, number] | null {
  switch (cue.value.type) {
    case 'negatingSuffix': {
      const startIndex = findSuffixStart(context, cue);
      return context.tokens[startIndex - 1]?.stem === 'not' ? null : [startIndex, cue.endIndex];
    }
    case 'negatingPrefix':
      return [cue.startIndex, findPrefixEnd(context, cue)];
    case 'negatingList':
      return [cue.startIndex, findListEnd(context, cue)];
    default:
      return null;
  }
}

/** The indexes of the tokens in negations such as "egg-free" and "no cheese", cues included. */
export function findNegatedIndexes(
  tokens: readonly Token[],
  hits: readonly LexiconHit[],
  cues: readonly Cue[],
): Set<number> {
  const hitByIndex = new Map<number, LexiconHit>();
  for (const hit of hits) {
    if (hit.endIndex > (hitByIndex.get(hit.startIndex)?.endIndex ?? 0)) {
      hitByIndex.set(hit.startIndex, hit);
    }
  }
  const negatedIndexes = new Set<number>();
  for (const cue of cues) {
    const [startIndex, endIndex] = findNegatedRange({ tokens, hitByIndex }, cue) ?? [0, 0];
    for (let index = startIndex; index < endIndex; index += 1) negatedIndexes.add(index);
  }
  return negatedIndexes;
}

export function isNegated(hit: LexiconHit, negatedIndexes: ReadonlySet<number>): boolean {
  return negatedIndexes.has(hit.startIndex) || negatedIndexes.has(hit.endIndex - 1);
}
