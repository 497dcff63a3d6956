import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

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
  const isDisabledRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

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
