import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Merge from 'lucide-react-native/icons/merge';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCollection } from '@/data';
import { canAddTrigger } from '@/domain/customTriggers';
import type { CustomTrigger } from '@/domain/records';
import { UpgradeSheet, usePlan } from '@/modules/subscription';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { IconTile } from '@/shared/components/IconTile';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { formatCount } from '@/shared/format/quantities';

import { useTriggerActions } from '../hooks/useTriggerActions';
import { MergeSheet } from './MergeSheet';

interface TriggerActionListProps {
  trigger: CustomTrigger;
  useCount: number;
}

export function TriggerActionList({ trigger, useCount }: TriggerActionListProps): ReactNode {
  const { setArchived, mergeInto, deleteTrigger } = useTriggerActions(trigger);
  const canRestore = canAddTrigger(useCollection('triggers'), usePlan());
  const [openSheet, setOpenSheet] = useState<'merge' | 'delete' | 'upgrade' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View>
      <RowGroup>
        {trigger.isArchived ? (
          <ListRow
            title="Restore"
            subtitle="Offer it for new foods again"
            leading={<IconTile glyph={ArchiveRestore} tone="green" size={40} />}
            onPress={() => (canRestore ? setArchived(false) : setOpenSheet('upgrade'))}
          />
        ) : (
          <ListRow
            title="Archive"
            subtitle="Stop offering it, keep its history"
            leading={<IconTile glyph={Archive} tone="slate" size={40} />}
            onPress={() => setArchived(true)}
          />
        )}
        <ListRow
          title="Merge"
          subtitle="Move its tags to another trigger"
          leading={<IconTile glyph={Merge} tone="slate" size={40} />}
          onPress={() => setOpenSheet('merge')}
        />
        <ListRow
          title="Delete"
          titleColor="rose"
          subtitle="Remove it and its tags"
          leading={<IconTile glyph={Trash2} tone="rose" size={40} />}
          onPress={useCount > 0 ? () => setOpenSheet('delete') : deleteTrigger}
        />
      </RowGroup>
      {openSheet === 'upgrade' && <UpgradeSheet feature="customTriggers" onClose={closeSheet} />}
      {openSheet === 'merge' && (
        <MergeSheet
          source={trigger}
          useCount={useCount}
          onMerge={(target) => {
            closeSheet();
            mergeInto(target);
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${trigger.name}?`}
          message={`${formatCount(useCount, 'food')} will lose this tag, and its signal will disappear. The foods stay in your diary.`}
          confirmLabel="Delete trigger"
          onConfirm={() => {
            closeSheet();
            deleteTrigger();
          }}
          onCancel={closeSheet}
        />
      )}
    </View>
  );
}
