export { BottleEditorScreen as default } from '@/modules/milk';
