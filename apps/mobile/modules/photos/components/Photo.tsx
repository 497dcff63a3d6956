import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePhotoUri } from '@/data';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { useColors } from '@/shared/theme/ThemeScope';

interface PhotoProps {
  photoId: string;
  label: string;
  variant: 'thumbnail' | 'full';
}

/** Fills its parent. */
export function Photo({ photoId, label, variant }: PhotoProps): ReactNode {
  const { status, uri } = usePhotoUri(photoId);
  const colors = useColors();
  if (status === 'ready') {
    // A disk cache would keep a copy after the account is deleted.
    return (
      <Image
        source={{ uri }}
        accessibilityLabel={label}
        cachePolicy="memory"
        contentFit={variant === 'full' ? 'contain' : 'cover'}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (status === 'loading')
    return <ActivityIndicator color={colors.textMuted} style={StyleSheet.absoluteFill} />;
  return (
    <View className="flex-1 items-center justify-center gap-3 px-6">
      <Icon glyph={CloudOff} color="textMuted" size={variant === 'full' ? 40 : 22} />
      {variant === 'full' && (
        <AppText color="textMuted" className="text-center">
          This photo isn’t on this phone yet. It will appear when you’re back online.
        </AppText>
      )}
    </View>
  );
}
