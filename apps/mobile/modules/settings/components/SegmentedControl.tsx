import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { AppText } from '@/shared/components/AppText';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View className="gap-2 py-3.5">
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} className="flex-row rounded-full bg-muted">
        {options.map((option) => (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            className={twMerge(
              'min-h-11 flex-1 items-center justify-center rounded-full border-[1.5px] active:opacity-60',
              option.value === value
                ? 'border-primary bg-primarySoft'
                : 'border-transparent bg-transparent',
            )}
          >
            <AppText
              variant="control"
              color={option.value === value ? 'primary' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
