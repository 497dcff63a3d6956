import type { Collection, RecordByCollection } from './records';

export type SaveChange = {
  [C in Collection]: { type: 'save'; collection: C; record: RecordByCollection[C] };
}[Collection];

export interface DeleteChange {
  type: 'delete';
  collection: Collection;
  id: string;
  /** Set when a custom trigger is deleted because it was merged into the trigger with this id. */
  mergedIntoId?: string;
}

/** One edit of the diary. A list of changes is saved together and undone together. */
export type Change = SaveChange | DeleteChange;

export function buildSaveChange<C extends Collection>(
  collection: C,
  record: RecordByCollection[C],
): { [K in C]: { type: 'save'; collection: K; record: RecordByCollection[K] } }[C] {
  return { type: 'save', collection, record };
}
