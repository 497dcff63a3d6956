import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { UpgradeSheet, usePlan } from '@/modules/subscription';

import { ScannerModal } from '../components/ScannerModal';

interface LabelScanner {
  /** Opens the scanner above the current screen, or the upgrade sheet on the free plan. */
  start: () => void;
  sheet: ReactNode;
}

export function useLabelScanner(onConfirm: (triggerIds: string[]) => void): LabelScanner {
  const plan = usePlan();
  const [view, setView] = useState<'scanner' | 'upgrade' | null>(null);
  const close = (): void => setView(null);

  const handleConfirm = (triggerIds: string[]): void => {
    close();
    onConfirm(triggerIds);
  };

  return {
    start: () => {
      Keyboard.dismiss();
      setView(plan === 'free' ? 'upgrade' : 'scanner');
    },
    sheet: (
      <>
        {view === 'upgrade' && <UpgradeSheet feature="scanner" onClose={close} />}
        {view === 'scanner' && <ScannerModal onConfirm={handleConfirm} onClose={close} />}
      </>
    ),
  };
}
