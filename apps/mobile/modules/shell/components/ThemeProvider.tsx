import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferences } from '@/data';
import { useServices } from '@/services/ServicesContext';
import { PALETTES } from '@/shared/theme/palettes';
import { ThemeScope } from '@/shared/theme/ThemeScope';

interface ThemeProviderProps {
  children: ReactNode;
}

/** Applies the theme setting to our components, the navigator and the phone's own surfaces. */
export function ThemeProvider({ children }: ThemeProviderProps): ReactNode {
  const { applyColorScheme } = useServices();
  const { theme } = usePreferences();
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = theme === 'system' ? systemThemeName : theme;
  const { background } = PALETTES[themeName];

  useEffect(() => applyColorScheme(theme), [applyColorScheme, theme]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: themeName === 'dark',
      colors: { ...DefaultTheme.colors, background },
    }),
    [themeName, background],
  );

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      <ThemeScope themeName={themeName} className="flex-1 bg-background">
        {children}
      </ThemeScope>
    </NavigationThemeProvider>
  );
}
