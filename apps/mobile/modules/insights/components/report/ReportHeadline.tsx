import { router } from 'expo-router';
import Blend from 'lucide-react-native/icons/blend';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Chip, ChipGroup } from '@/shared/components/Chip';
import { Notice } from '@/shared/components/Notice';
import { getSymptomLabel } from '@/shared/diary/labels';
import { SignalBadge } from '@/shared/diary/SignalBadge';

import { getHeadline } from '../../text/headline';
import { formatInlineName, formatTriggerNames } from '../../text/phrases';
import type { TriggerReport } from '../../types';
import { HeadlineText } from '../HeadlineText';

interface ReportHeadlineProps {
  report: TriggerReport;
}

export function ReportHeadline({ report: { stat, symptomType } }: ReportHeadlineProps): ReactNode {
  const { title, explanation } = getHeadline(stat, symptomType);
  const confoundingNames = formatTriggerNames(stat.confoundingTriggers);
  return (
    <View className="gap-2.5">
      {symptomType !== null && (
        <ChipGroup>
          <Chip
            isSelected
            label={`${getSymptomLabel(symptomType)} only`}
            accessibilityLabel={`${getSymptomLabel(symptomType)} only. Show all symptoms`}
            trailingGlyph={X}
            onPress={() => router.setParams({ symptomType: '' })}
          />
        </ChipGroup>
      )}
      <SignalBadge stat={stat} layout="inline" />
      <HeadlineText text={title} />
      <AppText variant="control" weight="medium" color="textMuted">
        {explanation}
      </AppText>
      {stat.confoundingTriggers.length > 0 && (
        <Notice
          tone="amber"
          glyph={Blend}
          title={`Hard to tell apart from ${confoundingNames}`}
          message={`Most days with ${formatInlineName(stat.trigger.name)} also had ${confoundingNames}, so a pattern could belong to any of them.`}
        />
      )}
    </View>
  );
}
