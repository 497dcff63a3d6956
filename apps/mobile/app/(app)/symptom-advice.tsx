export { SymptomAdviceScreen as default } from '@/modules/symptoms';
