export { PasswordScreen as default } from '@/modules/account';
