export { TriggerChips } from './components/TriggerChips';
export { TriggerDetailsScreen } from './components/TriggerDetailsScreen';
export { TriggerEditorScreen } from './components/TriggerEditorScreen';
export { TriggerListScreen } from './components/TriggerListScreen';
export { useTriggerCreation } from './hooks/useTriggerCreation';
export { useUsableTriggers } from './hooks/useUsableTriggers';
