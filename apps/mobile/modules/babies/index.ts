export { BabyEditorScreen } from './components/BabyEditorScreen';
export { BabyField } from './components/BabyField';
export { BabyListScreen } from './components/BabyListScreen';
export { BabySwitcher } from './components/BabySwitcher';
export { useBabySaveLabel } from './hooks/useBabySaveLabel';
export { useSelectedBaby } from './hooks/useSelectedBaby';
