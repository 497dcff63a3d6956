import type { MilkBatch, Timestamp } from '@/domain/records';
import { useApplyChanges } from '@/modules/editor';
import { useServices } from '@/services/ServicesContext';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';

/** Discards `batch`, or returns it to the inventory if it is discarded. Both offer Undo. */
export function useDiscardToggle(batch: MilkBatch): () => void {
  const { clock } = useServices();
  const applyChanges = useApplyChanges();

  const saveDiscardedAt = (discardedAt: Timestamp | null, message: string): Promise<boolean> =>
    applyChanges(
      [{ type: 'save', collection: 'milkBatches', record: { ...batch, discardedAt } }],
      message,
    );

  const { run } = useAsyncAction(async () => {
    if (batch.discardedAt) await saveDiscardedAt(null, 'Bag is back in your stash');
    else await saveDiscardedAt(clock.getNow().toISOString(), 'Bag discarded');
  });
  return () => void run();
}
