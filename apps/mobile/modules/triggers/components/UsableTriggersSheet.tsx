import { useState, type ReactNode } from 'react';

import { useCollection } from '@/data';
import { buildPinChanges, FREE_CUSTOM_TRIGGERS_MAX_COUNT } from '@/domain/customTriggers';
import { useApplyChanges } from '@/modules/editor';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Sheet } from '@/shared/components/Sheet';
import { TriggerTile } from '@/shared/diary/TriggerTile';
import { toggleItem } from '@/shared/toggleItem';

import { useUsableTriggers } from '../hooks/useUsableTriggers';

interface UsableTriggersSheetProps {
  onClose: () => void;
}

function getSaveLabel(missingCount: number): string {
  if (missingCount > 0) return `Choose ${missingCount} more`;
  return missingCount < 0 ? `Clear ${-missingCount} to continue` : 'Use these';
}

/** Chooses the custom triggers that stay usable on the free plan. */
export function UsableTriggersSheet({ onClose }: UsableTriggersSheetProps): ReactNode {
  const customTriggers = useCollection('triggers');
  const applyChanges = useApplyChanges();
  const [selectedIds, setSelectedIds] = useState(useUsableTriggers().map(({ id }) => id));
  const missingCount = FREE_CUSTOM_TRIGGERS_MAX_COUNT - selectedIds.length;

  const toggleTrigger = (id: string): void => setSelectedIds(toggleItem(selectedIds, id));
  const saveSelection = (): void => {
    onClose();
    void applyChanges(buildPinChanges(customTriggers, selectedIds), 'Your choice is saved');
  };

  return (
    <Sheet title={`Choose ${FREE_CUSTOM_TRIGGERS_MAX_COUNT} to keep using`} onClose={onClose}>
      <AppText color="textMuted" className="-mt-2 text-center">
        You can swap at any time.
      </AppText>
      <RowGroup>
        {customTriggers
          .filter(({ isArchived }) => !isArchived)
          .map((trigger) => (
            <ListRow
              key={trigger.id}
              role="checkbox"
              title={trigger.name}
              isSelected={selectedIds.includes(trigger.id)}
              leading={<TriggerTile trigger={trigger} size={36} />}
              onPress={() => toggleTrigger(trigger.id)}
            />
          ))}
      </RowGroup>
      <Button
        label={getSaveLabel(missingCount)}
        isDisabled={missingCount !== 0}
        onPress={saveSelection}
      />
    </Sheet>
  );
}
