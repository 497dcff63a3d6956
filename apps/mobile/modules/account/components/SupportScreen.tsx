import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useAccount } from '@/data';
import { SubmitButton } from '@/modules/auth';
import { DiscardSheet, useDiscardGuard } from '@/modules/editor';
import { UpgradeSheet, usePlan } from '@/modules/subscription';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Notice } from '@/shared/components/Notice';
import { PageHeading } from '@/shared/components/PageHeading';
import { StackPage } from '@/shared/components/StackPage';
import { TextField } from '@/shared/forms/TextField';
import { closeScreen } from '@/shared/navigation';

import { useSupportForm } from '../hooks/useSupportForm';

const TITLE = 'Priority support';

export function SupportScreen(): ReactNode {
  const { email } = useAccount();
  const plan = usePlan();
  const { control, request, isSent, hasUnsentText } = useSupportForm();
  const discardGuard = useDiscardGuard(hasUnsentText);
  const [isUpgradeOpen, setIsUpgradeOpen] = useState(false);

  if (isSent) {
    return (
      <StackPage title={TITLE} footer={<Button label="Done" onPress={closeScreen} />}>
        <EmptyState pose="celebrating" title="Message sent" message={`We’ll reply to ${email}.`} />
      </StackPage>
    );
  }

  const openUpgrade = (): void => {
    Keyboard.dismiss();
    setIsUpgradeOpen(true);
  };
  // The plan can end while the user writes, so only sending is locked.
  const footer =
    plan === 'free' ? (
      <Button label="Upgrade to send" onPress={openUpgrade} />
    ) : (
      <SubmitButton label="Send message" request={request} />
    );
  return (
    <>
      <StackPage title={TITLE} footer={footer}>
        <PageHeading title="How can we help?" message={`We’ll reply to ${email}.`} />
        <TextField
          control={control}
          name="message"
          label="Message"
          placeholder="What happened, or what would you like to know?"
          multiline
        />
        <Notice
          tone="slate"
          glyph={Siren}
          message="We can help with the app, but not with medical questions. For those, contact your baby’s clinician."
        />
      </StackPage>
      <DiscardSheet guard={discardGuard} />
      {isUpgradeOpen && <UpgradeSheet feature="support" onClose={() => setIsUpgradeOpen(false)} />}
    </>
  );
}
