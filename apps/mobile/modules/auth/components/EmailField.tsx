import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import type { TextBoxProps } from '@/shared/forms/TextBox';
import { TextField } from '@/shared/forms/TextField';

interface EmailFieldProps<Values extends FieldValues> extends Omit<TextBoxProps, 'label'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function EmailField<Values extends FieldValues>(props: EmailFieldProps<Values>): ReactNode {
  return (
    <TextField
      label="Email"
      placeholder="name@example.com"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS offers a saved password only beside a field of this type.
      textContentType="username"
      {...props}
    />
  );
}
