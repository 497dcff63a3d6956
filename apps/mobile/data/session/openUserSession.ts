import { AccountApi } from '../api/AccountApi';
import { type ApiError, isRefusal } from '../api/ApiError';
import { DiaryApi } from '../api/DiaryApi';
import { createHttpClient } from '../api/httpClient';
import { PhotoLibrary } from '../photos/PhotoLibrary';
import { PhotoUploader } from '../photos/PhotoUploader';
import type { DataPlatform, DataServices } from '../platform';
import { openUserStorage } from '../storage/keys';
import { DiaryEditor } from '../store/DiaryEditor';
import type { DiaryStore } from '../store/DiaryStore';
import { loadDiaryStore } from '../store/loadDiaryStore';
import type { DiaryState } from '../store/state';
import type { Stores } from '../stores';
import { LiveSocket } from '../sync/LiveSocket';
import { pullChanges } from '../sync/pullChanges';
import { QueuePusher } from '../sync/QueuePusher';
import { SyncLoop } from '../sync/SyncLoop';
import { AccountStore, type StoredAccount } from './AccountStore';

interface UserSessionOptions {
  services: DataServices;
  platform: DataPlatform;
  stores: Stores;
  token: string;
  storedAccount: StoredAccount;
  onUnauthorized(error: ApiError): void;
}

/** Everything that belongs to one signed-in user. No part of it serves another user. */
export interface UserSession {
  userId: string;
  accountApi: AccountApi;
  accountStore: AccountStore;
  store: DiaryStore;
  editor: DiaryEditor;
  photos: PhotoLibrary;
  getToken(): string;
  setToken(token: string): Promise<void>;
  requestSync(): Promise<void>;
  /** Renews the token, reconnects and syncs without waiting for a scheduled retry. */
  resume(): Promise<void>;
  /** Cancels requests and timers, and resolves after the last storage write. */
  close(): Promise<void>;
}

export async function openUserSession(options: UserSessionOptions): Promise<UserSession> {
  const { services, platform, stores, storedAccount, onUnauthorized } = options;
  const { apiUrl, clock } = services;
  const userId = storedAccount.account.id;
  const abortController = new AbortController();
  const { signal } = abortController;
  let { token } = options;
  let isRenewalDue = false;
  const getToken = () => token;

  function publishDiary(state: DiaryState): void {
    stores.diary.setState(state);
    const status = state.pullState.hasFinishedFirstPull ? 'signedIn' : 'restoring';
    if (status === stores.session.getState().status) return;
    stores.session.setState({ status, signOutReason: null, restoreError: null });
  }

  function publishAccount({ account, disclaimerAcceptedAt, pendingReceipt }: StoredAccount): void {
    const acceptedAt = account.disclaimerAcceptedAt ?? disclaimerAcceptedAt ?? null;
    stores.session.setState({
      account: { ...account, disclaimerAcceptedAt: acceptedAt },
      pendingReceipt: pendingReceipt ?? null,
    });
  }

  const storage = openUserStorage(platform.storage, userId);
  const store = await loadDiaryStore(storage, platform.createId, publishDiary);
  const adapter = platform.httpAdapter;
  const client = createHttpClient({ apiUrl, adapter, signal, getToken, onUnauthorized });
  const accountApi = new AccountApi(client);
  const api = new DiaryApi(client);
  const accountStore = new AccountStore(
    { api: accountApi, storage, store, onChange: publishAccount },
    storedAccount,
  );
  const editor = new DiaryEditor(store, platform, () => void syncLoop.requestSync());
  const photos = new PhotoLibrary({ userId, services, storage, store, signal, getToken });
  const uploader = new PhotoUploader(api, photos);
  const pusher = new QueuePusher({
    api,
    store,
    uploader,
    isDeferred: (item) => editor.isDeferred(item),
  });

  function setToken(newToken: string): Promise<void> {
    return store.runWrite(async () => {
      await services.tokenStorage.setToken(newToken);
      token = newToken;
    });
  }

  async function renewAccount(): Promise<void> {
    if (!isRenewalDue) return;
    await setToken((await accountStore.renewSession()).token);
    const { pendingReceipt } = accountStore.stored;
    try {
      if (pendingReceipt) await accountStore.verifyReceipt(pendingReceipt);
    } catch (error) {
      // A refused receipt stays in `pendingReceipt`, where the user can retry it.
      if (!isRefusal(error)) throw error;
    }
    isRenewalDue = false;
  }

  async function pullAndCleanUp(): Promise<void> {
    await pullChanges(api, store);
    await photos.removeOrphanedPhotos(() => editor.hasDeferredChanges());
  }

  const syncLoop = new SyncLoop({
    steps: [
      () => pusher.pushQueue(),
      pullAndCleanUp,
      renewAccount,
      () => accountStore.pushDisclaimer(),
    ],
    clock,
    platform,
    signal,
    onActivity(update) {
      stores.syncActivity.setState(update);
      if (store.state.pullState.hasFinishedFirstPull || update.error === undefined) return;
      stores.session.setState({ restoreError: update.error });
    },
  });

  const socket = new LiveSocket({
    apiUrl,
    platform,
    getToken,
    onCursor(cursor) {
      if (cursor > store.state.pullState.cursor) void syncLoop.requestSync();
    },
    onDisconnect: () => void syncLoop.requestSync(),
  });

  publishAccount(storedAccount);
  publishDiary(store.state);

  return {
    userId,
    accountApi,
    accountStore,
    store,
    editor,
    photos,
    getToken,
    setToken,
    requestSync: () => syncLoop.requestSync(),
    resume() {
      isRenewalDue = true;
      socket.reconnect();
      syncLoop.resetBackoff();
      return syncLoop.requestSync();
    },
    async close() {
      abortController.abort();
      socket.close();
      await store.close();
      editor.stop();
    },
  };
}
