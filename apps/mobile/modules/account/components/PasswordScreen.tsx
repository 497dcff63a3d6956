import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useAccount, useAppData } from '@/data';
import { newPasswordFormSchema, PasswordField, SubmitButton, useFormRequest } from '@/modules/auth';
import { PageHeading } from '@/shared/components/PageHeading';
import { StackPage } from '@/shared/components/StackPage';
import { closeScreen } from '@/shared/navigation';
import { showToast } from '@/shared/toast/showToast';

export function PasswordScreen(): ReactNode {
  const { session } = useAppData();
  const { hasPassword } = useAccount();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(newPasswordFormSchema),
    defaultValues: { password: '' },
  });
  const request = useFormRequest(form, ['password'], async ({ password }) => {
    await session.setPassword(password);
    showToast('Password saved');
    // The user may have left during a slow request, and another screen must not close.
    if (navigation.isFocused()) closeScreen();
  });
  return (
    <StackPage title="Password" footer={<SubmitButton label="Save password" request={request} />}>
      <PageHeading
        title={hasPassword ? 'Set a new password' : 'Set a password'}
        message="You stay signed in here. Any other phone is signed out, and keeps its entries until you sign in there again."
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        autoComplete="new-password"
        onSubmitEditing={request.submit}
      />
    </StackPage>
  );
}
