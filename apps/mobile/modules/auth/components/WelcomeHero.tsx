import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewStyle } from 'react-native';

import { Mascot } from '@/shared/components/Mascot';
import { useThemeName } from '@/shared/theme/ThemeScope';

const DISC_MAX_SIZE_PX = 340;
const DISC_OPACITIES = { light: 0.1, dark: 0.05 };

interface DiscProps {
  size: number;
  position?: ViewStyle;
}

function Disc({ size, position }: DiscProps): ReactNode {
  const opacity = DISC_OPACITIES[useThemeName()];
  return (
    <View
      className="absolute rounded-full bg-white"
      style={{ width: size, height: size, opacity, ...position }}
    />
  );
}

/** The mascot on its discs, as large as the space above the panel allows. */
export function WelcomeHero(): ReactNode {
  const [size, setSize] = useState(0);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setSize(Math.min(DISC_MAX_SIZE_PX, 0.88 * Math.min(layout.width, layout.height)));
  return (
    <View className="min-h-36 grow" onLayout={handleLayout}>
      <Disc size={size * 0.6} position={{ left: -size * 0.24, top: -size * 0.2 }} />
      <Disc size={size * 0.46} position={{ right: -size * 0.18, bottom: -size * 0.05 }} />
      <View className="absolute inset-0 items-center justify-center">
        <Disc size={size} />
        <Mascot pose="welcome" size={size * 0.8} />
      </View>
    </View>
  );
}
