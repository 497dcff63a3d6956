import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { usePreferences, useSession } from '@/data';
import { useSessionStage } from '@/modules/auth';
import { FONT_ASSETS } from '@/shared/theme/fonts';

const FADE_OPTIONS = { animation: 'fade' } as const;

/** Allows one group of routes at a time, by the state of the session. */
export function RootNavigator(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { isLoaded: arePreferencesLoaded } = usePreferences();
  const { status } = useSession();
  const stage = useSessionStage();
  // A font that fails to load must not lock the user out: the system font takes its place.
  const isReady =
    (areFontsLoaded || fontError !== null) && arePreferencesLoaded && status !== 'loading';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;

  // When a guard removes every open screen, the first allowed screen opens.
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === 'ready'}>
        <Stack.Screen name="(app)" options={FADE_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'onboarding'}>
        <Stack.Screen name="onboarding" options={FADE_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'restoring'}>
        <Stack.Screen name="restoring" options={FADE_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="welcome" options={FADE_OPTIONS} />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-in-link" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="delete-account" />
      </Stack.Protected>
      <Stack.Screen name="auth/verify" />
    </Stack>
  );
}
