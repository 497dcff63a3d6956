import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { EditorScreen } from '@/modules/editor';
import { FoodsField, MealNameField } from '@/modules/meals';
import { AppText } from '@/shared/components/AppText';

import { useFavoriteEditor } from '../hooks/useFavoriteEditor';

export function FavoriteEditorScreen(): ReactNode {
  const { editor, form } = useFavoriteEditor();
  return (
    <EditorScreen
      editor={editor}
      title={editor.isNew ? 'New favorite' : 'Edit favorite'}
      saveLabel="Save favorite"
    >
      <FormProvider {...form}>
        <MealNameField label="Favorite name" isNew={editor.isNew} />
        <FoodsField collection="favorites" recordId={editor.id} />
      </FormProvider>
      {!editor.isNew && (
        <AppText variant="secondary" className="text-center">
          Meals you already logged stay as they are.
        </AppText>
      )}
    </EditorScreen>
  );
}
