import type { ReactNode } from 'react';

import { getRecentRange, type DateRange } from '@/domain/calendar';
import { Chip, ChipGroup } from '@/shared/components/Chip';
import { Section } from '@/shared/components/Section';
import { DateRangeInputs } from '@/shared/forms/DateRangeInputs';
import { useNow } from '@/shared/hooks/useNow';

const PRESET_DAY_COUNTS = [7, 14, 30, 60];

interface RangeFieldProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
  error: string | undefined;
}

export function RangeField({ range, onChange, error }: RangeFieldProps): ReactNode {
  const now = useNow();
  return (
    <Section title="Dates" error={error}>
      <ChipGroup>
        {PRESET_DAY_COUNTS.map((dayCount) => {
          const preset = getRecentRange(dayCount, now);
          const isSelected =
            preset.startDate === range.startDate && preset.endDate === range.endDate;
          return (
            <Chip
              key={dayCount}
              role="radio"
              label={`${dayCount} days`}
              isSelected={isSelected}
              onPress={() => onChange(preset)}
            />
          );
        })}
      </ChipGroup>
      <DateRangeInputs {...range} onChange={(update) => onChange({ ...range, ...update })} />
    </Section>
  );
}
