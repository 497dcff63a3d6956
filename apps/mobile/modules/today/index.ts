export { QuickAddSheet } from './components/QuickAddSheet';
export { TodayScreen } from './components/TodayScreen';
