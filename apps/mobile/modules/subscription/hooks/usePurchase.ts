import { useState } from 'react';

import { hasErrorCode, useAppData, useSession } from '@/data';
import { useServices } from '@/services/ServicesContext';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';

type PurchaseAction = 'purchase' | 'restore' | 'retry';

export type PurchaseStatus =
  'verified' | 'refused' | 'unverified' | 'nothingToRestore' | 'storeFailed';

export interface Purchase {
  runningAction: PurchaseAction | null;
  /** The result of the last action. Null after a cancelled purchase. */
  purchaseStatus: PurchaseStatus | null;
  hasPendingReceipt: boolean;
  runAction: (action: PurchaseAction) => void;
}

/** Gets a receipt from the store, or takes the pending one, and has the server verify it. */
export function usePurchase(): Purchase {
  const { billing } = useServices();
  const { session } = useAppData();
  const { pendingReceipt } = useSession();
  const [runningAction, setRunningAction] = useState<PurchaseAction | null>(null);
  const [purchaseStatus, setPurchaseStatus] = useState<PurchaseStatus | null>(null);

  const verifyReceipt = async (receipt: string): Promise<PurchaseStatus> => {
    try {
      await session.verifyReceipt(receipt);
      return 'verified';
    } catch (error) {
      return hasErrorCode(error, 'receipt_refused') ? 'refused' : 'unverified';
    }
  };

  const performAction = async (action: PurchaseAction): Promise<PurchaseStatus | null> => {
    try {
      const receipt = action === 'retry' ? pendingReceipt : await billing[action]();
      if (receipt !== null) return await verifyReceipt(receipt);
      return action === 'restore' ? 'nothingToRestore' : null;
    } catch {
      return 'storeFailed';
    }
  };

  const { run } = useAsyncAction(async (action: PurchaseAction) => {
    setRunningAction(action);
    setPurchaseStatus(null);
    setPurchaseStatus(await performAction(action));
    setRunningAction(null);
  });

  return {
    runningAction,
    purchaseStatus,
    hasPendingReceipt: pendingReceipt !== null,
    runAction: (action) => void run(action),
  };
}
