import type { BillingOutcome } from '../fakeBilling';

/** Stored as JSON in `localStorage`, where a test or the browser's console can change them. */
export interface PreviewSettings {
  apiUrl?: string;
  clockOffsetMs?: number;
  billingOutcome?: BillingOutcome;
  /** The receipt that "Restore purchases" finds. Read at launch. */
  storedReceipt?: string;
}

export const PREVIEW_SETTINGS_KEY = 'preview.settings';

export function getPreviewSettings(): PreviewSettings {
  return JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}');
}
