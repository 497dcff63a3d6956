import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { useCollection } from '@/data';
import { Chip, ChipGroup } from '@/shared/components/Chip';
import { Section } from '@/shared/components/Section';

interface BabyFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  onChange?: (babyId: string) => void;
}

/** Chooses the baby of an entry. It is hidden while there is only one. */
export function BabyField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
}: BabyFieldProps<Values, Output>): ReactNode {
  const babies = useCollection('babies');
  const { field } = useController({ control, name });
  if (babies.length < 2) return null;

  const selectBaby = (babyId: string): void => {
    field.onChange(babyId);
    onChange?.(babyId);
  };

  return (
    <Section title="Which baby?">
      <ChipGroup>
        {babies.map((baby) => (
          <Chip
            key={baby.id}
            role="radio"
            label={baby.name}
            isSelected={baby.id === field.value}
            onPress={() => selectBaby(baby.id)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
