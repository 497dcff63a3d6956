import type { EntryCollection } from '@/domain/entries';

/** Entry types as a reader outside the app needs them, who cannot tell whose food a meal is. */
export const ENTRY_LABELS: Record<EntryCollection, string> = {
  meals: 'Parent’s meal',
  symptoms: 'Symptom',
  nursingFeeds: 'Nursing',
  milkBatches: 'Pumping',
  bottleFeeds: 'Bottle',
  solidFeeds: 'Baby’s solids',
  otherFactors: 'Other factor',
};
