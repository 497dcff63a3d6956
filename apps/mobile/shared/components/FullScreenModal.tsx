import type { ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { ThemeName } from '../theme/palettes';
import { ThemeScope, useThemeName } from '../theme/ThemeScope';

interface FullScreenModalProps {
  animationType: ModalProps['animationType'];
  /** Defaults to the theme of the screen underneath. */
  themeName?: ThemeName;
  className?: string;
  /** Called for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the window, including the system bars, while it is mounted. */
export function FullScreenModal({
  animationType,
  themeName,
  className,
  onClose,
  children,
}: FullScreenModalProps): ReactNode {
  const parentThemeName = useThemeName();
  return (
    <Modal
      transparent
      animationType={animationType}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ThemeScope themeName={themeName ?? parentThemeName} className={twMerge('flex-1', className)}>
        {children}
      </ThemeScope>
    </Modal>
  );
}
