import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';

import { openReportPage } from '../../navigation';
import { formatTriggerNames } from '../../text/phrases';
import type { TriggerReport } from '../../types';
import { ShareComparison } from '../ShareComparison';
import { TriggerSummary } from './TriggerSummary';

interface FeaturedCardProps {
  report: TriggerReport;
}

export function FeaturedCard({ report }: FeaturedCardProps): ReactNode {
  const { stat, symptomType } = report;
  return (
    <Pressable
      role="button"
      onPress={() => openReportPage('/report', report)}
      className="active:opacity-70"
    >
      <Card variant="filled">
        <TriggerSummary stat={stat} />
        <ShareComparison stat={stat} symptomType={symptomType} />
        {stat.confoundingTriggers.length > 0 && (
          <AppText variant="secondary" color="amber">
            Hard to tell apart from {formatTriggerNames(stat.confoundingTriggers)}.
          </AppText>
        )}
        <View className="flex-row items-center gap-1 pt-1">
          <AppText variant="control" weight="bold" color="primary">
            See the report
          </AppText>
          <Icon glyph={ChevronRight} color="primary" size={16} />
        </View>
      </Card>
    </Pressable>
  );
}
