export { MealEditorScreen as default } from '@/modules/meals';
