import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { ThemeScope, useThemeName } from '@/shared/theme/ThemeScope';

import { useLabelReading } from '../hooks/useLabelReading';
import { CaptureView } from './CaptureView';
import { ResultView } from './ResultView';

interface ScannerModalProps {
  onConfirm: (triggerIds: string[]) => void;
  onClose: () => void;
}

export function ScannerModal({ onConfirm, onClose }: ScannerModalProps): ReactNode {
  const themeName = useThemeName();
  const reading = useLabelReading();
  return (
    <Modal
      transparent
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ThemeScope themeName={themeName} className="flex-1">
        {reading.text === null ? (
          <CaptureView reading={reading} onClose={onClose} />
        ) : (
          <ResultView
            text={reading.text}
            onConfirm={onConfirm}
            onRescan={reading.reset}
            onClose={onClose}
          />
        )}
      </ThemeScope>
    </Modal>
  );
}
