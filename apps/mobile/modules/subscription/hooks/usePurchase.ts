import { useState } from 'react';

import { hasErrorCode, useAppData, useSession } from '@/data';
import { useServices } from '@/services/ServicesContext';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';

type PurchaseAction = 'purchase' | 'restore' | 'retry';

export type PurchaseOutcome =
  'verified' | 'refused' | 'unverified' | 'nothingToRestore' | 'storeFailed';

export interface Purchase {
  runningAction: PurchaseAction | null;
  /** The result of the last action. Null after a cancelled purchase. */
  outcome: PurchaseOutcome | null;
  hasPendingReceipt: boolean;
  runAction: (action: PurchaseAction) => void;
}

/** Gets a receipt from the store, or takes the pending one, and has the server verify it. */
export function usePurchase(): Purchase {
  const { billing } = useServices();
  const { session } = useAppData();
  const { pendingReceipt } = useSession();
  const [runningAction, setRunningAction] = useState<PurchaseAction | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  const verifyReceipt = async (receipt: string): Promise<PurchaseOutcome> => {
    try {
      await session.verifyReceipt(receipt);
      return 'verified';
    } catch (error) {
      return hasErrorCode(error, 'receipt_refused') ? 'refused' : 'unverified';
    }
  };

  const resolveOutcome = async (action: PurchaseAction): Promise<PurchaseOutcome | null> => {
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
    setOutcome(null);
    setOutcome(await resolveOutcome(action));
    setRunningAction(null);
  });

  return {
    runningAction,
    outcome,
    hasPendingReceipt: pendingReceipt !== null,
    runAction: (action) => void run(action),
  };
}
