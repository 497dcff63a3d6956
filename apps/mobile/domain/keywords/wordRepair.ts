import { getStem } from './stems';
import type { Token } from './tokens';
import { COMPOUND_PARTS, INDIVISIBLE_WORDS } from './vocabulary/grammar';

const INDIVISIBLE_STEMS = new Set(INDIVISIBLE_WORDS.map(getStem));
const MIN_PART_LENGTH = 3;
const PARTS_CACHE_MAX_SIZE = 20_000;
const BREAK_PATTERN = /[-\u2010]\s|\u00ad/;
const LINE_END_HYPHEN_PATTERN = /^(?: ?[-\u2010]\s+|\u00ad\s*)$/;

/** The stems of one lexicon, and the compounds that text recognition can make of them. */
export interface WordIndex {
  stems: ReadonlySet<string>;
  /** Memoized results of `splitCompound`. */
  partsByStem: Map<string, string[] | null>;
}

function groupPartsBy(getKey: (part: string) => string): Map<string, string[]> {
  const partsByKey = new Map<string, string[]>();
  for (const part of COMPOUND_PARTS.map(getStem)) {
    partsByKey.set(getKey(part), [...(partsByKey.get(getKey(part)) ?? []), part]);
  }
  return partsByKey;
}

const PARTS_BY_PREFIX = groupPartsBy((part) => part.slice(0, MIN_PART_LENGTH));
const PARTS_BY_SUFFIX = groupPartsBy((part) => part.slice(-MIN_PART_LENGTH));

function isKeywordHalf(stem: string, { stems }: WordIndex): boolean {
  return stem.length >= MIN_PART_LENGTH && stems.has(stem);
}

function isKnownStem(stem: string, { stems }: WordIndex): boolean {
  return stems.has(stem) || INDIVISIBLE_STEMS.has(stem);
}

/** One half must be a listed compound part, so that "pineapple" is not "pine" and "apple". */
function splitCompound(stem: string, wordIndex: WordIndex): string[] | null {
  if (isKnownStem(stem, wordIndex)) return null;
  for (const part of PARTS_BY_PREFIX.get(stem.slice(0, MIN_PART_LENGTH)) ?? []) {
    const tail = stem.slice(part.length);
    if (stem.startsWith(part) && isKeywordHalf(tail, wordIndex)) return [part, tail];
  }
  for (const part of PARTS_BY_SUFFIX.get(stem.slice(-MIN_PART_LENGTH)) ?? []) {
    const head = stem.endsWith(part) ? getStem(stem.slice(0, -part.length)) : '';
    if (isKeywordHalf(head, wordIndex)) return [head, part];
  }
  return null;
}

function getCompoundParts(stem: string, wordIndex: WordIndex): string[] | null {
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
  const isKnown = isKnownStem(stem, wordIndex) || getCompoundParts(stem, wordIndex) !== null;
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
  const hasBreak = BREAK_PATTERN.test(text);
  const repairedTokens: Token[] = [];
  for (const token of hasBreak ? joinBrokenWords(text, tokens, wordIndex) : tokens) {
    const canSplit = token.stem.length >= 2 * MIN_PART_LENGTH;
    const parts = canSplit ? getCompoundParts(token.stem, wordIndex) : null;
    if (parts === null) repairedTokens.push(token);
    else for (const stem of parts) repairedTokens.push({ ...token, stem });
  }
  return repairedTokens;
}
