import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { PASSWORD_MIN_LENGTH } from '@/domain/limits';
import { IconButton } from '@/shared/components/IconButton';
import type { TextBoxProps } from '@/shared/forms/TextBox';
import { TextField } from '@/shared/forms/TextField';

interface PasswordFieldProps<Values extends FieldValues> extends TextBoxProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  autoComplete: 'new-password' | 'current-password';
}

export function PasswordField<Values extends FieldValues>(
  props: PasswordFieldProps<Values>,
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  const isNewPassword = props.autoComplete === 'new-password';
  return (
    <TextField
      annotation={isNewPassword ? `${PASSWORD_MIN_LENGTH} characters or more` : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <View className="-mr-2.5">
          <IconButton
            glyph={isVisible ? EyeOff : Eye}
            label={isVisible ? 'Hide password' : 'Show password'}
            color="textMuted"
            fill="none"
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...props}
    />
  );
}
