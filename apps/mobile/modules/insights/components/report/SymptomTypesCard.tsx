import type { ReactNode } from 'react';

import type { SymptomTypeCount } from '@/domain/signals';
import { getSymptomLabel } from '@/shared/diary/labels';

import { LabeledBar } from '../LabeledBar';
import { TitledCard } from '../TitledCard';

interface SymptomTypesCardProps {
  counts: SymptomTypeCount[];
}

export function SymptomTypesCard({ counts }: SymptomTypesCardProps): ReactNode {
  const maxCount = Math.max(...counts.map(({ count }) => count));
  return (
    <TitledCard title="Symptoms by type">
      {counts.map(({ type, count }) => (
        <LabeledBar
          key={type}
          label={getSymptomLabel(type)}
          value={String(count)}
          fraction={count / maxCount}
          color="lilac"
        />
      ))}
    </TitledCard>
  );
}
