export { ApiError } from './api/ApiError';
export type { Account, Credentials } from './api/types';
export { AppDataProvider, useAppData } from './AppDataProvider';
export { type AppData, createAppData } from './createAppData';
export { createId } from './devicePlatform';
export {
  type PhotoUri,
  type SyncSummary,
  useAccount,
  useCollection,
  useDiary,
  usePhotoUri,
  usePreferences,
  useRecord,
  useSession,
  useSyncState,
  useSyncSummary,
} from './hooks';
export type { Preferences } from './preferences';
export type { SessionState, SignOutReason } from './session/state';
export { type AppliedChanges, UNDO_TIMEOUT_MS } from './store/DiaryEditor';
export type { FailedChange, SyncState } from './store/syncSummary';
export type { AccountSwitch } from './session/createSessionActions';
