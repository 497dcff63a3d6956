import { AccountApi } from '../api/AccountApi';
import { createHttpClient } from '../api/httpClient';
import type { Session } from '../api/types';
import { Mutex } from '../Mutex';
import type { DataPlatform, DataServices } from '../platform';
import {
  ACCOUNT_KEY,
  CURRENT_USER_ID_KEY,
  openDeviceStorage,
  openUserStorage,
} from '../storage/keys';
import type { VersionedStorage } from '../storage/VersionedStorage';
import { EMPTY_DIARY_STATE } from '../store/state';
import type { Stores } from '../stores';
import { IDLE_SYNC_ACTIVITY } from '../sync/SyncLoop';
import type { StoredAccount } from './AccountStore';
import { openUserSession, type UserSession } from './openUserSession';
import { LOADING_SESSION_STATE, type SignOutReason } from './state';

/** Opens and closes user sessions, one transition at a time. */
export class SessionManager {
  user: UserSession | undefined;
  private readonly mutex = new Mutex();
  private readonly deviceStorage: VersionedStorage;

  constructor(
    private readonly services: DataServices,
    private readonly platform: DataPlatform,
    private readonly stores: Stores,
  ) {
    this.deviceStorage = openDeviceStorage(platform.storage);
  }

  requireUser(): UserSession {
    if (!this.user) throw new Error('This operation requires a signed-in user');
    return this.user;
  }

  /** A client that is independent of the open session, so that its 401 ends nothing. */
  createAccountApi(token?: string): AccountApi {
    const { apiUrl } = this.services;
    const adapter = this.platform.httpAdapter;
    return new AccountApi(createHttpClient({ apiUrl, adapter, getToken: () => token }));
  }

  /** Opens the session that the last launch left. A storage error becomes `restoreError`. */
  async start(): Promise<void> {
    try {
      await this.mutex.runExclusive(() => this.openStoredSession());
    } catch (error) {
      this.reportStorageError(error);
    }
  }

  stop(): Promise<void> {
    return this.mutex.runExclusive(() => this.closeUser());
  }

  /** The current user's token once the stored session has loaded. */
  getLoadedToken(): Promise<string | undefined> {
    return this.mutex.runExclusive(() => Promise.resolve(this.user?.getToken()));
  }

  beginSession({ token, account }: Session): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.user?.userId === account.id) {
        await this.user.setToken(token);
        await this.user.accountStore.updateStored({ account });
        return;
      }
      // The token is cleared first and set last, so that it is never stored with another user's id.
      await this.services.tokenStorage.clearToken();
      if (this.user) {
        await this.closeUser();
        this.publishSignedOut(null);
      }
      const storage = openUserStorage(this.platform.storage, account.id);
      const storedAccount = { ...(await storage.readValue<StoredAccount>(ACCOUNT_KEY)), account };
      await storage.writeValue(ACCOUNT_KEY, storedAccount);
      await this.deviceStorage.writeValue(CURRENT_USER_ID_KEY, account.id);
      await this.services.tokenStorage.setToken(token);
      await this.openUser(token, storedAccount);
    });
  }

  /** Ends the session of `user` if it is still open. Only `accountDeleted` removes its data. */
  endSession(user: UserSession | undefined, reason: SignOutReason | null): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.user !== user) return;
      await this.closeUser();
      // The token outlives the data, so that an interrupted wipe repeats at the next request.
      if (user && reason === 'accountDeleted') await this.wipeUser(user.userId);
      await this.services.tokenStorage.clearToken();
      await this.deviceStorage.writeValue(CURRENT_USER_ID_KEY, null);
      this.publishSignedOut(reason);
    });
  }

  private async openStoredSession(): Promise<void> {
    if (this.user) return;
    const [token, userId] = await Promise.all([
      this.services.tokenStorage.getToken(),
      this.deviceStorage.readValue<string>(CURRENT_USER_ID_KEY),
    ]);
    // The iOS keychain keeps the token after a reinstall, which removes the user id.
    if (!token || !userId) return this.publishSignedOut(null);
    const storage = openUserStorage(this.platform.storage, userId);
    const storedAccount = await storage.readValue<StoredAccount>(ACCOUNT_KEY);
    if (!storedAccount) return this.publishSignedOut('sessionExpired');
    await this.openUser(token, storedAccount);
  }

  private async openUser(token: string, storedAccount: StoredAccount): Promise<void> {
    const { services, platform, stores } = this;
    const user = await openUserSession({
      services,
      platform,
      stores,
      token,
      storedAccount,
      onUnauthorized: ({ code }) => {
        const reason = code === 'account_deleted' ? 'accountDeleted' : 'sessionExpired';
        this.endSession(user, reason).catch((error: unknown) => this.reportStorageError(error));
      },
    });
    this.user = user;
    void user.resume();
  }

  private async closeUser(): Promise<void> {
    const { user } = this;
    this.user = undefined;
    await user?.close();
  }

  private async wipeUser(userId: string): Promise<void> {
    await this.services.photoFiles.deleteAllPhotos(userId);
    await this.services.documentSharing.deleteDocuments();
    // The account goes last, since the next launch needs it to repeat an interrupted wipe.
    const storage = openUserStorage(this.platform.storage, userId);
    const keys = (await storage.listKeys()).filter((key) => key !== ACCOUNT_KEY);
    await storage.writeValues([...keys, ACCOUNT_KEY].map((key) => [key, null]));
  }

  private publishSignedOut(signOutReason: SignOutReason | null): void {
    this.stores.session.setState({ ...LOADING_SESSION_STATE, status: 'signedOut', signOutReason });
    this.stores.diary.setState(EMPTY_DIARY_STATE);
    this.stores.syncActivity.setState(IDLE_SYNC_ACTIVITY);
  }

  private reportStorageError(cause: unknown): void {
    const restoreError = new Error("Couldn't open your diary on this phone.", { cause });
    this.stores.session.setState({ status: 'restoring', restoreError });
  }
}
