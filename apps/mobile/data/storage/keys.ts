import type { KeyValueStorage } from '../platform';
import { VersionedStorage } from './VersionedStorage';

export const CURRENT_USER_ID_KEY = 'currentUserId';
export const PREFERENCES_KEY = 'preferences';

export function openDeviceStorage(storage: KeyValueStorage): VersionedStorage {
  return new VersionedStorage(storage, 'milktrail/device/');
}

export const ACCOUNT_KEY = 'account';
export const PHOTO_IDS_KEY = 'photoIds';
export const PULL_STATE_KEY = 'pullState';
export const QUEUE_KEY_PREFIX = 'queue/';
export const SHARD_KEY_PREFIX = 'records/';

export function openUserStorage(storage: KeyValueStorage, userId: string): VersionedStorage {
  return new VersionedStorage(storage, `milktrail/users/${userId}/`);
}
