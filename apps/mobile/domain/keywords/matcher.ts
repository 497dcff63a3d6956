import type { CustomTrigger } from '../records';
import { BUILT_IN_TRIGGERS } from '../triggers';
import { findDisclaimedHits } from './claims';
import { findCues } from './cues';
import { buildLexicon, type Lexicon, type LexiconHit } from './lexicon';
import { findNegatedIndexes, isNegated } from './negations';
import { findPhrases } from './phraseTrie';
import { hasStatedRecipe } from './recipes';
import { getKeywordKey, tokenizeText, type Token } from './tokens';
import { BUILT_IN_VOCABULARIES } from './vocabulary/builtIn';
import { CLAIMS_BY_TRIGGER_KEY } from './vocabulary/customClaims';
import { EMPTY_VOCABULARY } from './vocabulary/types';
import { findWarningIndexes } from './warnings';
import { repairWords } from './wordRepair';

export type Presence = 'contains' | 'mayContain';

export interface KeywordMatch {
  triggerId: string;
  /** The keyword as its list spells it. */
  keyword: string;
  /** Half-open range of UTF-16 offsets in the original text. */
  start: number;
  end: number;
  presence: Presence;
}

/** A saved custom trigger, or the draft of one. */
export type KeywordSource = Pick<CustomTrigger, 'id' | 'name' | 'keywords'>;

let builtInLexicon: Lexicon | undefined;
const lexiconByTrigger = new WeakMap<KeywordSource, Lexicon>();

/** Built on first use, to keep it out of the app's launch. */
function getBuiltInLexicon(): Lexicon {
  builtInLexicon ??= buildLexicon(
    Object.fromEntries(BUILT_IN_TRIGGERS.map(({ id, code }) => [id, BUILT_IN_VOCABULARIES[code]])),
  );
  return builtInLexicon;
}

/** One lexicon per custom trigger, so that no trigger can change the matches of another. */
function getCustomLexicon(trigger: KeywordSource): Lexicon {
  let lexicon = lexiconByTrigger.get(trigger);
  if (lexicon === undefined) {
    const hasWord = (keyword: string): boolean => getKeywordKey(keyword) !== '';
    const names = [trigger.name.trim()].filter(hasWord);
    const foods = trigger.keywords.filter(hasWord);
    const claims = CLAIMS_BY_TRIGGER_KEY.get(getKeywordKey(trigger.name)) ?? [];
    lexicon = buildLexicon({ [trigger.id]: { ...EMPTY_VOCABULARY, names, foods, claims } });
    lexiconByTrigger.set(trigger, lexicon);
  }
  return lexicon;
}

function buildMatch(tokens: readonly Token[], hit: LexiconHit, isWarning: boolean): KeywordMatch {
  const { kind } = hit.value;
  const isUncertain =
    kind === 'crossContacts' || (kind === 'dishes' && hasStatedRecipe(tokens, hit.endIndex));
  return {
    triggerId: hit.value.group,
    keyword: hit.value.phrase,
    start: tokens[hit.startIndex]?.start ?? 0,
    end: tokens[hit.endIndex - 1]?.end ?? 0,
    presence: isWarning || isUncertain ? 'mayContain' : 'contains',
  };
}

function isKeywordHit({ value }: LexiconHit): boolean {
  return value.kind !== 'claims' && value.kind !== 'exclusions';
}

function matchLexicon(text: string, rawTokens: readonly Token[], lexicon: Lexicon): KeywordMatch[] {
  const tokens = repairWords(text, rawTokens, lexicon.wordIndex);
  const hits = findPhrases(tokens, lexicon.trie);
  if (hits.length === 0) return [];

  const cues = findCues(tokens);
  // Back-tagging matches thousands of names, and most of them have no cue and no claim.
  if (cues.length === 0 && hits.every(isKeywordHit)) {
    return hits.map((hit) => buildMatch(tokens, hit, false));
  }
  const warningIndexes = findWarningIndexes(tokens, cues);
  const negatedIndexes = findNegatedIndexes(tokens, hits, cues);
  const disclaimedHits = findDisclaimedHits(tokens, hits, negatedIndexes);
  return hits
    .filter((hit) => isKeywordHit(hit) && !isNegated(hit, negatedIndexes))
    .filter((hit) => warningIndexes.has(hit.startIndex) || !disclaimedHits.has(hit))
    .map((hit) => buildMatch(tokens, hit, warningIndexes.has(hit.startIndex)));
}

/**
 * The matches of the built-in triggers and `customTriggers` in `text`, ascending by `start`. Ranges
 * can overlap: "pizza" is both dairy and gluten. Join the lines of a label with "\n".
 */
export function findKeywordMatches(
  text: string,
  customTriggers: readonly KeywordSource[],
): KeywordMatch[] {
  const tokens = tokenizeText(text);
  return [getBuiltInLexicon(), ...customTriggers.map(getCustomLexicon)]
    .flatMap((lexicon) => matchLexicon(text, tokens, lexicon))
    .sort((left, right) => left.start - right.start);
}

/** The matches that `findKeywordMatches` returns for `trigger`, without matching the others. */
export function findCustomTriggerMatches(text: string, trigger: KeywordSource): KeywordMatch[] {
  return matchLexicon(text, tokenizeText(text), getCustomLexicon(trigger));
}

/** Whether `text` has a match of `trigger` that is not under a "may contain" warning. */
export function containsTrigger(text: string, trigger: KeywordSource): boolean {
  return findCustomTriggerMatches(text, trigger).some(({ presence }) => presence === 'contains');
}
