import type { ReactNode } from 'react';

import { useAppData, useSyncSummary } from '@/data';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { formatActionError } from '@/shared/format/errors';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';

import { getSignOutMessage } from '../authText';

interface SignOutSheetProps {
  onClose: () => void;
}

export function SignOutSheet({ onClose }: SignOutSheetProps): ReactNode {
  const { session } = useAppData();
  const { unsyncedCount } = useSyncSummary();
  const { run, isPending, error } = useAsyncAction(session.signOut);
  const isSynced = unsyncedCount === 0;
  return (
    <ConfirmSheet
      pose={isSynced ? 'asleep' : 'offline'}
      title="Sign out?"
      message={getSignOutMessage(unsyncedCount)}
      confirmLabel={isSynced ? 'Yes, sign out' : 'Sign out anyway'}
      confirmVariant={isSynced ? 'primary' : 'destructive'}
      cancelLabel="Stay signed in"
      isLoading={isPending}
      error={error ? formatActionError(error) : undefined}
      onConfirm={() => void run()}
      onCancel={onClose}
    />
  );
}
