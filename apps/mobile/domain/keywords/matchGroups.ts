import type { KeywordMatch, Presence } from './matcher';

export interface MatchGroup {
  triggerId: string;
  /** `contains` when any match of the trigger is. */
  presence: Presence;
  /** The distinct keywords that gave this presence, in text order. */
  keywords: string[];
}

export interface TextSegment {
  text: string;
  /** Empty for text between matches. */
  matches: KeywordMatch[];
}

/** One group per matched trigger, in order of first appearance. */
export function groupMatchesByTrigger(matches: readonly KeywordMatch[]): MatchGroup[] {
  const groupByTriggerId = new Map<string, MatchGroup>();
  for (const { triggerId, presence, keyword } of matches) {
    const group = groupByTriggerId.get(triggerId);
    if (group === undefined || (group.presence === 'mayContain' && presence === 'contains')) {
      groupByTriggerId.set(triggerId, { triggerId, presence, keywords: [keyword] });
    } else if (group.presence === presence && !group.keywords.includes(keyword)) {
      group.keywords.push(keyword);
    }
  }
  return [...groupByTriggerId.values()];
}

/**
 * Cuts `text` into consecutive segments for highlighting. `matches` is ascending by `start`, and
 * overlapping matches share one segment.
 */
export function splitTextByMatches(text: string, matches: readonly KeywordMatch[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of matches) {
    const lastSegment = segments[segments.length - 1];
    if (lastSegment !== undefined && match.start < offset) {
      lastSegment.text += text.slice(offset, match.end);
      lastSegment.matches.push(match);
    } else {
      if (match.start > offset)
        segments.push({ text: text.slice(offset, match.start), matches: [] });
      segments.push({ text: text.slice(match.start, match.end), matches: [match] });
    }
    offset = Math.max(offset, match.end);
  }
  if (offset < text.length) segments.push({ text: text.slice(offset), matches: [] });
  return segments;
}
