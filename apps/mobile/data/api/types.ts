import type { Collection, RecordByCollection } from '@/domain/records';

import type { components } from './schema';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Session = Schemas['Session'];
export type Credentials = Schemas['LoginRequest'];
export type AccountUpdate = Schemas['PatchedAccountUpdateRequest'];
export type SupportRequest = Schemas['SupportMessageRequest'];
export type SyncPage = Schemas['SyncPage'];

type DomainRecords = { [C in Collection]: RecordByCollection[C][] };
type AssertAssignable<Source extends Target, Target> = Source;

/** Fails to compile when a domain record and its schema in the OpenAPI file differ. */
export type RecordContract = [
  AssertAssignable<DomainRecords, Schemas['SyncRecords']>,
  AssertAssignable<Schemas['SyncRecords'], DomainRecords>,
];
