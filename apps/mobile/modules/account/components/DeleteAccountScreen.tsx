import BookX from 'lucide-react-native/icons/book-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';

import { useAccount, useAppData } from '@/data';
import { usePlan } from '@/modules/subscription';
import { Button } from '@/shared/components/Button';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { IconTile } from '@/shared/components/IconTile';
import { ListRow } from '@/shared/components/ListRow';
import { ErrorNotice, Notice } from '@/shared/components/Notice';
import { PageHeading } from '@/shared/components/PageHeading';
import { RowGroup } from '@/shared/components/RowGroup';
import { StackPage } from '@/shared/components/StackPage';
import { formatActionError } from '@/shared/format/errors';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';

export function DeleteAccountScreen(): ReactNode {
  const { session } = useAppData();
  const account = useAccount();
  const isPro = usePlan() === 'pro';
  const [isConfirming, setIsConfirming] = useState(false);
  const { run, isPending, error } = useAsyncAction(session.deleteAccount);
  // The request cannot be withdrawn, so "Keep my account" must not stay on screen during it.
  const handleConfirm = (): void => {
    setIsConfirming(false);
    void run();
  };
  const footer = (
    <>
      {error && <ErrorNotice message={formatActionError(error)} />}
      <Button
        label="Delete my account"
        variant="destructive"
        isLoading={isPending}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
  return (
    <>
      <StackPage title="Delete account" footer={footer}>
        <PageHeading
          title="This erases everything"
          message="If you want a copy for your care provider, export your diary first."
        />
        {isPro && (
          <Notice
            tone="amber"
            glyph={CreditCard}
            title="Cancel Pro in your app store"
            message="Deleting your account doesn’t stop the subscription."
          />
        )}
        <RowGroup>
          <ListRow
            leading={<IconTile glyph={BookX} tone="rose" />}
            title="Your whole diary"
            subtitle="Every baby, entry, photo, favorite and custom trigger."
          />
          <ListRow
            leading={<IconTile glyph={Smartphone} tone="rose" />}
            title="On your phones"
            subtitle="This one now, and any other that is signed in when it next connects."
          />
          <ListRow
            leading={<IconTile glyph={Server} tone="rose" />}
            title="On our servers"
            subtitle="Locked right away, and erased within 30 days."
          />
        </RowGroup>
      </StackPage>
      {isConfirming && (
        <ConfirmSheet
          title="Delete your account for good?"
          message={`The diary of ${account.email} can’t be brought back.`}
          confirmLabel="Delete forever"
          cancelLabel="Keep my account"
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
