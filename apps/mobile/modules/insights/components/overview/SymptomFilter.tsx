import type { ReactNode } from 'react';

import { Chip } from '@/shared/components/Chip';
import { ChipScroller } from '@/shared/components/ChipScroller';
import { getSymptomLabel } from '@/shared/diary/labels';

interface SymptomFilterProps {
  types: string[];
  selectedType: string | null;
  onSelect: (type: string | null) => void;
}

export function SymptomFilter({ types, selectedType, onSelect }: SymptomFilterProps): ReactNode {
  return (
    <ChipScroller>
      <Chip
        role="radio"
        label="All symptoms"
        isSelected={selectedType === null}
        onPress={() => onSelect(null)}
      />
      {types.map((type) => (
        <Chip
          key={type}
          role="radio"
          label={getSymptomLabel(type)}
          isSelected={type === selectedType}
          onPress={() => onSelect(type)}
        />
      ))}
    </ChipScroller>
  );
}
