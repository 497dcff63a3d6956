import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { Credentials } from '@/data';

import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials>;
  passwordAutoComplete: 'new-password' | 'current-password';
  onSubmit: () => void;
}

export function CredentialFields({
  form,
  passwordAutoComplete,
  onSubmit,
}: CredentialFieldsProps): ReactNode {
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        autoComplete={passwordAutoComplete}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
