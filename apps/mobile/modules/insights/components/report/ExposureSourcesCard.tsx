import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ExposureSource } from '@/domain/signals';
import { AppText } from '@/shared/components/AppText';
import { IconTile } from '@/shared/components/IconTile';
import { ENTRY_TYPES } from '@/shared/diary/entryTypes';

import { TitledCard } from '../TitledCard';

const SOURCES = [
  { source: 'nursing', label: 'Nursing', entryType: ENTRY_TYPES.nursingFeeds },
  { source: 'bottle', label: 'Bottle', entryType: ENTRY_TYPES.bottleFeeds },
  { source: 'solids', label: 'Solids', entryType: ENTRY_TYPES.solidFeeds },
] as const;

interface ExposureSourcesCardProps {
  countBySource: Record<ExposureSource, number>;
}

export function ExposureSourcesCard({ countBySource }: ExposureSourcesCardProps): ReactNode {
  return (
    <TitledCard title="Exposures came by">
      <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-3">
        {SOURCES.map(({ source, label, entryType }) => (
          <View
            key={source}
            accessible
            aria-label={`Exposures by ${source}: ${countBySource[source]}`}
            className="flex-row items-center gap-1.5"
          >
            <IconTile glyph={entryType.glyph} tone={entryType.tone} size={30} />
            <View>
              <AppText variant="section">{countBySource[source]}</AppText>
              <AppText variant="caption" weight="medium">
                {label}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </TitledCard>
  );
}
