import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useTriggerCreation } from '@/modules/triggers';
import { IconTile } from '@/shared/components/IconTile';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';

export function NewTriggerRow(): ReactNode {
  const { start, sheet } = useTriggerCreation();
  return (
    <>
      <RowGroup>
        <ListRow
          title="Suspect another food?"
          subtitle="Add your own trigger and check it against your diary."
          leading={<IconTile glyph={Plus} tone="green" />}
          onPress={start}
        />
      </RowGroup>
      {sheet}
    </>
  );
}
