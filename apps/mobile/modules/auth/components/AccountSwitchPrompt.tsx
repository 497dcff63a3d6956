import type { ReactNode } from 'react';

import { useSyncSummary } from '@/data';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorNotice } from '@/shared/components/Notice';
import { formatActionError } from '@/shared/format/errors';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';

import { getSignOutMessage } from '../authText';

interface AccountSwitchPromptProps {
  email: string;
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

export function AccountSwitchPrompt({
  email,
  onConfirm,
  onCancel,
}: AccountSwitchPromptProps): ReactNode {
  const { unsyncedCount } = useSyncSummary();
  const { run, isPending, error } = useAsyncAction(onConfirm);
  return (
    <EmptyState
      size="small"
      pose="search"
      title="Switch to another account?"
      message={`This link is for ${email}. Switching signs you out first. ${getSignOutMessage(unsyncedCount)}`}
    >
      {error && <ErrorNotice message={formatActionError(error)} />}
      <Button label="Stay signed in" isDisabled={isPending} onPress={onCancel} />
      <Button
        label="Switch account"
        variant="secondary"
        isLoading={isPending}
        onPress={() => void run()}
      />
    </EmptyState>
  );
}
