import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { addKeywords } from '@/domain/customTriggers';
import { IconButton } from '@/shared/components/IconButton';
import { FieldError } from '@/shared/forms/FieldError';
import { TextBox } from '@/shared/forms/TextBox';

import type { TriggerForm } from '../triggerSchema';

const COMMIT_PATTERN = /[,;\n]/;

interface KeywordInputProps {
  form: TriggerForm;
}

export function KeywordInput({ form }: KeywordInputProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'keywordText' });

  const updateText = (text: string): void => {
    if (fieldState.invalid) form.clearErrors('keywordText');
    onChange(text);
  };

  const commitText = (text: string): void => {
    const { keywords, rejectedText, error } = addKeywords(form.getValues('keywords'), text);
    form.setValue('keywords', keywords, { shouldDirty: true });
    updateText(rejectedText);
    if (error) form.setError('keywordText', { message: error.message });
  };

  const handleChangeText = (text: string): void => {
    // Rejected items stay in the field with their commas; deleting from them must not commit.
    if (text.length > value.length && COMMIT_PATTERN.test(text)) commitText(text);
    else updateText(text);
  };

  // Multiline, because a single-line input drops the line breaks of a pasted list.
  return (
    <>
      <TextBox
        ref={ref}
        label="New keywords"
        placeholder="Type one, or paste a list"
        multiline
        autoFocus
        autoCapitalize="none"
        value={value}
        onChangeText={handleChangeText}
        isInvalid={fieldState.invalid}
        trailing={
          <IconButton
            glyph={Plus}
            label="Add keyword"
            color="primary"
            fill="primarySoft"
            onPress={() => commitText(value)}
          />
        }
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
