export { TriggerEditorScreen as default } from '@/modules/triggers';
