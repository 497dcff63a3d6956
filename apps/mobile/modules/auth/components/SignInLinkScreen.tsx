import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useAppData } from '@/data';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { PageHeading } from '@/shared/components/PageHeading';
import { StackPage } from '@/shared/components/StackPage';

import { formatLinkSentMessage } from '../authText';
import { emailFormSchema } from '../credentialSchemas';
import { useFormRequest } from '../hooks/useFormRequest';
import { EmailField } from './EmailField';
import { SubmitButton } from './SubmitButton';

const TITLE = 'Sign in by email';

export function SignInLinkScreen(): ReactNode {
  const { session } = useAppData();
  const { email: initialEmail = '' } = useLocalSearchParams<{ email?: string }>();
  const [sentLink, setSentLink] = useState<{ email: string; isResent: boolean } | null>(null);
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const request = useFormRequest(form, ['email'], async ({ email }) => {
    await session.requestLink(email);
    setSentLink({ email, isResent: sentLink !== null });
  });

  if (!sentLink) {
    return (
      <StackPage title={TITLE} footer={<SubmitButton label="Send link" request={request} />}>
        <PageHeading
          title="No password needed"
          message="We’ll email you a link that signs you in. You can set a new password in Settings afterward."
        />
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="send"
          onSubmitEditing={request.submit}
        />
      </StackPage>
    );
  }

  const footer = (
    <>
      {sentLink.isResent && !request.isPending && !request.error && (
        <Notice role="alert" tone="green" glyph={MailCheck} message="A new link is on its way." />
      )}
      <SubmitButton label="Send again" variant="secondary" request={request} />
      <Button label="Use a different email" variant="text" onPress={() => setSentLink(null)} />
    </>
  );
  return (
    <StackPage title={TITLE} footer={footer}>
      <EmptyState
        pose="welcome"
        title="Check your email"
        message={formatLinkSentMessage(sentLink.email)}
      >
        <AppText variant="secondary" className="text-center">
          Nothing yet? Look in your spam folder.
        </AppText>
      </EmptyState>
    </StackPage>
  );
}
