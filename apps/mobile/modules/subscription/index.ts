export { SubscriptionCard } from './components/SubscriptionCard';
export { SubscriptionScreen } from './components/SubscriptionScreen';
export { TrialBanner } from './components/TrialBanner';
export { UpgradeSheet } from './components/UpgradeSheet';
export { usePlan } from './hooks/usePlan';
