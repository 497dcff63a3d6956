import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/shared/components/AppText';

import { openReportPage } from '../../navigation';
import { explainMissingComparison } from '../../text/headline';
import type { TriggerReport } from '../../types';
import { TriggerSummary } from './TriggerSummary';

interface TriggerRowProps {
  report: TriggerReport;
}

export function TriggerRow({ report }: TriggerRowProps): ReactNode {
  const { stat } = report;
  const reason = stat.signal === 'insufficient' ? null : explainMissingComparison(stat);
  return (
    <Pressable
      role="button"
      onPress={() => openReportPage('/report', report)}
      className="gap-1.5 py-3 active:opacity-60"
    >
      <TriggerSummary stat={stat} />
      {reason !== null && (
        <AppText variant="secondary" className="pl-14">
          {reason}
        </AppText>
      )}
    </Pressable>
  );
}
