import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useCollection } from '@/data';
import { countDaysBetween, toCalendarDate } from '@/domain/calendar';
import { endFactor } from '@/domain/otherFactors';
import type { OtherFactor } from '@/domain/records';
import { useApplyChanges } from '@/modules/editor';
import { openEditor } from '@/modules/timeline';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { ENTRY_TYPES } from '@/shared/diary/entryTypes';
import { OTHER_FACTOR_LABELS } from '@/shared/diary/labels';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useNow } from '@/shared/hooks/useNow';

interface OngoingFactorRowProps {
  factor: OtherFactor;
  /** Given when there are several babies. */
  babyName?: string;
  onEnd: () => void;
}

function OngoingFactorRow({ factor, babyName, onEnd }: OngoingFactorRowProps): ReactNode {
  const applyChanges = useApplyChanges();
  const today = toCalendarDate(useNow());
  const { glyph, tone } = ENTRY_TYPES.otherFactors;
  const label = OTHER_FACTOR_LABELS[factor.type];
  const title = babyName ? `${label} · ${babyName}` : label;
  const dayNumber = Math.max(1, countDaysBetween(factor.startDate, factor.endDate ?? today) + 1);
  const isEnded = factor.endDate !== null;

  const ending = useAsyncAction(async () => {
    onEnd();
    const record = endFactor(factor, today);
    await applyChanges([{ type: 'save', collection: 'otherFactors', record }], `${label} ended`);
  });

  return (
    <View className="flex-row items-center gap-2 rounded-field bg-slateSoft pr-2">
      <Pressable
        role="button"
        onPress={() => openEditor('otherFactors', factor.id)}
        className="flex-1 flex-row items-center gap-2.5 py-2.5 pl-3.5 active:opacity-60"
      >
        <Icon glyph={glyph} color={tone} size={18} />
        <View className="flex-1">
          <AppText variant="control" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color={tone}>
            Day {dayNumber} · left out of Insights
          </AppText>
        </View>
      </Pressable>
      <Button
        label={isEnded ? 'Ended' : 'End'}
        accessibilityLabel={`${isEnded ? 'Ended' : 'End'} ${title}`}
        isDisabled={isEnded}
        variant="secondary"
        size="small"
        onPress={() => void ending.run()}
      />
    </View>
  );
}

/** Every baby's factors that have no end date, each with a button that ends it today. */
export function OngoingFactors(): ReactNode {
  const babies = useCollection('babies');
  const factors = useCollection('otherFactors');
  // A factor ended here keeps its row until Today loses focus, so a double tap cannot end the next.
  const [endedIds, setEndedIds] = useState<string[]>([]);
  useFocusEffect(useCallback(() => () => setEndedIds([]), []));

  const shownFactors = factors.filter(
    ({ id, endDate }) => endDate === null || endedIds.includes(id),
  );
  return babies.flatMap((baby) =>
    shownFactors
      .filter(({ babyId }) => babyId === baby.id)
      .map((factor) => (
        <OngoingFactorRow
          key={factor.id}
          factor={factor}
          babyName={babies.length > 1 ? baby.name : undefined}
          onEnd={() => setEndedIds([...endedIds, factor.id])}
        />
      )),
  );
}
