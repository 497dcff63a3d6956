export { TriggerChips } from './components/TriggerChips';
export { useTriggerCreation } from './hooks/useTriggerCreation';
export { useUsableTriggers } from './hooks/useUsableTriggers';
