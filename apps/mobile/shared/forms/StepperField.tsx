import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { parseDecimal } from '@/domain/text';
import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { ChipScroller } from '@/shared/components/ChipScroller';
import { IconButton } from '@/shared/components/IconButton';
import { Section } from '@/shared/components/Section';
import { FONT_FAMILIES } from '@/shared/theme/fonts';
import { useColors, useThemeName } from '@/shared/theme/ThemeScope';

export interface StepperPreset {
  label: string;
  text: string;
}

interface StepperFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  unit: string;
  step: number;
  inputMode: 'numeric' | 'decimal';
  presets: StepperPreset[];
}

/** A large number that can be typed, stepped to the next multiple of `step`, or set by a preset. */
export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  unit,
  step,
  inputMode,
  presets,
}: StepperFieldProps<Values, Output>): ReactNode {
  const colors = useColors();
  const themeName = useThemeName();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const amount = parseDecimal(value) || 0;
  const decrement = (): void => {
    if (amount > step) onChange(String((Math.ceil(amount / step) - 1) * step));
  };
  const increment = (): void => onChange(String((Math.floor(amount / step) + 1) * step));

  return (
    <Section title={label} error={fieldState.error?.message}>
      <View
        className="flex-row items-center gap-2 rounded-card border-[1.5px] bg-muted px-4 py-2"
        style={{ borderColor: fieldState.invalid ? colors.rose : colors.muted }}
      >
        <IconButton
          glyph={Minus}
          label={`${step} ${unit} less`}
          fill="surface"
          onPress={decrement}
        />
        <View className="flex-1 items-center pb-1">
          <TextInput
            ref={ref}
            aria-label={`${label} in ${unit}`}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            inputMode={inputMode}
            selectTextOnFocus
            placeholder="0"
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            keyboardAppearance={themeName}
            maxFontSizeMultiplier={1.2}
            className="min-h-[52px] w-full p-0"
            style={{
              fontSize: 40,
              fontFamily: FONT_FAMILIES.bold,
              color: colors.text,
              textAlign: 'center',
              outlineWidth: 0,
              outlineStyle: 'solid',
            }}
          />
          <AppText aria-hidden variant="control" color="textMuted">
            {unit}
          </AppText>
        </View>
        <IconButton
          glyph={Plus}
          label={`${step} ${unit} more`}
          fill="surface"
          onPress={increment}
        />
      </View>
      <ChipScroller>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={Number(preset.text) === amount}
            onPress={() => onChange(preset.text)}
          />
        ))}
      </ChipScroller>
    </Section>
  );
}
