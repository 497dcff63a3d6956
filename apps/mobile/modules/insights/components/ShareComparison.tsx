import type { ReactNode } from 'react';

import type { DayShare, TriggerStat } from '@/domain/signals';
import { AppText } from '@/shared/components/AppText';
import { SIGNAL_TONES } from '@/shared/diary/SignalBadge';
import { formatDayShare, formatLagInterval } from '@/shared/diary/signalText';

import { formatInlineName, getSymptomNoun } from '../text/phrases';
import { LabeledBar } from './LabeledBar';

function getFraction({ symptomDayCount, dayCount }: DayShare): number {
  return dayCount === 0 ? 0 : symptomDayCount / dayCount;
}

interface ShareComparisonProps {
  stat: TriggerStat;
  symptomType: string | null;
}

/** The two compared shares, as counts. */
export function ShareComparison({ stat, symptomType }: ShareComparisonProps): ReactNode {
  return (
    <>
      <AppText variant="secondary">
        Followed by {getSymptomNoun(symptomType)} {formatLagInterval(stat.lagInterval)} later
      </AppText>
      <LabeledBar
        label={`Days with ${formatInlineName(stat.trigger.name)}`}
        value={formatDayShare(stat.exposureShare)}
        fraction={getFraction(stat.exposureShare)}
        color={SIGNAL_TONES[stat.signal]}
      />
      <LabeledBar
        label="Days without"
        value={formatDayShare(stat.nonExposureShare)}
        fraction={getFraction(stat.nonExposureShare)}
        color="textMuted"
      />
    </>
  );
}
