import type { Diary } from './diary';
import { type Badge, BADGE_CODES, type BadgeCode, type Timestamp } from './records';
import { computeStreaks, hasAnyEntry } from './streaks';

export interface BadgeProgress {
  code: BadgeCode;
  /** From 0 through `targetCount`, which it equals once the badge is earned. */
  count: number;
  targetCount: number;
  earnedAt: Timestamp | null;
}

const TARGET_COUNT_BY_CODE: Record<BadgeCode, number> = {
  first_log: 1,
  streak_7_days: 7,
  streak_30_days: 30,
  meals_50: 50,
  first_export: 1,
};

/** The earliest record of the badge: two offline phones can each save one. */
export function findBadge(diary: Diary, code: BadgeCode): Badge | undefined {
  return diary.badges.find((badge) => badge.code === code);
}

function getCountByCode(diary: Diary, streakDayCount: number): Record<BadgeCode, number> {
  return {
    first_log: hasAnyEntry(diary) ? 1 : 0,
    streak_7_days: streakDayCount,
    streak_30_days: streakDayCount,
    meals_50: diary.meals.length,
    // An export leaves no diary record, so the export itself saves this badge.
    first_export: 0,
  };
}

export function getBadgeProgress(diary: Diary, now: Date): BadgeProgress[] {
  const countByCode = getCountByCode(diary, computeStreaks(diary, now).currentDayCount);
  return BADGE_CODES.map((code) => {
    const targetCount = TARGET_COUNT_BY_CODE[code];
    const earnedAt = findBadge(diary, code)?.earnedAt ?? null;
    const count = earnedAt === null ? Math.min(countByCode[code], targetCount) : targetCount;
    return { code, count, targetCount, earnedAt };
  });
}

/** The badges whose target is met and that have no record yet. */
export function findNewlyEarnedBadgeCodes(diary: Diary, now: Date): BadgeCode[] {
  // The longest streak counts, because a backdated entry can complete one that has since ended.
  const countByCode = getCountByCode(diary, computeStreaks(diary, now).longestDayCount);
  return BADGE_CODES.filter(
    (code) => countByCode[code] >= TARGET_COUNT_BY_CODE[code] && !findBadge(diary, code),
  );
}
