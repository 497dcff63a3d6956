export { EmergencySignsScreen } from './components/EmergencySignsScreen';
export { SymptomAdviceScreen } from './components/SymptomAdviceScreen';
export { SymptomEditorScreen } from './components/SymptomEditorScreen';
