import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSyncSummary } from '@/data';
import { ErrorNotice } from '@/shared/components/Notice';
import { formatEntryCount } from '@/shared/diary/entryText';

import { QuarantineNotice } from './QuarantineNotice';

/** The sync problems that need the user. Being offline is not one of them. */
export function SyncNotice(): ReactNode {
  const { failedChanges, hasQuarantinedData } = useSyncSummary();
  return (
    <>
      {hasQuarantinedData && <QuarantineNotice />}
      {failedChanges.length > 0 && (
        <ErrorNotice
          title={`${formatEntryCount(failedChanges.length)} couldn’t sync`}
          message="Still on this phone. Tap to review."
          onPress={() => router.navigate('/sync-status')}
        />
      )}
    </>
  );
}
