import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useCallback } from 'react';

import { UNDO_TIMEOUT_MS, useAppData } from '@/data';
import type { Change } from '@/domain/changes';
import { WRITE_FAILED_MESSAGE } from '@/shared/format/errors';
import { showToast } from '@/shared/toast/showToast';

// Names no cause: `undo` rejects after a 401 as well as after a failed storage write.
const UNDO_FAILED_MESSAGE = 'Couldn’t undo that, so the change stays.';

type ApplyChanges = (changes: Change[], message: string) => Promise<boolean>;

/**
 * Stores changes and confirms with a haptic and a toast that offers Undo. Resolves to false, after
 * telling the user, when the storage write fails.
 */
export function useApplyChanges(): ApplyChanges {
  const { diary } = useAppData();
  return useCallback(
    async (changes, message) => {
      try {
        const { undo } = await diary.applyChanges(changes);
        const onUndo = (): void => void undo().catch(() => showToast(UNDO_FAILED_MESSAGE));
        showToast(message, { durationMs: UNDO_TIMEOUT_MS, onUndo });
      } catch {
        showToast(WRITE_FAILED_MESSAGE);
        return false;
      }
      void impactAsync(ImpactFeedbackStyle.Light);
      return true;
    },
    [diary],
  );
}
