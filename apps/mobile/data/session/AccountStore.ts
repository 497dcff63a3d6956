import type { Timestamp } from '@/domain/records';

import type { AccountApi } from '../api/AccountApi';
import type { Account, Session } from '../api/types';
import { Mutex } from '../Mutex';
import { ACCOUNT_KEY } from '../storage/keys';
import type { VersionedStorage } from '../storage/VersionedStorage';
import type { DiaryStore } from '../store/DiaryStore';

export interface StoredAccount {
  /** As the server last returned it. */
  account: Account;
  /** When the user accepted the disclaimer on this phone, possibly offline. */
  disclaimerAcceptedAt?: Timestamp;
  /** A store receipt that the server has not verified yet. */
  pendingReceipt?: string;
}

interface AccountStoreOptions {
  api: AccountApi;
  storage: VersionedStorage;
  store: DiaryStore;
  onChange(stored: StoredAccount): void;
}

/** The phone's copy of the account, with the changes that the server has yet to receive. */
export class AccountStore {
  /** Requests run in order, so that a slow older response cannot undo a purchase. */
  private readonly requestMutex = new Mutex();

  constructor(
    private readonly options: AccountStoreOptions,
    public stored: StoredAccount,
  ) {}

  acceptDisclaimer(acceptedAt: Timestamp): Promise<void> {
    return this.updateStored({ disclaimerAcceptedAt: acceptedAt });
  }

  async pushDisclaimer(): Promise<void> {
    const { account, disclaimerAcceptedAt } = this.stored;
    if (account.disclaimerAcceptedAt !== null || !disclaimerAcceptedAt) return;
    await this.requestAccount((api) => api.updateAccount({ disclaimerAcceptedAt }));
  }

  changeEmail(email: string): Promise<void> {
    return this.requestAccount((api) => api.updateAccount({ email }));
  }

  async verifyReceipt(receipt: string): Promise<void> {
    await this.updateStored({ pendingReceipt: receipt });
    await this.requestAccount((api) => api.verifyReceipt(receipt));
    if (this.stored.pendingReceipt === receipt) {
      await this.updateStored({ pendingReceipt: undefined });
    }
  }

  renewSession(): Promise<Session> {
    return this.requestMutex.runExclusive(async () => {
      const session = await this.options.api.renewSession();
      await this.updateStored({ account: session.account });
      return session;
    });
  }

  updateStored(update: Partial<StoredAccount>): Promise<void> {
    return this.options.store.runWrite(async () => {
      const stored = { ...this.stored, ...update };
      await this.options.storage.writeValue(ACCOUNT_KEY, stored);
      this.stored = stored;
      this.options.onChange(stored);
    });
  }

  private requestAccount(request: (api: AccountApi) => Promise<Account>): Promise<void> {
    return this.requestMutex.runExclusive(async () => {
      await this.updateStored({ account: await request(this.options.api) });
    });
  }
}
