import type { Billing } from './types';

/** Billing for a build with no store adapter. */
export const unavailableBilling: Billing = {
  getStatus: () => Promise.resolve({ isAvailable: false }),
  purchase: () => Promise.reject(new Error('purchase requires a store billing adapter')),
  restore: () => Promise.resolve(null),
};
