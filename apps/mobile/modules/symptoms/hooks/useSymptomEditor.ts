import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';

import { useCollection } from '@/data';
import { getCustomSymptomTypes, needsClinicianAdvice, resolveSymptomType } from '@/domain/symptoms';
import { useBabySaveLabel, useSelectedBaby } from '@/modules/babies';
import { useEditedRecord, useEditor, type Editor } from '@/modules/editor';
import { usePhotoAttachments, type PhotoAttachments } from '@/modules/photos';
import { useServices } from '@/services/ServicesContext';
import { closeScreen } from '@/shared/navigation';

import {
  buildSymptomSchema,
  getSymptomFormValues,
  type SymptomFields,
  type SymptomFormValues,
} from '../symptomSchema';

export type SymptomControl = Control<SymptomFormValues, unknown, SymptomFields>;

interface SymptomEditor {
  editor: Editor;
  control: SymptomControl;
  customTypes: string[];
  attachments: PhotoAttachments;
  saveLabel: string;
}

export function useSymptomEditor(): SymptomEditor {
  const { clock } = useServices();
  const symptom = useEditedRecord('symptoms');
  const selectedBaby = useSelectedBaby();
  const symptoms = useCollection('symptoms');
  const customTypes = useMemo(() => getCustomSymptomTypes(symptoms), [symptoms]);

  const form = useForm<SymptomFormValues, unknown, SymptomFields>({
    resolver: zodResolver(buildSymptomSchema(clock)),
    defaultValues: getSymptomFormValues(symptom, selectedBaby?.id ?? ''),
  });

  const resolveFields = (fields: SymptomFields): SymptomFields => ({
    ...fields,
    type: resolveSymptomType(fields.type, customTypes),
  });

  const editor = useEditor({
    form,
    collection: 'symptoms',
    record: symptom,
    noun: 'Symptom',
    buildChanges: (fields, id) => [
      { type: 'save', collection: 'symptoms', record: { id, ...resolveFields(fields) } },
    ],
    onSaved: (fields) => {
      const { type, severity, babyId } = resolveFields(fields);
      if (needsClinicianAdvice({ type, severity })) {
        router.replace({ pathname: '/symptom-advice', params: { type, babyId } });
      } else {
        closeScreen();
      }
    },
  });

  const { field: photosField } = useController({ control: form.control, name: 'photoIds' });
  const attachments = usePhotoAttachments(photosField.value, photosField.onChange);
  const saveLabel = useBabySaveLabel(useWatch({ control: form.control, name: 'babyId' }));
  return { editor, control: form.control, customTypes, attachments, saveLabel };
}
