import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ANALYSIS_PERIOD_DAYS, type TriggerStat } from '@/domain/signals';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';

import { formatReactionTime } from '../../text/phrases';

interface FigureTileProps {
  value: string;
  label: string;
}

function FigureTile({ value, label }: FigureTileProps): ReactNode {
  return (
    <Card
      accessible
      aria-label={`${label}: ${value}`}
      variant="filled"
      className="flex-1 gap-0.5 rounded-field p-3"
    >
      <AppText variant="heading" maxFontSizeMultiplier={1.2}>
        {value}
      </AppText>
      <AppText variant="caption" weight="medium" maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </Card>
  );
}

interface KeyFiguresProps {
  stat: TriggerStat;
  medianReactionHours: number | null;
}

export function KeyFigures({ stat, medianReactionHours }: KeyFiguresProps): ReactNode {
  return (
    <View className="flex-row gap-2">
      <FigureTile
        value={medianReactionHours === null ? '–' : formatReactionTime(medianReactionHours)}
        label="Median reaction time"
      />
      <FigureTile
        value={String(stat.exposureCount)}
        label={`Exposures in ${ANALYSIS_PERIOD_DAYS}\u00a0days`}
      />
      <FigureTile value={String(stat.episodes.length)} label="Linked symptoms" />
    </View>
  );
}
