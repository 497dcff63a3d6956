import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import type { TextBoxProps } from './TextBox';
import { TextField } from './TextField';

interface BabyNameFieldProps<Values extends FieldValues, Output> extends Omit<
  TextBoxProps,
  'label'
> {
  control: Control<Values, unknown, Output>;
  /** A field validated by `babyNameSchema`. */
  name: FieldPathByValue<Values, string>;
}

export function BabyNameField<Values extends FieldValues, Output>(
  props: BabyNameFieldProps<Values, Output>,
): ReactNode {
  return (
    <TextField
      label="Baby’s name"
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
