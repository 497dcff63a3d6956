import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { useCollection } from '@/data';
import { findLastNursingFeed } from '@/domain/nursing';
import type { NursingFeed } from '@/domain/records';
import { useBabySaveLabel, useSelectedBaby } from '@/modules/babies';
import { useEditedRecord, useEditor, type Editor } from '@/modules/editor';
import { useServices } from '@/services/ServicesContext';

import {
  buildNursingSchema,
  getNursingFormValues,
  getSuggestedFormValues,
  type NursingFields,
  type NursingFormValues,
} from '../nursingSchema';

export type NursingControl = Control<NursingFormValues, unknown, NursingFields>;

interface NursingEditor {
  editor: Editor;
  control: NursingControl;
  /** The feed that the suggestion comes from. Undefined while editing and before the first feed. */
  lastFeed: NursingFeed | undefined;
  saveLabel: string;
  /** Applies that baby's suggestion to the fields that the user has not changed. */
  suggestForBaby: (babyId: string) => void;
}

export function useNursingEditor(): NursingEditor {
  const { clock } = useServices();
  const feed = useEditedRecord('nursingFeeds');
  const feeds = useCollection('nursingFeeds');
  const selectedBabyId = useSelectedBaby()?.id ?? '';

  const getSuggestion = (babyId: string): NursingFormValues =>
    getSuggestedFormValues(babyId, findLastNursingFeed(feeds, babyId));

  const form = useForm<NursingFormValues, unknown, NursingFields>({
    resolver: zodResolver(buildNursingSchema(clock)),
    defaultValues: feed ? getNursingFormValues(feed) : getSuggestion(selectedBabyId),
  });

  const editor = useEditor({
    form,
    collection: 'nursingFeeds',
    record: feed,
    noun: 'Feed',
    buildChanges: (fields, id) => [
      { type: 'save', collection: 'nursingFeeds', record: { id, ...fields } },
    ],
  });

  const suggestForBaby = (babyId: string): void => {
    if (feed) return;
    const suggestion = getSuggestion(babyId);
    for (const name of ['side', 'minutes'] as const) {
      if (!form.getFieldState(name).isDirty) {
        form.resetField(name, { defaultValue: suggestion[name] });
      }
    }
  };

  const babyId = useWatch({ control: form.control, name: 'babyId' });
  return {
    editor,
    control: form.control,
    lastFeed: feed ? undefined : findLastNursingFeed(feeds, babyId),
    saveLabel: useBabySaveLabel(babyId),
    suggestForBaby,
  };
}
