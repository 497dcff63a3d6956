import { useEffect, useRef } from 'react';

import { createId, useAppData, useDiary, useSession } from '@/data';
import { findNewlyEarnedBadgeCodes } from '@/domain/badges';
import type { Change } from '@/domain/changes';
import type { BadgeCode } from '@/domain/records';
import { useServices } from '@/services/ServicesContext';

/** Saves each badge as soon as the diary meets its target. */
export function useBadgeAwards(): void {
  const { clock } = useServices();
  const appData = useAppData();
  const isSignedIn = useSession().status === 'signedIn';
  const diary = useDiary();
  const savingCodesRef = useRef(new Set<BadgeCode>());

  useEffect(() => {
    if (!isSignedIn) return;
    const now = clock.getNow();
    const savingCodes = savingCodesRef.current;
    for (const code of findNewlyEarnedBadgeCodes(diary, now)) {
      if (savingCodes.has(code)) continue;
      savingCodes.add(code);
      const record = { id: createId(), code, earnedAt: now.toISOString() };
      const change: Change = { type: 'save', collection: 'badges', record };
      // After a failed write, the next change of the diary awards the badge again.
      appData.diary.applyChanges([change]).catch(() => savingCodes.delete(code));
    }
  }, [appData, clock, diary, isSignedIn]);
}
