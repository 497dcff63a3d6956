import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { closeScreen } from '@/shared/navigation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const EXIT_BUTTONS = {
  back: { glyph: ChevronLeft, label: 'Back' },
  close: { glyph: X, label: 'Close' },
};

export interface ScreenHeaderProps {
  title: string;
  exitKind?: keyof typeof EXIT_BUTTONS;
  onExit?: () => void;
  /** An `IconButton` at the trailing edge. */
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  exitKind = 'back',
  onExit = closeScreen,
  action,
}: ScreenHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <IconButton {...EXIT_BUTTONS[exitKind]} onPress={onExit} />
      <AppText role="heading" variant="label" numberOfLines={1} className="flex-1 text-center">
        {title}
      </AppText>
      <View className="w-11">{action}</View>
    </View>
  );
}
