import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ThemeScope } from '@/shared/theme/ThemeScope';

/** The root error boundary. It renders outside every provider, so it sets its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeScope themeName={themeName} className="flex-1 bg-surface px-4">
      <EmptyState
        pose="worried"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
      >
        <Button label="Try again" onPress={() => void retry()} />
      </EmptyState>
    </ThemeScope>
  );
}
