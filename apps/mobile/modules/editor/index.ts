export { DiscardSheet } from './components/DiscardSheet';
export { EditorScreen } from './components/EditorScreen';
export { useApplyChanges } from './hooks/useApplyChanges';
export { useDiscardGuard } from './hooks/useDiscardGuard';
export { useEditedRecord } from './hooks/useEditedRecord';
export { useEditor, type Editor } from './hooks/useEditor';
