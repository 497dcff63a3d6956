import type { Account } from '../api/types';

export type SignOutReason = 'sessionExpired' | 'accountDeleted';

export interface SessionState {
  /** `restoring` lasts until the first pull on this phone ends. */
  status: 'loading' | 'signedOut' | 'restoring' | 'signedIn';
  account: Account | null;
  /** Why the session ended, for Welcome to explain. Null after the user's own sign-out. */
  signOutReason: SignOutReason | null;
  /** Why `restoring` has not ended. `session.retryRestore` tries again at once. */
  restoreError: Error | null;
  /** A store receipt that the server has not verified yet; pass it to `session.verifyReceipt`. */
  pendingReceipt: string | null;
}

export const LOADING_SESSION_STATE: SessionState = {
  status: 'loading',
  account: null,
  signOutReason: null,
  restoreError: null,
  pendingReceipt: null,
};
