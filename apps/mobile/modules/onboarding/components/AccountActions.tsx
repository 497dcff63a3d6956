import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '@/data';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';

interface AccountActionsProps {
  onSignOut: () => void;
}

/** Sign-out and account deletion for a user who has no baby yet, and so cannot open Settings. */
export function AccountActions({ onSignOut }: AccountActionsProps): ReactNode {
  const { email } = useAccount();
  return (
    <View className="-mb-5 mt-auto">
      <AppText variant="secondary" className="text-center">
        Signed in as {email}
      </AppText>
      <View className="flex-row flex-wrap justify-center">
        <Button label="Sign out" variant="text" size="small" onPress={onSignOut} />
        <Button
          label="Delete account"
          variant="text"
          size="small"
          onPress={() => router.navigate('/delete-account')}
        />
      </View>
    </View>
  );
}
