import { useMemo, useState } from 'react';

import { useDiary } from '@/data';
import { getBatchBalance, isUnfinished, type BatchBalance } from '@/domain/milk';
import { useServices } from '@/services/ServicesContext';

export type InventoryFilter = 'unfinished' | 'finished';

interface MilkInventory {
  hasBatches: boolean;
  unfinishedCount: number;
  totalRemainingMl: number;
  /** Unfinished batches oldest first, or finished ones newest first. */
  rows: BatchBalance[];
}

export function useMilkInventory(filter: InventoryFilter): MilkInventory {
  const { clock } = useServices();
  const diary = useDiary();
  const [openedAt] = useState(() => clock.getNow().toISOString());

  return useMemo(() => {
    const balances = diary.milkBatches.map((batch) => getBatchBalance(diary, batch));
    const unfinishedBalances = balances.filter(isUnfinished);
    // A batch discarded on this screen keeps its row, so a double tap cannot discard the next one.
    const isJustDiscarded = ({ batch }: BatchBalance): boolean =>
      batch.discardedAt !== null && batch.discardedAt >= openedAt;
    return {
      hasBatches: balances.length > 0,
      unfinishedCount: unfinishedBalances.length,
      totalRemainingMl: unfinishedBalances.reduce((sum, { remainingMl }) => sum + remainingMl, 0),
      rows:
        filter === 'unfinished'
          ? balances.filter((balance) => isUnfinished(balance) || isJustDiscarded(balance))
          : balances.filter((balance) => !isUnfinished(balance)).reverse(),
    };
  }, [diary, filter, openedAt]);
}
