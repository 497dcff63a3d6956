import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useSession } from '@/data';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackPage } from '@/shared/components/StackPage';
import { useColors } from '@/shared/theme/ThemeScope';

import { useLinkVerification } from '../hooks/useLinkVerification';
import { STAGE_PATHS, useSessionStage } from '../hooks/useSessionStage';
import { AccountSwitchPrompt } from './AccountSwitchPrompt';
import { LinkFailure } from './LinkFailure';

interface LinkResultProps {
  code: string;
  exitPath: string;
}

function LinkResult({ code, exitPath }: LinkResultProps): ReactNode {
  const { status, accountSwitch, error, retry } = useLinkVerification(code);
  const { account } = useSession();
  const colors = useColors();
  const exitScreen = (): void => router.dismissTo(exitPath);

  // Runs again if the stage changes before the router has handled the navigation.
  useEffect(() => {
    if (status === 'signedIn') router.dismissTo(exitPath);
  }, [status, exitPath]);

  if (error) return <LinkFailure error={error} onRetry={retry} onExit={exitScreen} />;
  if (accountSwitch) {
    const { email, confirm } = accountSwitch;
    return <AccountSwitchPrompt email={email} onConfirm={confirm} onCancel={exitScreen} />;
  }
  if (account && status === 'confirmed') {
    return (
      <EmptyState
        pose="celebrating"
        title="Email confirmed"
        message={`You’re signed in as ${account.email}.`}
      >
        <Button label="Continue" onPress={exitScreen} />
      </EmptyState>
    );
  }
  return (
    <EmptyState pose="search" title="Checking your link…">
      <ActivityIndicator color={colors.primary} />
    </EmptyState>
  );
}

/** The target of a mailed link. It is allowed in every stage, so it must leave by itself. */
export function LinkVerificationScreen(): ReactNode {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const exitPath = STAGE_PATHS[useSessionStage()];
  return (
    <StackPage title="Email link" exitKind="close" onExit={() => router.dismissTo(exitPath)}>
      <LinkResult key={code} code={code} exitPath={exitPath} />
    </StackPage>
  );
}
