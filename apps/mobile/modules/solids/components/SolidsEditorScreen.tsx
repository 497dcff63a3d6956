import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { BabyField } from '@/modules/babies';
import { EditorScreen } from '@/modules/editor';
import { FoodsField } from '@/modules/meals';
import { TimeField } from '@/shared/forms/TimeField';

import { useSolidsEditor } from '../hooks/useSolidsEditor';
import { AmountField } from './AmountField';

export function SolidsEditorScreen(): ReactNode {
  const { editor, form, saveLabel } = useSolidsEditor();
  return (
    <EditorScreen
      editor={editor}
      title={editor.isNew ? 'Log solids' : 'Edit solids'}
      saveLabel={saveLabel}
    >
      <FormProvider {...form}>
        <BabyField control={form.control} name="babyId" />
        <FoodsField collection="solidFeeds" recordId={editor.id} />
        <TimeField control={form.control} name="fedAt" />
        <AmountField control={form.control} />
      </FormProvider>
    </EditorScreen>
  );
}
