import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { useBabySaveLabel, useSelectedBaby } from '@/modules/babies';
import { useEditedRecord, useEditor, type Editor } from '@/modules/editor';
import { useUsableTriggers } from '@/modules/triggers';
import { useServices } from '@/services/ServicesContext';

import {
  buildSolidsSchema,
  getSolidsFormValues,
  type SolidsFields,
  type SolidsFormValues,
} from '../solidsSchema';

export type SolidsForm = UseFormReturn<SolidsFormValues, unknown, SolidsFields>;

interface SolidsEditor {
  editor: Editor;
  form: SolidsForm;
  saveLabel: string;
}

export function useSolidsEditor(): SolidsEditor {
  const { clock } = useServices();
  const feed = useEditedRecord('solidFeeds');
  const selectedBaby = useSelectedBaby();
  const triggers = useUsableTriggers();

  const form = useForm<SolidsFormValues, unknown, SolidsFields>({
    resolver: zodResolver(buildSolidsSchema(clock, triggers)),
    defaultValues: getSolidsFormValues(feed, selectedBaby?.id ?? '', triggers),
  });

  const editor = useEditor({
    form,
    collection: 'solidFeeds',
    record: feed,
    noun: 'Solids',
    buildChanges: (fields, id) => [
      { type: 'save', collection: 'solidFeeds', record: { id, ...fields } },
    ],
  });

  const saveLabel = useBabySaveLabel(useWatch({ control: form.control, name: 'babyId' }));
  return { editor, form, saveLabel };
}
