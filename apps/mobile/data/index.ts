export { ApiError, hasErrorCode } from './api/ApiError';
export type { Credentials } from './api/types';
export { AppDataProvider, useAppData } from './AppDataProvider';
export { createId } from './devicePlatform';
export {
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
export type { SignOutReason } from './session/state';
export { UNDO_TIMEOUT_MS } from './store/DiaryEditor';
export type { FailedChange } from './store/syncSummary';
export type { AccountSwitch } from './session/createSessionActions';
