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

const DELETED_BABY_MESSAGE = 'That baby was deleted on another phone. Choose who this is for.';

interface BabyFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  onChange?: (babyId: string) => void;
}

/** Chooses the baby of an entry. It is hidden while the only baby is already chosen. */
export function BabyField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
}: BabyFieldProps<Values, Output>): ReactNode {
  const babies = useCollection('babies');
  const { field } = useController({ control, name });
  const isBabyDeleted = !babies.some(({ id }) => id === field.value);
  if (babies.length < 2 && !isBabyDeleted) return null;

  const selectBaby = (babyId: string): void => {
    field.onChange(babyId);
    onChange?.(babyId);
  };

  return (
    <Section title="Which baby?" error={isBabyDeleted ? DELETED_BABY_MESSAGE : undefined}>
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
