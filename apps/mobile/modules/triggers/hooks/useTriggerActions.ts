import { useNavigation } from 'expo-router';

import { useDiary } from '@/data';
import type { Change } from '@/domain/changes';
import type { CustomTrigger } from '@/domain/records';
import { buildTriggerDeletionChanges, buildTriggerMergeChanges } from '@/domain/triggerChanges';
import type { Trigger } from '@/domain/triggers';
import { useApplyChanges } from '@/modules/editor';
import { closeScreen } from '@/shared/navigation';

interface TriggerActions {
  setArchived: (isArchived: boolean) => void;
  mergeInto: (target: Trigger) => void;
  deleteTrigger: () => void;
}

export function useTriggerActions(trigger: CustomTrigger): TriggerActions {
  const diary = useDiary();
  const navigation = useNavigation();
  const applyChanges = useApplyChanges();

  const applyAndClose = async (changes: Change[], message: string): Promise<void> => {
    // After a double tap, the first write has already closed this screen.
    if ((await applyChanges(changes, message)) && navigation.isFocused()) closeScreen();
  };

  return {
    setArchived: (isArchived) => {
      const record = { ...trigger, isArchived, isPinned: false };
      void applyChanges(
        [{ type: 'save', collection: 'triggers', record }],
        `${trigger.name} ${isArchived ? 'archived' : 'restored'}`,
      );
    },
    mergeInto: (target) =>
      void applyAndClose(
        buildTriggerMergeChanges(diary, trigger.id, target.id),
        `${trigger.name} merged into ${target.name}`,
      ),
    deleteTrigger: () =>
      void applyAndClose(buildTriggerDeletionChanges(diary, trigger.id), `${trigger.name} deleted`),
  };
}
