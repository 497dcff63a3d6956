export { FactorEditorScreen } from './components/FactorEditorScreen';
export { OngoingFactors } from './components/OngoingFactors';
