import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useCollection } from '@/data';
import { Chip, ChipGroup } from '@/shared/components/Chip';
import { Section } from '@/shared/components/Section';
import { formatDateWithYear } from '@/shared/format/dates';
import { DateInput } from '@/shared/forms/DateInput';

import type { BabyControl } from '../hooks/useBabyEditor';

interface BirthDateFieldProps {
  control: BabyControl;
}

export function BirthDateField({ control }: BirthDateFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  const youngestBaby = useCollection('babies').at(-1);
  return (
    <Section title="Birth date" error={fieldState.error?.message}>
      <DateInput
        label="Birth date"
        value={field.value}
        onChange={field.onChange}
        formatDate={formatDateWithYear}
      />
      {field.value === null && youngestBaby && (
        <ChipGroup>
          <Chip
            label={`Same day as ${youngestBaby.name}`}
            onPress={() => field.onChange(youngestBaby.birthDate)}
          />
        </ChipGroup>
      )}
    </Section>
  );
}
