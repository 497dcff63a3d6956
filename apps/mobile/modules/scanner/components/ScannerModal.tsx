import type { ReactNode } from 'react';

import { FullScreenModal } from '@/shared/components/FullScreenModal';

import { useLabelReading } from '../hooks/useLabelReading';
import { CaptureView } from './CaptureView';
import { ResultView } from './ResultView';

interface ScannerModalProps {
  onConfirm: (triggerIds: string[]) => void;
  onClose: () => void;
}

export function ScannerModal({ onConfirm, onClose }: ScannerModalProps): ReactNode {
  const reading = useLabelReading();
  return (
    <FullScreenModal animationType="slide" onClose={onClose}>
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
    </FullScreenModal>
  );
}
