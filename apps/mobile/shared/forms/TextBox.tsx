import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/shared/components/AppText';
import { FONT_FAMILIES } from '@/shared/theme/fonts';
import { useColors, useThemeName } from '@/shared/theme/ThemeScope';

export interface TextBoxProps extends Omit<TextInputProps, 'style' | 'className'> {
  /** The accessible name. */
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A filled text input with no visible label. */
export function TextBox({
  label,
  isInvalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactNode {
  const colors = useColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.muted;
  return (
    <View
      className="flex-row items-center gap-2 rounded-field border-[1.5px] bg-muted px-3.5"
      style={{ borderColor: isInvalid ? colors.rose : validBorderColor }}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        keyboardAppearance={themeName}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className="min-w-0 flex-1 px-0 py-3"
        style={{
          minHeight: inputProps.multiline ? 104 : 49,
          fontSize: 16,
          fontFamily: FONT_FAMILIES.medium,
          color: colors.text,
          outlineWidth: 0,
          outlineStyle: 'solid',
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
