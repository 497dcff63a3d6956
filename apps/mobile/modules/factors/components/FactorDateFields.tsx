import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { AppText } from '@/shared/components/AppText';
import { Chip, ChipGroup } from '@/shared/components/Chip';
import { Section } from '@/shared/components/Section';
import { DateInput } from '@/shared/forms/DateInput';

import { END_KINDS, type EndKind } from '../factorSchema';
import type { FactorControl } from '../hooks/useFactorEditor';

const END_KIND_LABELS: Record<EndKind, string> = {
  same_day: 'Just that day',
  end_date: 'Until a date',
  ongoing: 'Still going',
};

interface FactorDateFieldsProps {
  control: FactorControl;
}

export function FactorDateFields({ control }: FactorDateFieldsProps): ReactNode {
  // The end date is validated against the other two fields.
  const { field: startDate } = useController({
    control,
    name: 'startDate',
    rules: { deps: 'endDate' },
  });
  const { field: endKind } = useController({
    control,
    name: 'endKind',
    rules: { deps: 'endDate' },
  });
  const { field: endDate, fieldState } = useController({ control, name: 'endDate' });
  return (
    <>
      <Section title="Started">
        <DateInput label="Start date" value={startDate.value} onChange={startDate.onChange} />
      </Section>
      <Section title="How long?" error={fieldState.error?.message}>
        <ChipGroup>
          {END_KINDS.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              label={END_KIND_LABELS[kind]}
              isSelected={kind === endKind.value}
              onPress={() => endKind.onChange(kind)}
            />
          ))}
        </ChipGroup>
        {endKind.value === 'end_date' && (
          <DateInput
            label="End date"
            value={endDate.value}
            minimumDate={startDate.value}
            onChange={endDate.onChange}
          />
        )}
        {endKind.value === 'ongoing' && (
          <AppText variant="secondary">It stays on Today until you end it.</AppText>
        )}
      </Section>
    </>
  );
}
