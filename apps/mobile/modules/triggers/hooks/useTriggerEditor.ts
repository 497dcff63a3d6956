import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { useDiary } from '@/data';
import { buildBackTagChanges } from '@/domain/backTagging';
import type { Change } from '@/domain/changes';
import type { CustomTrigger } from '@/domain/records';
import { BUILT_IN_TRIGGERS, type Trigger } from '@/domain/triggers';
import { useEditor, type Editor } from '@/modules/editor';
import { useServices } from '@/services/ServicesContext';
import { closeScreen } from '@/shared/navigation';

import { creationListeners } from '../creationListeners';
import { getTriggerDetailsHref } from '../triggerRoutes';
import {
  buildTriggerSchema,
  getTriggerFormValues,
  type TriggerFields,
  type TriggerForm,
  type TriggerFormValues,
} from '../triggerSchema';
import { formatSavedMessage, formatSaveLabel } from '../triggerText';
import { countGroupFoods, useBackTagging, type BackTagSelection } from './useBackTagging';
import { useUsableTriggers } from './useUsableTriggers';

export interface DuplicateOffer {
  label: string;
  accept: () => void;
}

interface TriggerEditor {
  editor: Editor;
  form: TriggerForm;
  backTagging: BackTagSelection;
  saveLabel: string;
  getDuplicateOffer: (existingTrigger: Trigger) => DuplicateOffer;
}

export function useTriggerEditor(trigger: CustomTrigger | undefined): TriggerEditor {
  const { listenerId = '' } = useLocalSearchParams<{ listenerId?: string }>();
  const { clock } = useServices();
  const diary = useDiary();
  const usableTriggers = useUsableTriggers();

  const form = useForm<TriggerFormValues, unknown, TriggerFields>({
    resolver: zodResolver(buildTriggerSchema(diary.triggers, trigger?.id)),
    defaultValues: getTriggerFormValues(trigger),
  });
  const { dirtyFields } = form.formState;
  const { resolveSelectedGroups, ...backTagging } = useBackTagging(form, trigger);

  const buildChanges = (fields: TriggerFields, id: string): Change[] => {
    const defaults = {
      createdAt: clock.getNow().toISOString(),
      isArchived: false,
      isPinned: false,
    };
    // The stored record is newer than `trigger` if another phone has pinned or archived it since.
    const storedTrigger = diary.triggers.find((candidate) => candidate.id === id);
    const record = { ...defaults, ...storedTrigger, ...fields, id };
    const groupKeys = resolveSelectedGroups().map(({ key }) => key);
    return [
      { type: 'save', collection: 'triggers', record },
      ...(groupKeys.length > 0 ? buildBackTagChanges(diary, record, groupKeys) : []),
    ];
  };

  const closeWithTrigger = (triggerId: string): void => {
    closeScreen();
    creationListeners.get(listenerId)?.(triggerId);
  };

  const editor = useEditor({
    form,
    collection: 'triggers',
    record: trigger,
    noun: 'Trigger',
    buildChanges,
    getSavedMessage: ({ name }) =>
      formatSavedMessage(name, countGroupFoods(resolveSelectedGroups())),
    onSaved: (_fields, id) => closeWithTrigger(id),
  });

  const getDuplicateOffer = ({ id, name }: Trigger): DuplicateOffer => {
    const canUse =
      creationListeners.has(listenerId) &&
      [...BUILT_IN_TRIGGERS, ...usableTriggers].some((candidate) => candidate.id === id);
    return {
      label: `${canUse ? 'Use' : 'Open'} ${name}`,
      accept: () => {
        // The duplicate name is no loss, but typed keywords are, so those still ask first.
        if (!dirtyFields.keywords && !dirtyFields.keywordText) editor.discardGuard.disable();
        if (canUse) closeWithTrigger(id);
        else router.replace(getTriggerDetailsHref(id));
      },
    };
  };

  const saveLabel = formatSaveLabel(countGroupFoods(backTagging.selectedGroups));
  return { editor, form, backTagging, saveLabel, getDuplicateOffer };
}
