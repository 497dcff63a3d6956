import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ApiError } from '@/data';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';

export interface FormRequest {
  submit: () => void;
  isPending: boolean;
  /** A failure that concerns no single field. */
  error: Error | null;
}

/** Validates `form` and calls `sendRequest`. A refusal of one of `fieldNames` shows at that field. */
export function useFormRequest<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  fieldNames: FieldPath<Values>[],
  sendRequest: (values: Values) => Promise<void>,
): FormRequest {
  const sendValues = async (values: Values): Promise<void> => {
    Keyboard.dismiss();
    try {
      await sendRequest(values);
    } catch (error) {
      const fields = error instanceof ApiError ? error.fields : {};
      const refusedNames = fieldNames.filter((name) => name in fields);
      if (refusedNames.length === 0) throw error;
      for (const name of refusedNames) form.setError(name, { message: fields[name]?.[0] });
    }
  };
  const { run, isPending, error } = useAsyncAction(() => form.handleSubmit(sendValues)());
  return { submit: () => void run(), isPending, error };
}
