import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { BUILT_IN_SYMPTOM_TYPES } from '@/domain/records';
import { Chip, ChipGroup } from '@/shared/components/Chip';
import { Section } from '@/shared/components/Section';
import { getSymptomLabel } from '@/shared/diary/labels';
import { TextBox } from '@/shared/forms/TextBox';

import type { SymptomControl } from '../hooks/useSymptomEditor';

interface SymptomTypeFieldProps {
  control: SymptomControl;
  customTypes: string[];
}

export function SymptomTypeField({ control, customTypes }: SymptomTypeFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'type' });
  const [isTyping, setIsTyping] = useState(false);

  const selectType = (type: string): void => {
    setIsTyping(false);
    field.onChange(type);
  };
  const startTyping = (): void => {
    setIsTyping(true);
    field.onChange('');
  };

  return (
    <Section title="What did you notice?" error={fieldState.error?.message}>
      <ChipGroup>
        {[...BUILT_IN_SYMPTOM_TYPES, ...customTypes].map((type) => (
          <Chip
            key={type}
            role="radio"
            label={getSymptomLabel(type)}
            isSelected={!isTyping && type === field.value}
            onPress={() => selectType(type)}
          />
        ))}
        {!isTyping && (
          <Chip label="Something else" variant="dashed" glyph={Plus} onPress={startTyping} />
        )}
      </ChipGroup>
      {isTyping && (
        <TextBox
          label="Symptom name"
          placeholder="Name it, like Hiccups"
          autoFocus
          value={field.value}
          onChangeText={field.onChange}
          isInvalid={fieldState.invalid}
        />
      )}
    </Section>
  );
}
