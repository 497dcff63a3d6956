import type { NursingFeed, NursingSide } from './records';

const DEFAULT_NURSING_MINUTES = 15;

const NEXT_SIDES: Record<NursingSide, NursingSide> = { left: 'right', right: 'left', both: 'both' };

export function findLastNursingFeed(
  feeds: readonly NursingFeed[],
  babyId: string,
): NursingFeed | undefined {
  return feeds.findLast((feed) => feed.babyId === babyId);
}

/** The side that `lastFeed` did not use, and its duration. */
export function suggestNursingFeed(
  lastFeed: NursingFeed | undefined,
): Pick<NursingFeed, 'side' | 'minutes'> {
  if (!lastFeed) return { side: 'left', minutes: DEFAULT_NURSING_MINUTES };
  return { side: NEXT_SIDES[lastFeed.side], minutes: lastFeed.minutes };
}
