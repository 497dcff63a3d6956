export { BabyListScreen as default } from '@/modules/babies';
