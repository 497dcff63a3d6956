import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { buildExposureChain, type Episode } from '@/domain/signals';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackPage } from '@/shared/components/StackPage';
import { getSymptomLabel } from '@/shared/diary/labels';
import { closeScreen } from '@/shared/navigation';

import { useTriggerReport } from '../../hooks/useTriggerReport';
import { formatInlineName, formatReactionTime } from '../../text/phrases';
import type { TriggerReport } from '../../types';
import { Disclaimer } from '../Disclaimer';
import { HeadlineText } from '../HeadlineText';
import { ExposureChain } from './ExposureChain';
import { OtherLinksCard } from './OtherLinksCard';
import { ReactionWindowCard } from './ReactionWindowCard';

const PAGE_TITLE = 'Episode trail';

function formatEpisodeTitle({ stat, baby }: TriggerReport, episode: Episode): string {
  const name = formatInlineName(stat.trigger.name);
  const exposureText = {
    nursing: `you had ${name}`,
    bottle: `a bottle traced to ${name}`,
    solids: `${baby.name} had ${name}`,
  }[episode.exposure.source];
  const reactionTime = formatReactionTime(episode.reactionHours);
  return `${getSymptomLabel(episode.symptom.type)}, ${reactionTime} after ${exposureText}`;
}

export function EpisodeScreen(): ReactNode {
  const { symptomId } = useLocalSearchParams<{ symptomId?: string }>();
  const report = useTriggerReport();
  const episode = report?.stat.episodes.find(({ symptom }) => symptom.id === symptomId);
  if (!report || !episode) {
    return (
      <StackPage title={PAGE_TITLE}>
        <EmptyState
          pose="search"
          title="This episode is no longer linked"
          message="An entry in its trail was changed or deleted."
        >
          <Button label="Go back" variant="secondary" onPress={closeScreen} />
        </EmptyState>
      </StackPage>
    );
  }

  return (
    <StackPage title={PAGE_TITLE}>
      <View className="gap-1">
        <HeadlineText text={formatEpisodeTitle(report, episode)} />
        <AppText variant="secondary">This shows the order of events, not the cause.</AppText>
      </View>
      <ExposureChain
        entries={buildExposureChain(report.diary, episode)}
        trigger={report.stat.trigger}
        babyName={report.baby.name}
      />
      <View className="gap-3">
        <ReactionWindowCard episode={episode} />
        <OtherLinksCard report={report} symptomId={episode.symptom.id} />
      </View>
      <Disclaimer />
    </StackPage>
  );
}
