import { toast } from '@backpackapp-io/react-native-toast';
import { useEffect, useRef, useState } from 'react';
import type { FieldErrors, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { createId } from '@/data';
import type { Change } from '@/domain/changes';
import type { Collection } from '@/domain/records';
import { closeScreen } from '@/shared/navigation';

import { useApplyChanges } from './useApplyChanges';
import { useDiscardGuard, type DiscardGuard } from './useDiscardGuard';

interface EditorOptions<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  collection: Collection;
  /** From `useEditedRecord`. */
  record: { id: string } | undefined;
  /** Names the record in toasts: "Meal" gives "Meal saved". */
  noun: string;
  buildChanges: (values: Output, id: string) => Change[];
  getSavedMessage?: (values: Output) => string;
  /** Leaves the editor after the write. The default returns to the previous screen. */
  onSaved?: (values: Output, id: string) => void;
}

export interface Editor {
  id: string;
  noun: string;
  isNew: boolean;
  isDirty: boolean;
  errors: FieldErrors;
  discardGuard: DiscardGuard;
  save: () => void;
  /** Deletes the record, or applies `changes` when deleting it involves other records. */
  remove: (changes?: Change[]) => void;
}

/** The save, delete, Undo and discard behavior that every editor shares. */
export function useEditor<Values extends FieldValues, Output>({
  form,
  collection,
  record,
  noun,
  buildChanges,
  getSavedMessage = () => `${noun} saved`,
  onSaved = closeScreen,
}: EditorOptions<Values, Output>): Editor {
  const [id] = useState(() => record?.id ?? createId());
  const applyChanges = useApplyChanges();
  const { isDirty, errors } = form.formState;
  const discardGuard = useDiscardGuard(isDirty);
  // Stays true after a successful write, so that a double tap cannot write or navigate twice.
  const isWritingRef = useRef(false);

  // The previous entry's Undo would cover this form, where a tap meant for a field presses it.
  useEffect(() => void toast.remove(), []);

  const writeAndClose = async (
    changes: Change[],
    message: string,
    closeEditor: () => void,
  ): Promise<void> => {
    if (isWritingRef.current) return;
    isWritingRef.current = true;
    Keyboard.dismiss();
    if (await applyChanges(changes, message)) {
      discardGuard.disable();
      closeEditor();
    } else {
      isWritingRef.current = false;
    }
  };

  const saveValues = (values: Output): Promise<void> =>
    writeAndClose(buildChanges(values, id), getSavedMessage(values), () => onSaved(values, id));

  return {
    id,
    noun,
    isNew: record === undefined,
    isDirty,
    errors,
    discardGuard,
    save: () => {
      // Validating again would check the entry against a diary that already contains it.
      if (!isWritingRef.current) void form.handleSubmit(saveValues)();
    },
    remove: (changes = [{ type: 'delete', collection, id }]) =>
      void writeAndClose(changes, `${noun} deleted`, closeScreen),
  };
}
