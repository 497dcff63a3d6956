export { BabyEditorScreen as default } from '@/modules/babies';
