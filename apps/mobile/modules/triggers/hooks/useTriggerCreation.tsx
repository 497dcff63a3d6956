import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { createId, useCollection } from '@/data';
import { canAddTrigger } from '@/domain/customTriggers';
import { UpgradeSheet, usePlan } from '@/modules/subscription';

import { creationListeners } from '../creationListeners';

interface TriggerCreation {
  /** Opens the editor above the current screen, or the upgrade sheet at the plan's limit. */
  start: () => void;
  sheet: ReactNode;
}

/** `onCreated` also receives an existing trigger that the user chose instead of a duplicate. */
export function useTriggerCreation(onCreated?: (triggerId: string) => void): TriggerCreation {
  const canAdd = canAddTrigger(useCollection('triggers'), usePlan());
  const [listenerId] = useState(createId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    if (onCreated) creationListeners.set(listenerId, onCreated);
    return () => void creationListeners.delete(listenerId);
  }, [listenerId, onCreated]);

  const start = (): void => {
    Keyboard.dismiss();
    setIsSheetOpen(!canAdd);
    if (canAdd) router.navigate({ pathname: '/trigger', params: { listenerId } });
  };
  // After a purchase in the sheet, closing it continues to the editor.
  const closeSheet = canAdd ? start : (): void => setIsSheetOpen(false);

  return {
    start,
    sheet: isSheetOpen && <UpgradeSheet feature="customTriggers" onClose={closeSheet} />,
  };
}
