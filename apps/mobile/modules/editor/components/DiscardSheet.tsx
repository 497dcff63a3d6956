import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/shared/components/ConfirmSheet';

import type { DiscardGuard } from '../hooks/useDiscardGuard';

interface DiscardSheetProps {
  guard: DiscardGuard;
}

export function DiscardSheet({ guard }: DiscardSheetProps): ReactNode {
  if (!guard.isConfirming) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={guard.confirm}
      onCancel={guard.cancel}
    />
  );
}
