export { SyncStatusScreen as default } from '@/modules/settings';
