export { TriggerReportScreen as default } from '@/modules/insights';
