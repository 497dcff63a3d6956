export { FailedChangeActions } from './components/FailedChangeActions';
export { FailedSyncNotice } from './components/FailedSyncNotice';
export { QuarantineNotice } from './components/QuarantineNotice';
export { SyncNotice } from './components/SyncNotice';
