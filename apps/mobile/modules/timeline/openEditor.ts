import { router } from 'expo-router';

import type { EntryCollection } from '@/domain/entries';
import { ENTRY_TYPES } from '@/shared/diary/entryTypes';

/** Opens the editor on the entry with `id`, or on a new entry. A double tap opens it once. */
export function openEditor(collection: EntryCollection, id?: string): void {
  router.navigate({ pathname: ENTRY_TYPES[collection].editorPath, params: id ? { id } : {} });
}
