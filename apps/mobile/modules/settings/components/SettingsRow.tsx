import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/domain/records';
import { IconTile } from '@/shared/components/IconTile';
import { ListRow } from '@/shared/components/ListRow';
import { Tag } from '@/shared/components/Tag';
import type { Glyph } from '@/shared/icons/types';

export const ROW_ICON_SIZE_PX = 36;

interface SettingsRowProps {
  title: string;
  subtitle?: string;
  glyph: Glyph;
  tone: Tone;
  path: string;
  /** Marks the row as Pro, and runs in place of opening `path`. */
  onLockedPress?: () => void;
}

export function SettingsRow({
  title,
  subtitle,
  glyph,
  tone,
  path,
  onLockedPress,
}: SettingsRowProps): ReactNode {
  const lockTag = onLockedPress && (
    <View>
      <Tag tone="amber" glyph={Lock} label="Pro" />
    </View>
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile glyph={glyph} tone={tone} size={ROW_ICON_SIZE_PX} />}
      trailing={lockTag}
      onPress={onLockedPress ?? (() => router.navigate(path))}
    />
  );
}
