import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { usePreferences } from '@/data';
import { toCalendarDate } from '@/domain/calendar';
import type { ChainEntry } from '@/domain/signals';
import type { Trigger } from '@/domain/triggers';
import { openEditor } from '@/modules/timeline';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { ENTRY_TYPES } from '@/shared/diary/entryTypes';
import { formatTime, formatWeekdayDate } from '@/shared/format/dates';
import { getSoftColorName } from '@/shared/theme/palettes';
import { useColors } from '@/shared/theme/ThemeScope';

import { describeChainEntry } from '../../text/chainEntry';

interface ChainNodeProps {
  entry: ChainEntry;
  trigger: Trigger;
  babyName: string;
}

/** One entry of the chain. Its date is absolute, so that a screenshot stays true. */
export function ChainNode({ entry, trigger, babyName }: ChainNodeProps): ReactNode {
  const colors = useColors();
  const { volumeUnit } = usePreferences();
  const { glyph, tone } = ENTRY_TYPES[entry.collection];
  const { action, title, detail } = describeChainEntry(entry, { trigger, babyName, volumeUnit });
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens this entry"
      onPress={() => openEditor(entry.collection, entry.record.id)}
      className="flex-row items-center gap-3 rounded-card p-3 active:opacity-70"
      style={{ backgroundColor: colors[getSoftColorName(tone)] }}
    >
      <View
        className="h-11 w-11 items-center justify-center rounded-full"
        style={{ backgroundColor: colors[tone] }}
      >
        <Icon glyph={glyph} color="surface" size={22} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-end gap-2">
          <View className="flex-1">
            <AppText variant="caption" color={tone}>
              {action}
            </AppText>
            <AppText variant="section" numberOfLines={3}>
              {title}
            </AppText>
          </View>
          <View className="items-end self-start pr-1">
            <AppText variant="caption" color={tone} maxFontSizeMultiplier={1.2}>
              {formatWeekdayDate(toCalendarDate(entry.occurredAt))}
            </AppText>
            <AppText variant="section" maxFontSizeMultiplier={1.2}>
              {formatTime(entry.occurredAt)}
            </AppText>
          </View>
        </View>
        {detail ? (
          <AppText variant="secondary" color={tone} numberOfLines={4}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  );
}
