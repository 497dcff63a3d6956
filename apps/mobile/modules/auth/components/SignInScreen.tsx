import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useAppData, type Credentials } from '@/data';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { PageHeading } from '@/shared/components/PageHeading';
import { StackPage } from '@/shared/components/StackPage';

import { signInFormSchema } from '../credentialSchemas';
import { useFormRequest } from '../hooks/useFormRequest';
import { CredentialFields } from './CredentialFields';
import { SubmitButton } from './SubmitButton';

export function SignInScreen(): ReactNode {
  const { session } = useAppData();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForm<Credentials>({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email, password: '' },
  });
  const request = useFormRequest(form, ['email', 'password'], session.signIn);
  const openLinkScreen = (): void =>
    router.navigate({ pathname: '/sign-in-link', params: { email: form.getValues('email') } });
  return (
    <StackPage title="Sign in" footer={<SubmitButton label="Sign in" request={request} />}>
      <PageHeading title="Welcome back" message="Your diary is where you left it." />
      <CredentialFields
        form={form}
        passwordAutoComplete="current-password"
        onSubmit={request.submit}
      />
      <Card variant="filled">
        <AppText variant="secondary" className="text-center">
          Forgot your password, or never set one?
        </AppText>
        <Button
          label="Email me a link"
          variant="secondary"
          size="small"
          glyph={Mail}
          onPress={openLinkScreen}
        />
      </Card>
    </StackPage>
  );
}
