import Calculator from 'lucide-react-native/icons/calculator';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { summarizeEpisodes } from '@/domain/signals';
import { IconButton } from '@/shared/components/IconButton';
import { IconTile } from '@/shared/components/IconTile';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { StackPage } from '@/shared/components/StackPage';

import { useTriggerReport } from '../../hooks/useTriggerReport';
import { openReportPage } from '../../navigation';
import { Disclaimer } from '../Disclaimer';
import { MissingReportPage } from '../MissingReportPage';
import { ComparisonCard } from './ComparisonCard';
import { ExposureSourcesCard } from './ExposureSourcesCard';
import { KeyFigures } from './KeyFigures';
import { RecentEpisodes } from './RecentEpisodes';
import { ReportHeadline } from './ReportHeadline';
import { SeverityTrendCard } from './SeverityTrendCard';
import { SymptomTypesCard } from './SymptomTypesCard';

export function TriggerReportScreen(): ReactNode {
  const report = useTriggerReport();
  if (!report) return <MissingReportPage />;

  const { stat, insights } = report;
  const summary = summarizeEpisodes(stat.episodes, insights.period);
  const openMethod = (): void => openReportPage('/method', report);
  return (
    <StackPage
      title={stat.trigger.name}
      action={<IconButton glyph={Info} label="About this signal" onPress={openMethod} />}
    >
      <ReportHeadline report={report} />
      <View className="gap-3">
        <ComparisonCard report={report} />
        <KeyFigures stat={stat} medianReactionHours={summary.medianReactionHours} />
        {stat.episodes.length > 0 && (
          <>
            <SeverityTrendCard weeks={summary.weeklySeverities} />
            <SymptomTypesCard counts={summary.symptomTypeCounts} />
          </>
        )}
        <ExposureSourcesCard countBySource={stat.exposureCountBySource} />
      </View>
      <RecentEpisodes report={report} />
      <RowGroup>
        <ListRow
          title="How this is calculated"
          subtitle="Step by step, with your own numbers"
          leading={<IconTile glyph={Calculator} tone="slate" />}
          onPress={openMethod}
        />
      </RowGroup>
      <Disclaimer />
    </StackPage>
  );
}
