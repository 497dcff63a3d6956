import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { useAppData, useSyncSummary } from '@/data';
import { QuarantineNotice } from '@/modules/sync';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { PageHeading } from '@/shared/components/PageHeading';
import { StackPage } from '@/shared/components/StackPage';
import { formatInlineDayAndTime } from '@/shared/format/dates';
import { useNow } from '@/shared/hooks/useNow';

import { describeSync } from '../syncText';
import { FailedChangeCard } from './FailedChangeCard';

export function SyncStatusScreen(): ReactNode {
  const { syncNow } = useAppData();
  const summary = useSyncSummary();
  const now = useNow();
  const { failedChanges, hasQuarantinedData, isSyncing, lastSyncedAt } = summary;
  const { pose, title, message } = describeSync(summary);
  const footer = (
    <>
      {lastSyncedAt !== null && (
        <AppText variant="secondary" className="text-center">
          Last connected {formatInlineDayAndTime(lastSyncedAt, now)}
        </AppText>
      )}
      <Button
        label="Sync now"
        variant="secondary"
        glyph={RefreshCw}
        isLoading={isSyncing}
        onPress={() => void syncNow()}
      />
    </>
  );
  return (
    <StackPage title="Sync status" footer={footer}>
      {hasQuarantinedData && <QuarantineNotice />}
      {failedChanges.length === 0 ? (
        <EmptyState pose={pose} title={title} message={message} />
      ) : (
        <PageHeading title={title} message={message} />
      )}
      {failedChanges.map((failedChange) => (
        <FailedChangeCard key={failedChange.id} failedChange={failedChange} />
      ))}
    </StackPage>
  );
}
