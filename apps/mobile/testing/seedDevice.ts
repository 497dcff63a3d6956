import {
  ACCOUNT_KEY,
  CURRENT_USER_ID_KEY,
  openDeviceStorage,
  openUserStorage,
  PREFERENCES_KEY,
  PULL_STATE_KEY,
} from '@/data/storage/keys';
import { buildSaveChanges } from '@/data/store/records';
import { buildShardEntries } from '@/data/store/shards';
import { INITIAL_PULL_STATE } from '@/data/store/state';

import { buildDiary } from './factories';

/** AsyncStorage in memory. `values` holds its content. */
export function createMemoryStorage(values = new Map()) {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/**
 * Writes what a device stores for the signed-in `account`, apart from the token. With `diary`, the
 * first pull has ended at `cursor`; without it, the app restores the diary at launch.
 */
async function seedStorage({ storage, account, diary, cursor = 0, preferences }) {
  const deviceStorage = openDeviceStorage(storage);
  const userStorage = openUserStorage(storage, account.id);
  await deviceStorage.writeValue(CURRENT_USER_ID_KEY, account.id);
  if (preferences) await deviceStorage.writeValue(PREFERENCES_KEY, preferences);
  await userStorage.writeValue(ACCOUNT_KEY, { account });
  if (!diary) return;
  const insertions = buildSaveChanges(diary).map(({ collection, record }) => ({
    collection,
    next: record,
  }));
  await userStorage.writeValues([
    ...buildShardEntries(diary, insertions),
    [PULL_STATE_KEY, { ...INITIAL_PULL_STATE, cursor, hasFinishedFirstPull: true }],
  ]);
}

/**
 * Makes the app start signed in, with `diary` synced to the fake `api`. `diary` is the argument of
 * `buildDiary`, and `account` that of `buildAccount`. Resolves to the fake server's user.
 */
export async function seedSignedInDevice({ api, storage, tokenStorage, ...seed }) {
  const diary = buildDiary(seed.diary);
  const user = api.addUser({ account: seed.account, diary });
  const { account, token } = api.createSession(user);
  const { preferences } = seed;
  await seedStorage({ storage, account, diary, cursor: user.diary.cursor, preferences });
  await tokenStorage.setToken(token);
  return user;
}
