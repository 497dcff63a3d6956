export { BadgesScreen as default } from '@/modules/badges';
