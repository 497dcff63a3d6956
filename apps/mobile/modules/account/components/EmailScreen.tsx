import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useAccount, useAppData } from '@/data';
import {
  EmailField,
  emailFormSchema,
  formatLinkSentMessage,
  SubmitButton,
  useFormRequest,
} from '@/modules/auth';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { PageHeading } from '@/shared/components/PageHeading';
import { StackPage } from '@/shared/components/StackPage';
import { closeScreen } from '@/shared/navigation';

/** Corrects an unconfirmed address, or mails it a new link. */
export function EmailScreen(): ReactNode {
  const { session } = useAppData();
  const account = useAccount();
  const [isSent, setIsSent] = useState(false);
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: account.email },
  });
  const request = useFormRequest(form, ['email'], async ({ email }) => {
    setIsSent(false);
    await session.changeEmail(email);
    setIsSent(true);
  });

  if (account.isEmailConfirmed) {
    return (
      <StackPage title="Email" footer={<Button label="Done" onPress={closeScreen} />}>
        <EmptyState pose="celebrating" title="Your email is confirmed" message={account.email} />
      </StackPage>
    );
  }
  return (
    <StackPage title="Email" footer={<SubmitButton label="Send a new link" request={request} />}>
      <PageHeading
        title="Is this address right?"
        message="Sign-in links go here, so whoever reads this inbox can open your diary. Fix any typo, then confirm it."
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={request.submit}
      />
      {isSent && (
        <Notice
          role="alert"
          tone="green"
          glyph={MailCheck}
          title="Check your email"
          message={formatLinkSentMessage(account.email)}
        />
      )}
    </StackPage>
  );
}
