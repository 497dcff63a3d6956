export { SolidsEditorScreen as default } from '@/modules/solids';
