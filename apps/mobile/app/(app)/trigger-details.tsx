export { TriggerDetailsScreen as default } from '@/modules/triggers';
