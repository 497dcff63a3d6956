export { NursingEditorScreen as default } from '@/modules/nursing';
