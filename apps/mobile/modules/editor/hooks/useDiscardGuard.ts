import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import { useAppData } from '@/data';
import { showToast } from '@/shared/toast/showToast';

const FORM_LOST_MESSAGE = 'You were signed out, so what you were entering wasn’t saved.';
const FORM_LOST_TOAST_DURATION_MS = 6000;

export interface DiscardGuard {
  isConfirming: boolean;
  confirm: () => void;
  cancel: () => void;
  /** Lets the screen close without a question, after its form was saved. */
  disable: () => void;
}

/** Asks before the close button, a swipe or Android's back button discards a changed form. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const { stores } = useAppData();
  const isDisabledRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  // A 401 removes the route without a navigation action, so `usePreventRemove` cannot block it.
  useEffect(() => {
    if (!isDirty) return;
    return stores.session.subscribe(({ status }) => {
      if (status !== 'signedOut' || isDisabledRef.current) return;
      showToast(FORM_LOST_MESSAGE, { durationMs: FORM_LOST_TOAST_DURATION_MS });
    });
  }, [isDirty, stores]);

  return {
    isConfirming: blockedAction !== null,
    confirm: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancel: () => setBlockedAction(null),
    disable: () => {
      isDisabledRef.current = true;
    },
  };
}
