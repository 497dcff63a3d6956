import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { toCalendarDate } from '@/domain/calendar';
import type { Episode, Exposure } from '@/domain/signals';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { IconTile } from '@/shared/components/IconTile';
import { ListRow } from '@/shared/components/ListRow';
import { formatFoodNames } from '@/shared/diary/entryText';
import { ENTRY_TYPES } from '@/shared/diary/entryTypes';
import { getSymptomLabel } from '@/shared/diary/labels';
import { formatShortDate } from '@/shared/format/dates';

import { openReportPage } from '../../navigation';
import { formatReactionTime } from '../../text/phrases';
import type { TriggerReport } from '../../types';

function describeExposure(exposure: Exposure): string {
  switch (exposure.source) {
    case 'nursing':
      return exposure.meal.name;
    case 'bottle':
      return 'a bottle';
    case 'solids':
      return formatFoodNames(exposure.solidFeed.foods);
  }
}

interface EpisodeRowProps {
  report: TriggerReport;
  episode: Episode;
}

export function EpisodeRow({ report, episode }: EpisodeRowProps): ReactNode {
  const { symptom, exposure, reactionHours } = episode;
  const { glyph, tone } = ENTRY_TYPES.symptoms;
  return (
    <ListRow
      title={getSymptomLabel(symptom.type)}
      subtitle={`${formatReactionTime(reactionHours)} after ${describeExposure(exposure)}`}
      leading={<IconTile glyph={glyph} tone={tone} />}
      trailing={
        <View className="flex-row items-center gap-1">
          <AppText variant="secondary">
            {formatShortDate(toCalendarDate(symptom.startedAt))}
          </AppText>
          <Icon glyph={ChevronRight} color="textMuted" size={18} />
        </View>
      }
      onPress={() => openReportPage('/episode', report, symptom.id)}
    />
  );
}
