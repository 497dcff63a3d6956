export { MilkInventoryScreen as default } from '@/modules/milk';
