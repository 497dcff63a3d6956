import type { LexiconHit } from './lexicon';
import { ALLERGEN_STEMS, isListSeparator, isNegated } from './negations';
import { getStem } from './stems';
import { isPunctuation, type Token } from './tokens';
import { CLAIM_CANCELING_WORDS, FOOD_SEPARATOR_WORDS } from './vocabulary/grammar';

const FOOD_SEPARATOR_STEMS = new Set(FOOD_SEPARATOR_WORDS.map(getStem));
const CLAIM_CANCELING_STEMS = new Set(CLAIM_CANCELING_WORDS.map(getStem));
const SCOPE_MAX_WORD_COUNT = 6;

/** Adjacent claims, which describe the same food: "vegan, gluten-free pizza". */
interface ClaimRun {
  startIndex: number;
  endIndex: number;
  triggerIds: Set<string>;
}

function isFoodWord(token: Token | undefined): boolean {
  return token !== undefined && !isPunctuation(token.stem) && !FOOD_SEPARATOR_STEMS.has(token.stem);
}

function isClaim(
  tokens: readonly Token[],
  hit: LexiconHit,
  negatedIndexes: ReadonlySet<number>,
): boolean {
  const { kind } = hit.value;
  if (kind === 'claims') return !CLAIM_CANCELING_STEMS.has(tokens[hit.startIndex - 1]?.stem ?? '');
  if (!isNegated(hit, negatedIndexes)) return false;
  // "Milk-free" describes the whole food, but "cheese omelet, no milk" leaves out only the milk.
  const isAllergenFree =
    ALLERGEN_STEMS.has(tokens[hit.startIndex]?.stem ?? '') &&
    tokens[hit.startIndex + 1]?.stem === 'free';
  return kind === 'names' || (kind === 'foods' && isAllergenFree);
}

function findClaimRuns(
  tokens: readonly Token[],
  claims: readonly LexiconHit[],
  negatedIndexes: ReadonlySet<number>,
): ClaimRun[] {
  const claimIndexes = new Set(negatedIndexes);
  for (const { startIndex, endIndex } of claims) {
    for (let index = startIndex; index < endIndex; index += 1) claimIndexes.add(index);
  }
  const runs: ClaimRun[] = [];
  for (const claim of claims) {
    let run = runs[runs.length - 1];
    if (run === undefined || claim.startIndex >= run.endIndex) {
      let { startIndex, endIndex } = claim;
      while (claimIndexes.has(startIndex - 1)) startIndex -= 1;
      while (
        claimIndexes.has(endIndex) ||
        (isListSeparator(tokens[endIndex]?.stem) && claimIndexes.has(endIndex + 1))
      ) {
        endIndex += 1;
      }
      run = { startIndex, endIndex, triggerIds: new Set() };
      runs.push(run);
    }
    run.triggerIds.add(claim.value.group);
  }
  return runs;
}

/** The words of the food after `run`, or else of the one before it: "pizza (dairy-free)". */
function findScopeIndexes(tokens: readonly Token[], run: ClaimRun): number[] {
  const step = isFoodWord(tokens[run.endIndex]) ? 1 : -1;
  let index = step === 1 ? run.endIndex : run.startIndex - 1;
  if (step === -1 && ['(', ',', 'with'].includes(tokens[index]?.stem ?? '')) index -= 1;
  const scopeIndexes: number[] = [];
  for (; scopeIndexes.length < SCOPE_MAX_WORD_COUNT && isFoodWord(tokens[index]); index += step) {
    scopeIndexes.push(index);
  }
  return scopeIndexes;
}

/**
 * The hits that a claim such as "vegan" or "dairy-free" rules out. A derivative is never one of
 * them, because a "non-dairy" creamer can contain caseinate.
 */
export function findDisclaimedHits(
  tokens: readonly Token[],
  hits: readonly LexiconHit[],
  negatedIndexes: ReadonlySet<number>,
): Set<LexiconHit> {
  const claims = hits.filter((hit) => isClaim(tokens, hit, negatedIndexes));
  const scopeKeys = new Set<string>();
  for (const run of findClaimRuns(tokens, claims, negatedIndexes)) {
    for (const index of findScopeIndexes(tokens, run)) {
      for (const triggerId of run.triggerIds) scopeKeys.add(`${index} ${triggerId}`);
    }
  }
  const isInScope = ({ value, startIndex, endIndex }: LexiconHit): boolean =>
    scopeKeys.has(`${startIndex} ${value.group}`) ||
    scopeKeys.has(`${endIndex - 1} ${value.group}`);
  return new Set(hits.filter((hit) => hit.value.kind !== 'derivatives' && isInScope(hit)));
}
