import { useRef } from 'react';

import { createId } from '@/data';
import { buildMealFromFavorite } from '@/domain/favorites';
import type { Favorite } from '@/domain/records';
import { useApplyChanges } from '@/modules/editor';
import { useServices } from '@/services/ServicesContext';

const DOUBLE_TAP_INTERVAL_MS = 1500;

/** Logs a favorite as a meal eaten now. A double tap logs it once. */
export function useLogFavorite(): (favorite: Favorite) => Promise<void> {
  const { clock } = useServices();
  const applyChanges = useApplyChanges();
  const lastLogRef = useRef<{ favoriteId: string; timeMs: number } | null>(null);

  return async (favorite) => {
    const now = clock.getNow();
    const lastLog = lastLogRef.current;
    const isDoubleTap =
      lastLog?.favoriteId === favorite.id &&
      Math.abs(now.getTime() - lastLog.timeMs) < DOUBLE_TAP_INTERVAL_MS;
    if (isDoubleTap) return;

    lastLogRef.current = { favoriteId: favorite.id, timeMs: now.getTime() };
    const record = buildMealFromFavorite(favorite, createId(), now.toISOString());
    const isLogged = await applyChanges(
      [{ type: 'save', collection: 'meals', record }],
      `${favorite.name} logged`,
    );
    if (!isLogged) lastLogRef.current = null;
  };
}
