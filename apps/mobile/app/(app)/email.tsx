export { EmailScreen as default } from '@/modules/account';
