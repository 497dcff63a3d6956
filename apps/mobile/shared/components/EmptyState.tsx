import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { MascotDisc, type MascotPose } from './Mascot';

const MASCOT_SIZES_PX = { regular: 184, small: 112 };

/** In a shorter window, the regular mascot pushes the action out of view. */
const REGULAR_SIZE_MIN_WINDOW_HEIGHT_PX = 640;

interface EmptyStateProps {
  pose: MascotPose;
  title: string;
  message?: string;
  /** `regular` fills a page; `small` fits inside a section or a sheet. */
  size?: keyof typeof MASCOT_SIZES_PX;
  /** The action's button. */
  children?: ReactNode;
}

export function EmptyState({
  pose,
  title,
  message,
  size = 'regular',
  children,
}: EmptyStateProps): ReactNode {
  const isWindowShort = useWindowDimensions().height < REGULAR_SIZE_MIN_WINDOW_HEIGHT_PX;
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-3">
      <MascotDisc pose={pose} size={MASCOT_SIZES_PX[isWindowShort ? 'small' : size]} />
      <View className="max-w-full gap-1.5">
        <AppText role="heading" variant="heading" className="text-center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textMuted" className="text-center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? <View className="min-w-[230px] gap-2 pt-1">{children}</View> : null}
    </View>
  );
}
