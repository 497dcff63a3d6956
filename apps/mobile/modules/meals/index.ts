export { FoodsField } from './components/FoodsField';
export { MealEditorScreen } from './components/MealEditorScreen';
export { MealNameField } from './components/MealNameField';
export { foodDraftsSchema, validateFoodNames } from './foodsSchema';
export { getMealDraft, mealDraftSchema, resolveMealContent, type MealContent } from './mealSchema';
