import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chip, ChipGroup } from '@/shared/components/Chip';
import { Section } from '@/shared/components/Section';
import { TextBox } from '@/shared/forms/TextBox';

import type { SolidsForm } from '../hooks/useSolidsEditor';

const AMOUNT_PRESETS = ['A taste', 'A few spoons', 'A full serving'];

interface AmountFieldProps {
  control: SolidsForm['control'];
}

export function AmountField({ control }: AmountFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'amount' });
  return (
    <Section title="Amount" annotation="optional" error={fieldState.error?.message}>
      <TextBox
        ref={ref}
        label="Amount"
        placeholder="Like 2 teaspoons"
        returnKeyType="done"
        value={value}
        onChangeText={onChange}
        isInvalid={fieldState.invalid}
      />
      <ChipGroup>
        {AMOUNT_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={preset}
            isSelected={preset === value}
            onPress={() => onChange(preset)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
