import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Mascot } from '@/shared/components/Mascot';

const DISC_MAX_SIZE = 340;
const DISC_MARGIN = 20;

/** The mascot on its discs, as large as the space above the panel allows. */
export function WelcomeHero(): ReactNode {
  const [discSize, setDiscSize] = useState(0);
  return (
    <View
      className="min-h-44 grow"
      onLayout={({ nativeEvent: { layout } }) =>
        setDiscSize(
          Math.min(DISC_MAX_SIZE, Math.min(layout.width, layout.height) - 2 * DISC_MARGIN),
        )
      }
    >
      <View className="absolute -left-20 -top-16 h-52 w-52 rounded-full bg-white opacity-10" />
      <View className="absolute -bottom-5 -right-16 h-40 w-40 rounded-full bg-white opacity-10" />
      <View className="absolute inset-0 items-center justify-center">
        <View
          className="absolute rounded-full bg-white opacity-10"
          style={{ width: discSize, height: discSize }}
        />
        <Mascot pose="welcome" size={discSize * 0.8} />
      </View>
    </View>
  );
}
