import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { toCalendarDate } from '@/domain/calendar';
import { useBabySaveLabel, useSelectedBaby } from '@/modules/babies';
import { useEditedRecord, useEditor, type Editor } from '@/modules/editor';
import { useNow } from '@/shared/hooks/useNow';

import {
  factorSchema,
  getFactorFormValues,
  type FactorFields,
  type FactorFormValues,
} from '../factorSchema';

export type FactorControl = Control<FactorFormValues, unknown, FactorFields>;

interface FactorEditor {
  editor: Editor;
  control: FactorControl;
  saveLabel: string;
}

export function useFactorEditor(): FactorEditor {
  const factor = useEditedRecord('otherFactors');
  const selectedBaby = useSelectedBaby();
  const today = toCalendarDate(useNow());

  const form = useForm<FactorFormValues, unknown, FactorFields>({
    resolver: zodResolver(factorSchema),
    defaultValues: getFactorFormValues(factor, selectedBaby?.id ?? '', today),
  });

  const editor = useEditor({
    form,
    collection: 'otherFactors',
    record: factor,
    noun: 'Other factor',
    buildChanges: (fields, id) => [
      { type: 'save', collection: 'otherFactors', record: { id, ...fields } },
    ],
  });

  const saveLabel = useBabySaveLabel(useWatch({ control: form.control, name: 'babyId' }));
  return { editor, control: form.control, saveLabel };
}
