import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { Section } from '@/shared/components/Section';

import { TextBox, type TextBoxProps } from './TextBox';

interface TextFieldProps<Values extends FieldValues, Output> extends TextBoxProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  annotation?: string;
}

/** A form's text input, with its label above and its error below. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  annotation,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Section title={inputProps.label} annotation={annotation} error={fieldState.error?.message}>
      <TextBox
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </Section>
  );
}
