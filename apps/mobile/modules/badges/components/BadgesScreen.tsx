import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDiary } from '@/data';
import { getBadgeProgress, type BadgeProgress } from '@/domain/badges';
import { toCalendarDate } from '@/domain/calendar';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconTile } from '@/shared/components/IconTile';
import { ListRow } from '@/shared/components/ListRow';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { RowGroup } from '@/shared/components/RowGroup';
import { SelectionMark } from '@/shared/components/SelectionMark';
import { StackPage } from '@/shared/components/StackPage';
import { formatDateWithYear } from '@/shared/format/dates';
import { useNow } from '@/shared/hooks/useNow';

import { BADGE_TYPES } from '../badgeTypes';

interface BadgeRowProps {
  progress: BadgeProgress;
}

function BadgeRow({ progress: { code, count, targetCount, earnedAt } }: BadgeRowProps): ReactNode {
  const { name, description, glyph, tone } = BADGE_TYPES[code];
  const tile = <IconTile glyph={glyph} tone={earnedAt ? tone : 'slate'} size={52} />;
  if (earnedAt) {
    return (
      <ListRow
        title={name}
        subtitle={`Earned ${formatDateWithYear(toCalendarDate(earnedAt))}`}
        leading={tile}
        trailing={<SelectionMark shape="radio" isSelected />}
      />
    );
  }
  return (
    <ListRow title={name} subtitle={description} leading={tile}>
      <View className="flex-row items-center gap-3 pt-1">
        <View className="flex-1">
          <ProgressBar fraction={count / targetCount} color={tone} />
        </View>
        <AppText variant="caption">
          {count} of {targetCount}
        </AppText>
      </View>
    </ListRow>
  );
}

export function BadgesScreen(): ReactNode {
  const badges = getBadgeProgress(useDiary(), useNow());
  const earnedCount = badges.filter(({ earnedAt }) => earnedAt).length;
  return (
    <StackPage title="Badges">
      <Card variant="filled" className="px-0">
        <EmptyState
          size="small"
          pose={earnedCount > 0 ? 'celebrating' : 'welcome'}
          title={`${earnedCount} of ${badges.length} earned`}
          message="Once you earn a badge, it stays. Missing a day is okay."
        />
      </Card>
      <RowGroup>
        {badges.map((progress) => (
          <BadgeRow key={progress.code} progress={progress} />
        ))}
      </RowGroup>
    </StackPage>
  );
}
