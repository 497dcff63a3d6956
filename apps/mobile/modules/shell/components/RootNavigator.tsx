import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useCollection, usePreferences, useSession } from '@/data';
import { FONT_ASSETS } from '@/shared/theme/fonts';

/** Allows one group of routes at a time, by the state of the session. */
export function RootNavigator(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { isLoaded: arePreferencesLoaded } = usePreferences();
  const { status, account } = useSession();
  const hasBaby = useCollection('babies').length > 0;
  // A font that fails to load must not lock the user out: the system font takes its place.
  const isReady =
    (areFontsLoaded || fontError !== null) && arePreferencesLoaded && status !== 'loading';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;

  const isOnboarded = hasBaby && Boolean(account?.disclaimerAcceptedAt);
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={status === 'signedIn' && isOnboarded}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
    </Stack>
  );
}
