export { TriggerListScreen as default } from '@/modules/triggers';
