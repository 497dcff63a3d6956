import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

import { PALETTES, type Palette, type ThemeName } from './palettes';

const ThemeNameContext = createContext<ThemeName>('light');

function buildCssVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette).map(([name, value]) => [`--color-${name}`, value]);
  return vars(Object.fromEntries(entries));
}

const CSS_VARIABLES = {
  light: buildCssVariables(PALETTES.light),
  dark: buildCssVariables(PALETTES.dark),
};

interface ThemeScopeProps {
  themeName: ThemeName;
  className?: string;
  children: ReactNode;
}

/** Applies one palette to both the class names and the `useColors` calls below it. */
export function ThemeScope({ themeName, className, children }: ThemeScopeProps): ReactNode {
  return (
    <ThemeNameContext value={themeName}>
      <View className={className} style={CSS_VARIABLES[themeName]}>
        {children}
      </View>
    </ThemeNameContext>
  );
}

export function useThemeName(): ThemeName {
  return use(ThemeNameContext);
}

export function useColors(): Palette {
  return PALETTES[useThemeName()];
}
