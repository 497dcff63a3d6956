export { MethodScreen as default } from '@/modules/insights';
