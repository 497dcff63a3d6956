export { BabyField } from './components/BabyField';
export { BabySwitcher } from './components/BabySwitcher';
export { useBabySaveLabel } from './hooks/useBabySaveLabel';
export { useSelectedBaby } from './hooks/useSelectedBaby';
