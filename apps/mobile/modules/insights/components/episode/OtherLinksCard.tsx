import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { TriggerTag } from '@/shared/diary/TriggerTag';

import type { TriggerReport } from '../../types';
import { TitledCard } from '../TitledCard';

interface OtherLinksCardProps {
  report: TriggerReport;
  symptomId: string;
}

/** The other triggers that link the same symptom. Without them, one chain would read as proof. */
export function OtherLinksCard({ report, symptomId }: OtherLinksCardProps): ReactNode {
  const otherStats = report.insights.stats.filter(
    (stat) => stat !== report.stat && stat.episodes.some(({ symptom }) => symptom.id === symptomId),
  );
  if (otherStats.length === 0) return null;
  return (
    <TitledCard title="Also before this symptom">
      <View className="flex-row flex-wrap gap-1.5">
        {otherStats.map(({ trigger }) => (
          <TriggerTag key={trigger.id} trigger={trigger} />
        ))}
      </View>
      <AppText variant="secondary">
        The timing fits more than one food, and it may be none of them.
      </AppText>
    </TitledCard>
  );
}
