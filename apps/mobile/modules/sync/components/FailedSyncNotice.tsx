import type { ReactNode } from 'react';

import { useSyncSummary } from '@/data';
import { ErrorNotice } from '@/shared/components/Notice';
import { closeScreen } from '@/shared/navigation';

import { FailedChangeActions } from './FailedChangeActions';

interface FailedSyncNoticeProps {
  recordId: string;
  /** The actions apply to the stored version, so they would omit the form's changes. */
  isFormDirty: boolean;
}

/** Tells an editor's user why the server refused the record. */
export function FailedSyncNotice({ recordId, isFormDirty }: FailedSyncNoticeProps): ReactNode {
  const failedChange = useSyncSummary().failedChanges.find(({ id }) => id === recordId);
  if (!failedChange) return null;
  return (
    <ErrorNotice title="This couldn’t sync" message={failedChange.message}>
      <FailedChangeActions
        failedChange={failedChange}
        isDisabled={isFormDirty}
        onRemoved={closeScreen}
      />
    </ErrorNotice>
  );
}
