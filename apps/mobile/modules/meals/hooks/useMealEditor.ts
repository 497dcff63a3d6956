import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useEditedRecord, useEditor, type Editor } from '@/modules/editor';
import { useUsableTriggers } from '@/modules/triggers';
import { useServices } from '@/services/ServicesContext';

import { buildMealSchema, getMealDraft, type MealFields, type MealFormValues } from '../mealSchema';

export type MealForm = UseFormReturn<MealFormValues, unknown, MealFields>;

interface MealEditor {
  editor: Editor;
  form: MealForm;
}

export function useMealEditor(): MealEditor {
  const { clock } = useServices();
  const meal = useEditedRecord('meals');
  const triggers = useUsableTriggers();

  const form = useForm<MealFormValues, unknown, MealFields>({
    resolver: zodResolver(buildMealSchema(clock, triggers)),
    defaultValues: { ...getMealDraft(meal, triggers), eatenAt: meal?.eatenAt ?? null },
  });

  const favoriteId = meal?.favoriteId ?? null;
  const editor = useEditor({
    form,
    collection: 'meals',
    record: meal,
    noun: 'Meal',
    buildChanges: (fields, id) => [
      { type: 'save', collection: 'meals', record: { id, favoriteId, ...fields } },
    ],
  });

  return { editor, form };
}
