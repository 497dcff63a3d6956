export { SolidsEditorScreen } from './components/SolidsEditorScreen';
