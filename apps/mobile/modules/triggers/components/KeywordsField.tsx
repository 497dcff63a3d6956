import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chip, ChipGroup } from '@/shared/components/Chip';
import { Section } from '@/shared/components/Section';

import type { TriggerForm } from '../triggerSchema';
import { KeywordInput } from './KeywordInput';

interface KeywordsFieldProps {
  form: TriggerForm;
}

export function KeywordsField({ form }: KeywordsFieldProps): ReactNode {
  const { field } = useController({ control: form.control, name: 'keywords' });
  const [isInputVisible, setIsInputVisible] = useState(false);
  return (
    <Section
      title="Keywords"
      annotation="the name counts too"
      description="We look for these in food names and on labels."
    >
      <ChipGroup>
        {field.value.map((keyword) => (
          <Chip
            key={keyword}
            label={keyword}
            accessibilityLabel={`Remove ${keyword}`}
            isSelected
            trailingGlyph={X}
            onPress={() => field.onChange(field.value.filter((other) => other !== keyword))}
          />
        ))}
        {!isInputVisible && (
          <Chip
            label="Add"
            accessibilityLabel="Add keywords"
            variant="dashed"
            glyph={Plus}
            onPress={() => setIsInputVisible(true)}
          />
        )}
      </ChipGroup>
      {isInputVisible && <KeywordInput form={form} />}
    </Section>
  );
}
