import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { useDiary, usePreferences, useRecord } from '@/data';
import { getUnfinishedBatches, type BatchBalance } from '@/domain/milk';
import { useBabySaveLabel, useSelectedBaby } from '@/modules/babies';
import { useEditedRecord, useEditor, type Editor } from '@/modules/editor';
import { useServices } from '@/services/ServicesContext';

import {
  buildBottleSchema,
  getBottleFormValues,
  getDefaultSource,
  type BottleFields,
  type BottleFormValues,
} from '../bottleSchema';

export type BottleControl = Control<BottleFormValues, unknown, BottleFields>;

interface BottleEditor {
  editor: Editor;
  control: BottleControl;
  /** The batches that the bottle can come from, oldest first. */
  balances: BatchBalance[];
  selectedBalance: BatchBalance | undefined;
  saveLabel: string;
}

export function useBottleEditor(): BottleEditor {
  const { clock } = useServices();
  const { volumeUnit: unit } = usePreferences();
  const diary = useDiary();
  const selectedBabyId = useSelectedBaby()?.id ?? '';
  const bottle = useEditedRecord('bottleFeeds');
  // Balances are sums over the diary, so they need the version of the bottle that it holds now.
  const storedBottle = useRecord('bottleFeeds', bottle?.id);
  const balances = useMemo(() => getUnfinishedBatches(diary, storedBottle), [diary, storedBottle]);

  const form = useForm<BottleFormValues, unknown, BottleFields>({
    resolver: zodResolver(buildBottleSchema({ clock, diary, unit, storedBottle })),
    defaultValues: bottle
      ? getBottleFormValues(diary, bottle, unit)
      : { babyId: selectedBabyId, volume: '', fedAt: null, source: getDefaultSource(balances) },
  });

  const editor = useEditor({
    form,
    collection: 'bottleFeeds',
    record: bottle,
    noun: 'Bottle',
    buildChanges: (fields, id) => [
      { type: 'save', collection: 'bottleFeeds', record: { id, ...fields } },
    ],
  });

  const [babyId, source] = useWatch({ control: form.control, name: ['babyId', 'source'] });
  return {
    editor,
    control: form.control,
    balances,
    selectedBalance: balances.find(({ batch }) => batch.id === source),
    saveLabel: useBabySaveLabel(babyId),
  };
}
