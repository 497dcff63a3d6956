export { SignInLinkScreen as default } from '@/modules/auth';
