export { FactorEditorScreen as default } from '@/modules/factors';
