import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import { useAppData } from '@/data';
import type { Baby } from '@/domain/records';
import { useEditedRecord, useEditor, type Editor } from '@/modules/editor';
import { useServices } from '@/services/ServicesContext';
import { closeScreen } from '@/shared/navigation';

import {
  buildBabySchema,
  getBabyFormValues,
  type BabyFields,
  type BabyFormValues,
} from '../babySchema';
import { useSelectedBaby } from './useSelectedBaby';

export type BabyControl = Control<BabyFormValues, unknown, BabyFields>;

interface BabyEditor {
  editor: Editor;
  control: BabyControl;
  baby: Baby | undefined;
}

export function useBabyEditor(): BabyEditor {
  const { clock } = useServices();
  const { preferences } = useAppData();
  const baby = useEditedRecord('babies');
  const selectedBaby = useSelectedBaby();

  const form = useForm<BabyFormValues, unknown, BabyFields>({
    resolver: zodResolver(buildBabySchema(clock, baby)),
    defaultValues: getBabyFormValues(baby),
  });

  const editor = useEditor({
    form,
    collection: 'babies',
    record: baby,
    noun: 'Baby',
    buildChanges: (fields, id) => [
      { type: 'save', collection: 'babies', record: { ...fields, id } },
    ],
    getSavedMessage: ({ name }) => `${name} saved`,
    onSaved: () => {
      // With no stored selection the oldest baby is selected, and this save can change who that is.
      if (selectedBaby) void preferences.update({ selectedBabyId: selectedBaby.id });
      closeScreen();
    },
  });

  return { editor, control: form.control, baby };
}
