import { createStore, type StoreApi } from 'zustand/vanilla';

import { LOADING_SESSION_STATE, type SessionState } from './session/state';
import { type DiaryState, EMPTY_DIARY_STATE } from './store/state';
import { IDLE_SYNC_ACTIVITY, type SyncActivity } from './sync/SyncLoop';

/** The state that screens read. Only the data layer writes it. */
export interface Stores {
  session: StoreApi<SessionState>;
  diary: StoreApi<DiaryState>;
  syncActivity: StoreApi<SyncActivity>;
}

export function createStores(): Stores {
  return {
    session: createStore(() => LOADING_SESSION_STATE),
    diary: createStore(() => EMPTY_DIARY_STATE),
    syncActivity: createStore(() => IDLE_SYNC_ACTIVITY),
  };
}
