export { InsightsScreen as default } from '@/modules/insights';
