export { PumpEditorScreen as default } from '@/modules/milk';
