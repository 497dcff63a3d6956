export { RestoringScreen as default } from '@/modules/auth';
