import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { WeeklySeverity } from '@/domain/signals';
import { AppText } from '@/shared/components/AppText';

import { summarizeSeverityTrend } from '../../text/trendSummary';
import { TitledCard } from '../TitledCard';
import { SEVERITY_CHART_HEIGHT_PX, SeverityChart } from './SeverityChart';

interface SeverityTrendCardProps {
  weeks: WeeklySeverity[];
}

export function SeverityTrendCard({ weeks }: SeverityTrendCardProps): ReactNode {
  const [chartWidth, setChartWidth] = useState(0);
  return (
    <TitledCard title="Severity trend" annotation="weekly average">
      <View
        aria-hidden
        style={{ height: SEVERITY_CHART_HEIGHT_PX, pointerEvents: 'none' }}
        onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
      >
        {chartWidth > 0 && <SeverityChart weeks={weeks} width={chartWidth} />}
      </View>
      <AppText variant="secondary">{summarizeSeverityTrend(weeks)}</AppText>
    </TitledCard>
  );
}
