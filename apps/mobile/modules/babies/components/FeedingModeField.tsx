import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { toCalendarDate } from '@/domain/calendar';
import type { Baby, FeedingModePeriod } from '@/domain/records';
import { Chip, ChipGroup } from '@/shared/components/Chip';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Section } from '@/shared/components/Section';
import { FEEDING_MODE_LABELS } from '@/shared/diary/labels';
import { formatDateWithYear } from '@/shared/format/dates';
import { DateInput } from '@/shared/forms/DateInput';
import { FeedingModeCards } from '@/shared/forms/FeedingModeCards';
import { useNow } from '@/shared/hooks/useNow';

import { isModeChanged } from '../babySchema';
import type { BabyControl } from '../hooks/useBabyEditor';

interface ModeStartFieldProps {
  control: BabyControl;
}

function ModeStartField({ control }: ModeStartFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'modeStartDate' });
  const birthDate = useWatch({ control, name: 'birthDate' });
  const presets = [
    { label: 'Today', date: toCalendarDate(useNow()) },
    { label: 'Since birth', date: birthDate },
  ];
  return (
    <Section
      title="Since when?"
      description="The days before it stay as they were in Insights."
      error={fieldState.error?.message}
    >
      <ChipGroup>
        {presets.map(({ label, date }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={date === field.value}
            onPress={() => field.onChange(date)}
          />
        ))}
      </ChipGroup>
      <DateInput
        label="Changed on"
        value={field.value}
        minimumDate={birthDate ?? undefined}
        onChange={field.onChange}
        formatDate={formatDateWithYear}
      />
    </Section>
  );
}

interface ModeHistoryProps {
  periods: FeedingModePeriod[];
}

function ModeHistory({ periods }: ModeHistoryProps): ReactNode {
  return (
    <Section title="Feeding so far">
      <RowGroup>
        {periods.map(({ startDate, mode }, index) => (
          <ListRow
            key={startDate}
            title={FEEDING_MODE_LABELS[mode]}
            subtitle={`From ${index === 0 ? 'birth' : formatDateWithYear(startDate)}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

interface FeedingModeFieldProps {
  control: BabyControl;
  /** Undefined for a new baby, whose mode applies from birth. */
  baby: Baby | undefined;
}

export function FeedingModeField({ control, baby }: FeedingModeFieldProps): ReactNode {
  const { field, fieldState } = useController({
    control,
    name: 'feedingMode',
    rules: { deps: 'modeStartDate' },
  });
  const periods = baby?.feedingModePeriods ?? [];
  return (
    <>
      <Section title="Feeding" error={fieldState.error?.message}>
        <FeedingModeCards value={field.value} onChange={field.onChange} />
      </Section>
      {baby && isModeChanged(baby, field.value) && <ModeStartField control={control} />}
      {periods.length > 1 && <ModeHistory periods={periods} />}
    </>
  );
}
