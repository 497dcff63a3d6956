import type { ReactNode } from 'react';

import { MIN_EXPOSURE_COUNT } from '@/domain/signals';
import { formatShortDate } from '@/shared/format/dates';

import type { TriggerReport } from '../../types';
import { LabeledBar } from '../LabeledBar';
import { ShareComparison } from '../ShareComparison';
import { TitledCard } from '../TitledCard';

interface ComparisonCardProps {
  report: TriggerReport;
}

/** The two shares, or the progress toward them while the signal is insufficient. */
export function ComparisonCard({ report }: ComparisonCardProps): ReactNode {
  const { stat, baby, symptomType } = report;
  const { startDate, endDate } = report.insights.period;
  return (
    <TitledCard
      title={`${baby.name}’s days`}
      annotation={`${formatShortDate(startDate)} to ${formatShortDate(endDate)}`}
    >
      {stat.signal === 'insufficient' ? (
        <LabeledBar
          label="Exposures so far"
          value={`${stat.exposureCount} of ${MIN_EXPOSURE_COUNT}`}
          fraction={stat.exposureCount / MIN_EXPOSURE_COUNT}
          color="slate"
        />
      ) : (
        <ShareComparison stat={stat} symptomType={symptomType} />
      )}
    </TitledCard>
  );
}
