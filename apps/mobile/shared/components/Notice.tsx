import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/domain/records';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import type { Glyph } from '@/shared/icons/types';
import { getSoftColorName } from '@/shared/theme/palettes';
import { useColors } from '@/shared/theme/ThemeScope';

import { AppText } from './AppText';
import { Icon } from './Icon';

const NOTICE_CLASS_NAME = 'min-h-11 justify-center gap-3 rounded-field px-3.5 py-2.5';

interface NoticeProps {
  tone: Tone;
  glyph: Glyph;
  title?: string;
  message?: string;
  /** Makes the whole notice a button. */
  onPress?: () => void;
  role?: 'alert';
  /** Buttons, shown under the text. */
  children?: ReactNode;
}

export function Notice({
  tone,
  glyph,
  title,
  message,
  onPress,
  role,
  children,
}: NoticeProps): ReactNode {
  useAnnouncement(role && [title, message].filter(Boolean).join('. '));
  const style = { backgroundColor: useColors()[getSoftColorName(tone)] };
  const content = (
    <View className="flex-row items-center gap-2.5">
      <View className="self-start pt-px">
        <Icon glyph={glyph} color={tone} size={18} />
      </View>
      <View className="flex-1 gap-0.5">
        {title ? (
          <AppText variant="control" color={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="secondary" color={tone}>
            {message}
          </AppText>
        ) : null}
      </View>
      {onPress && <Icon glyph={ChevronRight} color={tone} size={16} />}
    </View>
  );
  if (onPress) {
    return (
      <Pressable
        role="button"
        onPress={onPress}
        style={style}
        className={`${NOTICE_CLASS_NAME} active:opacity-70`}
      >
        {content}
      </Pressable>
    );
  }
  return (
    <View role={role} style={style} className={NOTICE_CLASS_NAME}>
      {content}
      {children ? <View className="flex-row flex-wrap gap-2 pb-1">{children}</View> : null}
    </View>
  );
}

export function ErrorNotice(props: Omit<NoticeProps, 'tone' | 'glyph' | 'role'>): ReactNode {
  return <Notice tone="rose" glyph={CircleAlert} role="alert" {...props} />;
}
