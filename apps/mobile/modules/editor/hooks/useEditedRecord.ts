import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useAppData } from '@/data';
import type { Collection, RecordByCollection } from '@/domain/records';

/**
 * The record that the route's `id` parameter names, as it was when the editor opened, so that a
 * pull cannot change the form under the user. Undefined for a new record.
 */
export function useEditedRecord<C extends Collection>(
  collection: C,
): RecordByCollection[C] | undefined {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { getDiary } = useAppData();
  const [record] = useState(() =>
    id ? getDiary()[collection].findLast((record) => record.id === id) : undefined,
  );
  return record;
}
