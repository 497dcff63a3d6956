import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { SEVERITIES } from '@/domain/symptoms';
import { AppText } from '@/shared/components/AppText';
import { Section } from '@/shared/components/Section';
import { getSeverityLabel } from '@/shared/diary/labels';

import type { SymptomControl } from '../hooks/useSymptomEditor';

interface SeverityOptionProps {
  severity: number;
  isSelected: boolean;
  onPress: () => void;
}

function SeverityOption({ severity, isSelected, onPress }: SeverityOptionProps): ReactNode {
  const label = getSeverityLabel(severity);
  return (
    <Pressable
      role="radio"
      aria-label={`${severity}, ${label}`}
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-1 items-center gap-1.5 active:opacity-60"
    >
      <View
        className={twMerge(
          'h-[60px] w-full items-center justify-center rounded-[18px]',
          isSelected ? 'bg-rose' : 'bg-muted',
        )}
      >
        <AppText variant="heading" color={isSelected ? 'surface' : 'text'}>
          {severity}
        </AppText>
      </View>
      <AppText variant="caption" color="text" maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </Pressable>
  );
}

interface SeverityFieldProps {
  control: SymptomControl;
}

export function SeverityField({ control }: SeverityFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'severity' });
  return (
    <Section title="How strong?" error={fieldState.error?.message}>
      <View className="flex-row gap-2">
        {SEVERITIES.map((severity) => (
          <SeverityOption
            key={severity}
            severity={severity}
            isSelected={severity === field.value}
            onPress={() => field.onChange(severity)}
          />
        ))}
      </View>
    </Section>
  );
}
