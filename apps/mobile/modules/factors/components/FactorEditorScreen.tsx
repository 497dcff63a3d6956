import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { BabyField } from '@/modules/babies';
import { EditorScreen } from '@/modules/editor';
import { Notice } from '@/shared/components/Notice';
import { TextField } from '@/shared/forms/TextField';

import { useFactorEditor } from '../hooks/useFactorEditor';
import { FactorDateFields } from './FactorDateFields';
import { FactorTypeField } from './FactorTypeField';

export function FactorEditorScreen(): ReactNode {
  const { editor, control, saveLabel } = useFactorEditor();
  return (
    <EditorScreen
      editor={editor}
      title={editor.isNew ? 'Log other factor' : 'Edit other factor'}
      saveLabel={saveLabel}
    >
      <BabyField control={control} name="babyId" />
      <FactorTypeField control={control} />
      <FactorDateFields control={control} />
      <Notice
        tone="slate"
        glyph={Info}
        message="Symptoms on these days are marked “possibly other cause” and left out of Insights."
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        annotation="optional"
        placeholder="Anything you want to remember"
        multiline
      />
    </EditorScreen>
  );
}
