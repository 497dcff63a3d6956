import type { Billing } from '@/services/types';

/** `refused` completes the purchase with a receipt that the dev server rejects. */
export type BillingOutcome = 'success' | 'cancel' | 'refused' | 'unavailable';

interface FakeBillingOptions {
  getOutcome?: () => BillingOutcome;
  /** The receipt of an earlier purchase, which `restore` returns. */
  storedReceipt?: string | null;
}

export function createFakeBilling(options: FakeBillingOptions = {}): Billing {
  const { getOutcome = () => 'success' } = options;
  let lastReceipt = options.storedReceipt ?? null;

  return {
    async getStatus() {
      if (getOutcome() === 'unavailable') return { isAvailable: false };
      return { isAvailable: true, priceLabel: '$4.99 a month' };
    },

    async purchase() {
      const outcome = getOutcome();
      if (outcome === 'cancel') return null;
      const transactionId = Math.random().toString(36).slice(2);
      lastReceipt = `${outcome === 'success' ? 'fake-pro' : 'fake-refused'}:${transactionId}`;
      return lastReceipt;
    },

    restore: async () => lastReceipt,
  };
}
