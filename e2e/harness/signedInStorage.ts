import { randomUUID } from 'node:crypto';

import { createAppData } from '@/data/createAppData';
import { NOW } from '@/testing/factories';
import { createMemoryStorage } from '@/testing/seedDevice';

import { TOKEN_KEY } from '../../dev/mobile/browser/tokenStorage';
import { PASSWORD } from './accounts';
import { getTestEnvironment } from './testEnvironment';

/**
 * The `localStorage` entries of a phone that has signed in and restored its diary. The app's own
 * data layer writes them, here in Node, so a test can launch straight into any route.
 */
export async function buildSignedInStorage(email: string): Promise<[string, string][]> {
  const values = new Map<string, string>();
  const services = {
    apiUrl: getTestEnvironment().apiUrl,
    clock: { getNow: () => new Date(NOW) },
    tokenStorage: {
      getToken: async () => values.get(TOKEN_KEY) ?? null,
      setToken: async (token) => values.set(TOKEN_KEY, token),
      clearToken: async () => values.delete(TOKEN_KEY),
    },
  };
  const appData = createAppData(services, {
    storage: createMemoryStorage(values),
    createId: randomUUID,
    setTimer: () => () => undefined,
    openSocket: () => ({ close: () => undefined }),
  });

  await appData.start();
  await appData.session.signIn({ email, password: PASSWORD });
  await appData.syncNow();
  const { status, restoreError } = appData.stores.session.getState();
  await appData.stop();
  if (status !== 'signedIn') throw new Error(`Restoring ${email} failed`, { cause: restoreError });
  return [...values];
}
