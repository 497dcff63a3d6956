import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useCollection } from '@/data';
import { ANALYSIS_PERIOD_DAYS } from '@/domain/signals';
import { buildTriggerIndex } from '@/domain/triggers';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackPage } from '@/shared/components/StackPage';
import { closeScreen } from '@/shared/navigation';

/** For a route whose trigger has no exposure in the period, or no longer exists. */
export function MissingReportPage(): ReactNode {
  const { triggerId = '' } = useLocalSearchParams<{ triggerId?: string }>();
  const trigger = buildTriggerIndex(useCollection('triggers')).get(triggerId);
  return (
    <StackPage title={trigger?.name ?? 'Report'}>
      <EmptyState
        pose="search"
        title="Nothing to report"
        message={
          trigger
            ? `There are no exposures in the last ${ANALYSIS_PERIOD_DAYS} days.`
            : 'This trigger was deleted or merged into another.'
        }
      >
        <Button label="Go back" variant="secondary" onPress={closeScreen} />
      </EmptyState>
    </StackPage>
  );
}
