export { EmergencySignsScreen as default } from '@/modules/symptoms';
