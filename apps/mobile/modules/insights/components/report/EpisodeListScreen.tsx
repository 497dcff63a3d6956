import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { AppText } from '@/shared/components/AppText';
import { Divider } from '@/shared/components/Divider';
import { StackPage } from '@/shared/components/StackPage';
import { formatCount } from '@/shared/format/quantities';

import { useTriggerReport } from '../../hooks/useTriggerReport';
import { formatInlineName, getSymptomNoun } from '../../text/phrases';
import { MissingReportPage } from '../MissingReportPage';
import { EpisodeRow } from './EpisodeRow';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 24 };

export function EpisodeListScreen(): ReactNode {
  const report = useTriggerReport();
  if (!report) return <MissingReportPage />;

  const { episodes, trigger } = report.stat;
  const typeText = report.symptomType === null ? '' : ` of ${getSymptomNoun(report.symptomType)}`;
  return (
    <StackPage title="Linked episodes" isScrollable={false}>
      <FlashList
        data={episodes}
        keyExtractor={(episode) => episode.symptom.id}
        renderItem={({ item }) => <EpisodeRow report={report} episode={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <AppText variant="secondary" className="py-2">
            {formatCount(episodes.length, 'episode')}
            {typeText} followed {formatInlineName(trigger.name)}. Linked means close in time, not
            caused.
          </AppText>
        }
        contentContainerStyle={CONTENT_STYLE}
      />
    </StackPage>
  );
}
