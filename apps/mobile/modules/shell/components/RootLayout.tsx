import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppDataProvider } from '@/data';
import { resetDateFormatters } from '@/shared/format/dates';
import { ToastHost } from '@/shared/toast/ToastHost';

import { RootNavigator } from './RootNavigator';
import { ThemeProvider } from './ThemeProvider';

void preventAutoHideAsync();

export function RootLayout(): ReactNode {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', resetDateFormatters);
    return () => subscription.remove();
  }, []);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <AppDataProvider>
          <ThemeProvider>
            <RootNavigator />
            <ToastHost />
          </ThemeProvider>
        </AppDataProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
