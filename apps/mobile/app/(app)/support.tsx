export { SupportScreen as default } from '@/modules/account';
