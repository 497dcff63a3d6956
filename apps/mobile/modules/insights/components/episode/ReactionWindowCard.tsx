import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Episode, type ExposureSource, REACTION_WINDOW_BY_SOURCE } from '@/domain/signals';
import { AppText } from '@/shared/components/AppText';
import { formatLagInterval } from '@/shared/diary/signalText';

import { formatReactionTime } from '../../text/phrases';
import { TitledCard } from '../TitledCard';

const SOURCE_NOUNS: Record<ExposureSource, string> = {
  nursing: 'the meal',
  bottle: 'the bottle',
  solids: 'solids',
};

const TICK_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

interface ReactionWindowCardProps {
  episode: Episode;
}

/** Marks the symptom's start on the reaction window of its exposure. */
export function ReactionWindowCard({ episode }: ReactionWindowCardProps): ReactNode {
  const { source } = episode.exposure;
  const reactionWindow = REACTION_WINDOW_BY_SOURCE[source];
  const toPercent = (hours: number): `${number}%` => `${(100 * hours) / reactionWindow.endHours}%`;
  return (
    <TitledCard title="Why it’s linked">
      <View aria-hidden className="gap-1">
        <View className="mx-2.5 h-7 justify-center">
          <View className="h-0.5 bg-border" />
          <View
            className="absolute right-0 h-4 rounded bg-roseSoft"
            style={{ left: toPercent(reactionWindow.startHours) }}
          />
          <View
            className="absolute -ml-0.5 h-7 w-1 rounded-full bg-rose"
            style={{ left: toPercent(episode.reactionHours) }}
          />
        </View>
        <View className="flex-row justify-between">
          {TICK_FRACTIONS.map((fraction) => (
            <AppText key={fraction} variant="caption" weight="medium">
              {Math.round(fraction * reactionWindow.endHours)} h
            </AppText>
          ))}
        </View>
      </View>
      <AppText variant="secondary">
        Symptoms are linked {formatLagInterval(reactionWindow)} after {SOURCE_NOUNS[source]}. This
        one began after {formatReactionTime(episode.reactionHours)}.
      </AppText>
    </TitledCard>
  );
}
