import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/shared/theme/palettes';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SelectionMark } from './SelectionMark';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-3';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron or selection mark of a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Shown under the title and subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  role = 'button',
  isSelected,
  children,
}: ListRowProps): ReactNode {
  const indicator =
    role === 'button' ? (
      <Icon glyph={ChevronRight} color="textMuted" size={18} />
    ) : (
      <SelectionMark shape={role} isSelected={isSelected ?? false} />
    );
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <AppText variant="label" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        {children}
      </View>
      {trailing ?? (onPress && indicator)}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
