import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pill from 'lucide-react-native/icons/pill';
import Smile from 'lucide-react-native/icons/smile';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Syringe from 'lucide-react-native/icons/syringe';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { OTHER_FACTOR_TYPES, type OtherFactorType } from '@/domain/records';
import { Chip, ChipGroup } from '@/shared/components/Chip';
import { Section } from '@/shared/components/Section';
import { OTHER_FACTOR_LABELS } from '@/shared/diary/labels';
import type { Glyph } from '@/shared/icons/types';

import type { FactorControl } from '../hooks/useFactorEditor';

const FACTOR_GLYPHS: Record<OtherFactorType, Glyph> = {
  vaccine: Syringe,
  teething: Smile,
  illness: Thermometer,
  developmental_leap: Sparkles,
  medication: Pill,
  other: Ellipsis,
};

interface FactorTypeFieldProps {
  control: FactorControl;
}

export function FactorTypeField({ control }: FactorTypeFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'type' });
  return (
    <Section title="What else was going on?" error={fieldState.error?.message}>
      <ChipGroup>
        {OTHER_FACTOR_TYPES.map((type) => (
          <Chip
            key={type}
            role="radio"
            label={OTHER_FACTOR_LABELS[type]}
            glyph={FACTOR_GLYPHS[type]}
            isSelected={type === field.value}
            onPress={() => field.onChange(type)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
