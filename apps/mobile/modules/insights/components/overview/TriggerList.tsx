import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { DividedList } from '@/shared/components/DividedList';

import type { Analysis } from '../../types';
import { FeaturedCard } from './FeaturedCard';
import { TriggerRow } from './TriggerRow';

interface TriggerListProps {
  analysis: Analysis;
}

function TriggerListContent({ analysis }: TriggerListProps): ReactNode {
  const reports = analysis.insights.stats.map((stat) => ({ ...analysis, stat }));
  return (
    <View className="gap-2">
      {reports
        .filter(({ stat }) => stat.isFeatured)
        .map((report) => (
          <FeaturedCard key={report.stat.trigger.id} report={report} />
        ))}
      <DividedList>
        {reports
          .filter(({ stat }) => !stat.isFeatured)
          .map((report) => (
            <TriggerRow key={report.stat.trigger.id} report={report} />
          ))}
      </DividedList>
    </View>
  );
}

// `analysis` keeps its identity while the tab is hidden, so a save elsewhere renders no row.
export const TriggerList = memo(TriggerListContent);
