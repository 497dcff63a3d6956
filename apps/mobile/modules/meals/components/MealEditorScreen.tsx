import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { EditorScreen } from '@/modules/editor';
import { TimeField } from '@/shared/forms/TimeField';

import { useMealEditor } from '../hooks/useMealEditor';
import { FoodsField } from './FoodsField';
import { MealNameField } from './MealNameField';
import { SaveFavoriteButton } from './SaveFavoriteButton';

export function MealEditorScreen(): ReactNode {
  const { editor, form } = useMealEditor();
  return (
    <EditorScreen
      editor={editor}
      title={editor.isNew ? 'Log a meal' : 'Edit meal'}
      saveLabel="Save meal"
    >
      <FormProvider {...form}>
        <MealNameField label="Meal name" isNew={editor.isNew} />
        <TimeField control={form.control} name="eatenAt" />
        <FoodsField
          collection="meals"
          recordId={editor.id}
          action={<SaveFavoriteButton form={form} />}
        />
      </FormProvider>
    </EditorScreen>
  );
}
