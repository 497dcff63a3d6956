export { SymptomEditorScreen as default } from '@/modules/symptoms';
