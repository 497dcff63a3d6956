import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { FailedSyncNotice } from '@/modules/sync';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { StackPage } from '@/shared/components/StackPage';

import type { Editor } from '../hooks/useEditor';
import { DiscardSheet } from './DiscardSheet';

interface EditorScreenProps {
  editor: Editor;
  title: string;
  saveLabel: string;
  /** Holds the save button while a field is still producing its value. */
  isBusy?: boolean;
  /** Replaces the immediate delete, for records that ask first. Null hides the delete button. */
  onDelete?: (() => void) | null;
  children: ReactNode;
}

export function EditorScreen({
  editor,
  title,
  saveLabel,
  isBusy,
  onDelete = () => editor.remove(),
  children,
}: EditorScreenProps): ReactNode {
  const hasErrors = Object.keys(editor.errors).length > 0;
  const deleteButton = !editor.isNew && onDelete && (
    <IconButton
      glyph={Trash2}
      label={`Delete ${editor.noun.toLowerCase()}`}
      color="rose"
      fill="roseSoft"
      onPress={() => onDelete()}
    />
  );
  const footer = (
    <>
      {hasErrors && (
        <AppText variant="secondary" color="rose" className="text-center">
          Not saved yet. Check the note in red above.
        </AppText>
      )}
      <Button label={saveLabel} isLoading={isBusy} onPress={editor.save} />
    </>
  );
  return (
    <>
      <StackPage title={title} exitKind="close" action={deleteButton} footer={footer}>
        <FailedSyncNotice recordId={editor.id} isFormDirty={editor.isDirty} />
        {children}
      </StackPage>
      <DiscardSheet guard={editor.discardGuard} />
    </>
  );
}
