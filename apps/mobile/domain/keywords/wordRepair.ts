import { getStem } from './stems';
import type { Token } from './tokens';
import { COMPOUND_PARTS, INDIVISIBLE_WORDS } from './vocabulary/grammar';

const PART_STEMS = new Set(COMPOUND_PARTS.map(getStem));
const INDIVISIBLE_STEMS = new Set(INDIVISIBLE_WORDS.map(getStem));
const MIN_PART_LENGTH = 3;
const MAX_COMPOUND_LENGTH = 30;
const LINE_END_HYPHEN_PATTERN = /^(?: ?[-\u2010]\s+|\u00ad\s*)$/;

/** The stems of one lexicon, and the compounds that text recognition can make of them. */
export interface WordIndex {
  stems: ReadonlySet<string>;
  /** Memoized results of `splitCompound`. */
  partsByStem: Map<string, string[]>;
}

const PARTS_CACHE_MAX_SIZE = 20_000;

function isKnownStem(stem: string, { stems }: WordIndex): boolean {
  return stems.has(stem) || INDIVISIBLE_STEMS.has(stem);
}

/** One half must be a listed compound part, so that "pineapple" is not "pine" and "apple". */
function splitCompound(stem: string, wordIndex: WordIndex): string[] {
  if (stem.length > MAX_COMPOUND_LENGTH || isKnownStem(stem, wordIndex)) return [];
  for (let index = MIN_PART_LENGTH; index <= stem.length - MIN_PART_LENGTH; index += 1) {
    const head = stem.slice(0, index);
    const tail = stem.slice(index);
    const hasPartHead = PART_STEMS.has(head) && wordIndex.stems.has(tail);
    if (hasPartHead || (PART_STEMS.has(tail) && wordIndex.stems.has(getStem(head)))) {
      return [getStem(head), tail];
    }
  }
  return [];
}

function getCompoundParts(stem: string, wordIndex: WordIndex): string[] {
  let parts = wordIndex.partsByStem.get(stem);
  if (parts === undefined) {
    if (wordIndex.partsByStem.size >= PARTS_CACHE_MAX_SIZE) wordIndex.partsByStem.clear();
    parts = splitCompound(stem, wordIndex);
    wordIndex.partsByStem.set(stem, parts);
  }
  return parts;
}

/** Joins only into a known word, because the hyphen of "gluten-" / "free" is a real one. */
function joinBrokenWord(
  text: string,
  head: Token,
  tail: Token,
  wordIndex: WordIndex,
): Token | null {
  if (!LINE_END_HYPHEN_PATTERN.test(text.slice(head.end, tail.start))) return null;
  const stem = getStem(text.slice(head.start, head.end) + text.slice(tail.start, tail.end));
  const isKnown = isKnownStem(stem, wordIndex) || getCompoundParts(stem, wordIndex).length > 0;
  return isKnown ? { ...head, stem, end: tail.end } : null;
}

function joinBrokenWords(text: string, tokens: readonly Token[], wordIndex: WordIndex): Token[] {
  const joinedTokens: Token[] = [];
  for (const token of tokens) {
    const head = joinedTokens[joinedTokens.length - 1];
    const joinedToken = head && joinBrokenWord(text, head, token, wordIndex);
    if (joinedToken) joinedTokens[joinedTokens.length - 1] = joinedToken;
    else joinedTokens.push(token);
  }
  return joinedTokens;
}

/**
 * Rejoins words hyphenated at a line end ("whe-" / "y") and splits words that ran together
 * ("wheatflour"). Both halves of a split word keep the range of the whole word.
 */
export function repairWords(text: string, tokens: readonly Token[], wordIndex: WordIndex): Token[] {
  const hasBreak = /[-\u2010]\s|\u00ad/.test(text);
  const repairedTokens: Token[] = [];
  for (const token of hasBreak ? joinBrokenWords(text, tokens, wordIndex) : tokens) {
    const parts = getCompoundParts(token.stem, wordIndex);
    if (parts.length === 0) repairedTokens.push(token);
    else for (const stem of parts) repairedTokens.push({ ...token, stem });
  }
  return repairedTokens;
}
