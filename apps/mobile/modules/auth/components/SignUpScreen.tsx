import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useAppData, type Credentials } from '@/data';
import { TRIAL_LENGTH_DAYS } from '@/domain/plan';
import { Button } from '@/shared/components/Button';
import { PageHeading } from '@/shared/components/PageHeading';
import { StackPage } from '@/shared/components/StackPage';

import { signUpFormSchema } from '../credentialSchemas';
import { useFormRequest } from '../hooks/useFormRequest';
import { CredentialFields } from './CredentialFields';
import { SubmitButton } from './SubmitButton';

export function SignUpScreen(): ReactNode {
  const { session } = useAppData();
  const form = useForm<Credentials>({
    resolver: zodResolver(signUpFormSchema),
    defaultValues: { email: '', password: '' },
  });
  const request = useFormRequest(form, ['email', 'password'], session.signUp);
  return (
    <StackPage
      title="Create account"
      footer={<SubmitButton label="Start my free trial" request={request} />}
    >
      <PageHeading
        title="Start your diary"
        message={`Everything is free for ${TRIAL_LENGTH_DAYS} days, with no card. Logging and insights stay free after that.`}
      />
      <CredentialFields form={form} passwordAutoComplete="new-password" onSubmit={request.submit} />
      <Button
        label="I already have an account"
        variant="text"
        size="small"
        onPress={() =>
          router.replace({ pathname: '/sign-in', params: { email: form.getValues('email') } })
        }
      />
    </StackPage>
  );
}
