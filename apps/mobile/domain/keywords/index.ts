export { containsTrigger, findCustomTriggerMatches, findKeywordMatches } from './matcher';
export type { KeywordMatch, KeywordSource, Presence } from './matcher';
export { groupMatchesByTrigger, splitTextByMatches } from './matchGroups';
export type { MatchGroup, TextSegment } from './matchGroups';
export { getKeywordKey } from './tokens';
export { getBuiltInKeywords } from './vocabulary/builtIn';
