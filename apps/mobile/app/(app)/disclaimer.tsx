export { DisclaimerScreen as default } from '@/modules/onboarding';
