import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';

interface BabyAvatarProps {
  name: string;
  size?: number;
}

export function BabyAvatar({ name, size = 44 }: BabyAvatarProps): ReactNode {
  const [initial] = name.toUpperCase();
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-lilacSoft"
      style={{ width: size, height: size }}
    >
      <AppText variant="section" color="lilac" maxFontSizeMultiplier={1}>
        {initial}
      </AppText>
    </View>
  );
}
