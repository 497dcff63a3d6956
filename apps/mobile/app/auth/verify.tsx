export { LinkVerificationScreen as default } from '@/modules/auth';
