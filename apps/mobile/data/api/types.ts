import type { Collection, RecordByCollection, Timestamp } from '@/domain/records';

export interface Account {
  id: string;
  email: string;
  isEmailConfirmed: boolean;
  hasPassword: boolean;
  createdAt: Timestamp;
  trialEndsAt: Timestamp;
  proExpiresAt: Timestamp | null;
  disclaimerAcceptedAt: Timestamp | null;
}

export interface Session {
  token: string;
  account: Account;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface AccountUpdate {
  disclaimerAcceptedAt?: Timestamp;
  email?: string;
}

export interface SupportRequest {
  id: string;
  message: string;
}

export interface SyncPage {
  cursor: number;
  hasMore: boolean;
  records: { [C in Collection]: RecordByCollection[C][] };
  deletions: { collection: Collection; id: string; mergedIntoId: string | null }[];
}
