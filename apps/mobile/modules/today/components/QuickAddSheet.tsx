import type { ReactNode } from 'react';

import type { EntryCollection } from '@/domain/entries';
import { openEditor } from '@/modules/timeline';
import { Sheet } from '@/shared/components/Sheet';

import { QuickAddGrid } from './QuickAddGrid';

interface QuickAddSheetProps {
  onClose: () => void;
}

export function QuickAddSheet({ onClose }: QuickAddSheetProps): ReactNode {
  const handleSelect = (collection: EntryCollection): void => {
    onClose();
    openEditor(collection);
  };
  return (
    <Sheet title="What would you like to log?" onClose={onClose}>
      <QuickAddGrid onSelect={handleSelect} />
    </Sheet>
  );
}
