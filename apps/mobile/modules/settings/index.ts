export { SettingsScreen } from './components/SettingsScreen';
export { SyncStatusScreen } from './components/SyncStatusScreen';
