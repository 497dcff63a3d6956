import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Diary } from '@/domain/diary';
import type { Collection, RecordByCollection } from '@/domain/records';

import type { Account } from './api/types';
import { useAppData } from './AppDataProvider';
import type { PreferencesState } from './preferences';
import type { SessionState } from './session/state';
import {
  getSyncState,
  type QueueSummary,
  summarizeQueue,
  type SyncState,
} from './store/syncSummary';
import type { SyncActivity } from './sync/SyncLoop';

export function useSession(): SessionState {
  return useStore(useAppData().stores.session);
}

/** For signed-in screens. One that is still mounted after sign-out keeps the last account. */
export function useAccount(): Account {
  const account = useStore(useAppData().stores.session, (state) => state.account);
  const [lastAccount, setLastAccount] = useState(account);
  if (account && account !== lastAccount) setLastAccount(account);
  const shownAccount = account ?? lastAccount;
  if (!shownAccount) throw new Error('useAccount requires a signed-in user');
  return shownAccount;
}

export function usePreferences(): PreferencesState {
  return useStore(useAppData().preferences.state);
}

export function useDiary(): Diary {
  return useStore(useAppData().stores.diary, (state) => state.diary);
}

export function useCollection<C extends Collection>(
  collection: C,
): readonly RecordByCollection[C][] {
  return useStore(useAppData().stores.diary, (state) => state.diary[collection]);
}

export function useRecord<C extends Collection>(
  collection: C,
  id: string | null | undefined,
): RecordByCollection[C] | undefined {
  const records = useCollection(collection);
  // Most lookups are for recent records, which are at the end of their list.
  return useMemo(
    () => (id ? records.findLast((record) => record.id === id) : undefined),
    [records, id],
  );
}

export function useSyncState(id: string): SyncState {
  return getSyncState(useStore(useAppData().stores.diary, (state) => state.queue.get(id)));
}

export interface SyncSummary extends QueueSummary, SyncActivity {
  /** Some stored data was unreadable: synced entries download again, unsynced ones may be lost. */
  hasQuarantinedData: boolean;
}

export function useSyncSummary(): SyncSummary {
  const { stores } = useAppData();
  const queue = useStore(stores.diary, (state) => state.queue);
  const hasQuarantinedData = useStore(stores.diary, (state) => state.pullState.hasQuarantinedData);
  const activity = useStore(stores.syncActivity);
  const queueSummary = useMemo(() => summarizeQueue(queue), [queue]);
  return { ...queueSummary, ...activity, hasQuarantinedData };
}

export type PhotoUri =
  { status: 'ready'; uri: string } | { status: 'loading' | 'unavailable'; uri: null };

/** An unavailable photo is requested again after each successful sync. */
export function usePhotoUri(photoId: string): PhotoUri {
  const { photos, stores } = useAppData();
  const [result, setResult] = useState<{ photoId: string; uri: string | null }>();
  const uri = result?.photoId === photoId ? result.uri : undefined;
  const lastSyncedAt = useStore(stores.syncActivity, (state) => state.lastSyncedAt);
  const isReady = Boolean(uri);

  useEffect(() => {
    if (isReady) return;
    let isCurrent = true;
    const showUri = (loadedUri: string | null) => {
      if (isCurrent) setResult({ photoId, uri: loadedUri });
    };
    photos.loadPhotoUri(photoId).then(showUri, () => showUri(null));
    return () => {
      isCurrent = false;
    };
  }, [photos, photoId, isReady, lastSyncedAt]);

  if (uri) return { status: 'ready', uri };
  return { status: uri === null ? 'unavailable' : 'loading', uri: null };
}
