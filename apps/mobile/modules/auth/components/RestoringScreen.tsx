import { useState, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ApiError, useAppData, useSession } from '@/data';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useColors } from '@/shared/theme/ThemeScope';

import { SignOutSheet } from './SignOutSheet';

const STORAGE_ERROR_MESSAGE =
  'This phone’s storage didn’t respond. If it’s full, free up some space, then try again.';

/** Shown until the first pull ends, which decides between onboarding and Today. */
export function RestoringScreen(): ReactNode {
  const { session } = useAppData();
  const { restoreError } = useSession();
  const { top, bottom } = useSafeAreaInsets();
  const colors = useColors();
  const retry = useAsyncAction(session.retryRestore);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <View className="flex-1 bg-surface px-4" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        {restoreError ? (
          <EmptyState
            pose={restoreError instanceof ApiError ? 'offline' : 'worried'}
            title="Couldn’t load your diary"
            message={
              restoreError instanceof ApiError ? restoreError.message : STORAGE_ERROR_MESSAGE
            }
          >
            <Button
              label="Try again"
              isLoading={retry.isPending}
              onPress={() => void retry.run()}
            />
            <Button label="Sign out" variant="text" onPress={() => setIsSignOutOpen(true)} />
          </EmptyState>
        ) : (
          <EmptyState
            pose="search"
            title="Getting your diary ready…"
            message="This happens once on each phone."
          >
            <ActivityIndicator color={colors.primary} />
          </EmptyState>
        )}
      </ScrollView>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </View>
  );
}
