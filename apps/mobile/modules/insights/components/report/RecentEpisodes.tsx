import type { ReactNode } from 'react';

import { Button } from '@/shared/components/Button';
import { DividedList } from '@/shared/components/DividedList';
import { Section } from '@/shared/components/Section';

import { openReportPage } from '../../navigation';
import type { TriggerReport } from '../../types';
import { EpisodeRow } from './EpisodeRow';

const MAX_ROW_COUNT = 5;

interface RecentEpisodesProps {
  report: TriggerReport;
}

export function RecentEpisodes({ report }: RecentEpisodesProps): ReactNode {
  const { episodes } = report.stat;
  return (
    <Section
      title="Linked episodes"
      description={
        episodes.length === 0
          ? 'None so far. A symptom that follows an exposure will appear here.'
          : 'Tap one to follow its trail, from food to symptom.'
      }
    >
      <DividedList>
        {episodes.slice(0, MAX_ROW_COUNT).map((episode) => (
          <EpisodeRow key={episode.symptom.id} report={report} episode={episode} />
        ))}
      </DividedList>
      {episodes.length > MAX_ROW_COUNT && (
        <Button
          label={`See all ${episodes.length}`}
          variant="secondary"
          size="small"
          onPress={() => openReportPage('/episodes', report)}
        />
      )}
    </Section>
  );
}
