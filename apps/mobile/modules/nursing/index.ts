export { NursingEditorScreen } from './components/NursingEditorScreen';
