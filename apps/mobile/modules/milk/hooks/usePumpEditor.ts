import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import { useDiary, usePreferences, useRecord } from '@/data';
import type { MilkBatch } from '@/domain/records';
import { useEditedRecord, useEditor, type Editor } from '@/modules/editor';
import { useServices } from '@/services/ServicesContext';

import {
  buildPumpSchema,
  getPumpFormValues,
  type PumpFields,
  type PumpFormValues,
} from '../pumpSchema';

export type PumpControl = Control<PumpFormValues, unknown, PumpFields>;

interface PumpEditor {
  editor: Editor;
  control: PumpControl;
  storedBatch: MilkBatch | undefined;
}

export function usePumpEditor(): PumpEditor {
  const { clock } = useServices();
  const { volumeUnit: unit } = usePreferences();
  const diary = useDiary();
  const batch = useEditedRecord('milkBatches');
  // The fields that are not in the form can change while it is open, and a save must keep them.
  const storedBatch = useRecord('milkBatches', batch?.id);

  const form = useForm<PumpFormValues, unknown, PumpFields>({
    resolver: zodResolver(buildPumpSchema({ clock, diary, unit, storedBatch })),
    defaultValues: getPumpFormValues(batch, unit),
  });

  const editor = useEditor({
    form,
    collection: 'milkBatches',
    record: batch,
    noun: 'Pumped milk',
    buildChanges: (fields, id) => [
      {
        type: 'save',
        collection: 'milkBatches',
        record: { id, discardedAt: null, deletedBabiesVolumeMl: 0, ...storedBatch, ...fields },
      },
    ],
  });

  return { editor, control: form.control, storedBatch };
}
