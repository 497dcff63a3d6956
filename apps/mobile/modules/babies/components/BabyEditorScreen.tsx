import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { Change } from '@/domain/changes';
import { EditorScreen } from '@/modules/editor';
import { BabyNameField } from '@/shared/forms/BabyNameField';

import { useBabyEditor } from '../hooks/useBabyEditor';
import { BirthDateField } from './BirthDateField';
import { DeleteBabySheet } from './DeleteBabySheet';
import { FeedingModeField } from './FeedingModeField';

export function BabyEditorScreen(): ReactNode {
  const { editor, control, baby } = useBabyEditor();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const requestDelete = (): void => {
    Keyboard.dismiss();
    setIsConfirmingDelete(true);
  };
  const confirmDelete = (changes: Change[]): void => {
    setIsConfirmingDelete(false);
    editor.remove(changes);
  };

  return (
    <>
      <EditorScreen
        editor={editor}
        title={baby ? 'Edit baby' : 'Add a baby'}
        saveLabel="Save baby"
        onDelete={requestDelete}
      >
        <BabyNameField control={control} name="name" />
        <BirthDateField control={control} />
        <FeedingModeField control={control} baby={baby} />
      </EditorScreen>
      {baby && isConfirmingDelete && (
        <DeleteBabySheet
          baby={baby}
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}
