import type { Clock } from '@/services/types';

import { hasErrorCode } from '../api/ApiError';
import type { Credentials, Session, SupportRequest } from '../api/types';
import type { SessionManager } from './SessionManager';

/** A verified link of another account, whose session opens only on `confirm`. */
export interface AccountSwitch {
  email: string;
  /** Signs the current user out, as `signOut` does, and opens the other account. */
  confirm(): Promise<void>;
  /** Revokes the other account's token, unless `confirm` was called. */
  release(): void;
}

/** An action that needs the server rejects with `ApiError`. */
export interface SessionActions {
  signUp(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  requestLink(email: string): Promise<void>;
  /**
   * Signs in with a mailed code. For the signed-in user's own link, it confirms the address. For
   * another account's link, it keeps the open session and resolves to an `AccountSwitch`.
   */
  verifyLink(code: string): Promise<AccountSwitch | null>;
  /** Works offline. The records stay on the phone for this user's next sign-in. */
  signOut(): Promise<void>;
  retryRestore(): Promise<void>;
  /** Works offline. */
  acceptDisclaimer(): Promise<void>;
  changeEmail(email: string): Promise<void>;
  setPassword(password: string): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Keeps `receipt` as the session's `pendingReceipt` until the server accepts it. */
  verifyReceipt(receipt: string): Promise<void>;
  /** A retry with the same `request.id` creates no second request. */
  sendSupportRequest(request: SupportRequest): Promise<void>;
}

export function createSessionActions(manager: SessionManager, clock: Clock): SessionActions {
  // The phone no longer holds `token`, so a failed revocation leaves nothing to retry.
  const revokeToken = (token: string): void =>
    void Promise.allSettled([manager.createAccountApi(token).revokeToken()]);

  const buildAccountSwitch = (session: Session): AccountSwitch => {
    let isConfirmed = false;
    return {
      email: session.account.email,
      async confirm() {
        isConfirmed = true;
        const { user } = manager;
        await manager.beginSession(session);
        if (user && user !== manager.user) revokeToken(user.getToken());
      },
      release() {
        if (!isConfirmed) revokeToken(session.token);
      },
    };
  };

  return {
    async signUp(credentials) {
      await manager.beginSession(await manager.createAccountApi().signUp(credentials));
    },
    async signIn(credentials) {
      await manager.beginSession(await manager.createAccountApi().signIn(credentials));
    },
    requestLink: (email) => manager.createAccountApi().requestLink(email),
    async verifyLink(code) {
      // A link can launch the app, and without the token the server would revoke the password.
      const api = manager.createAccountApi(await manager.getLoadedToken());
      const session = await api.verifyLink(code);
      const { user } = manager;
      if (user && user.userId !== session.account.id) return buildAccountSwitch(session);
      await manager.beginSession(session);
      return null;
    },
    async signOut() {
      const { user } = manager;
      await manager.endSession(user, null);
      if (user) revokeToken(user.getToken());
    },
    retryRestore: () => manager.user?.resume() ?? manager.start(),
    async acceptDisclaimer() {
      const user = manager.requireUser();
      await user.accountStore.acceptDisclaimer(clock.getNow().toISOString());
      void user.requestSync();
    },
    async changeEmail(email) {
      await manager.requireUser().accountStore.changeEmail(email);
    },
    async setPassword(password) {
      const { accountApi, accountStore } = manager.requireUser();
      await accountApi.setPassword(password);
      const account = { ...accountStore.stored.account, hasPassword: true };
      await accountStore.updateStored({ account });
    },
    async deleteAccount() {
      const user = manager.requireUser();
      try {
        // The deletion can end the session through another request's 401, which must not abort it.
        await manager.createAccountApi(user.getToken()).deleteAccount();
      } catch (error) {
        if (!hasErrorCode(error, 'account_deleted')) throw error;
      }
      await manager.endSession(user, 'accountDeleted');
    },
    async verifyReceipt(receipt) {
      await manager.requireUser().accountStore.verifyReceipt(receipt);
    },
    async sendSupportRequest(request) {
      await manager.requireUser().accountApi.sendSupportRequest(request);
    },
  };
}
