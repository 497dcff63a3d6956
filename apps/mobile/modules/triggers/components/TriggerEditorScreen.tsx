import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useCollection } from '@/data';
import { canAddTrigger } from '@/domain/customTriggers';
import type { CustomTrigger } from '@/domain/records';
import { EditorScreen, useEditedRecord } from '@/modules/editor';
import { usePlan } from '@/modules/subscription';

import { useTriggerEditor } from '../hooks/useTriggerEditor';
import { useUsableTriggers } from '../hooks/useUsableTriggers';
import { getTriggerDetailsHref } from '../triggerRoutes';
import { BackTagCard } from './BackTagCard';
import { KeywordsField } from './KeywordsField';
import { AppearanceField } from './AppearanceField';
import { NameField } from './NameField';
import { PresetPicker } from './PresetPicker';

interface TriggerEditorProps {
  trigger: CustomTrigger | undefined;
}

function TriggerEditor({ trigger }: TriggerEditorProps): ReactNode {
  const { editor, form, backTagging, saveLabel, getDuplicateOffer } = useTriggerEditor(trigger);
  return (
    <EditorScreen
      editor={editor}
      title={editor.isNew ? 'New trigger' : 'Edit trigger'}
      saveLabel={saveLabel}
      onDelete={null}
    >
      <NameField form={form} triggerId={editor.id} getDuplicateOffer={getDuplicateOffer} />
      {editor.isNew && <PresetPicker form={form} />}
      <AppearanceField form={form} />
      <KeywordsField form={form} />
      <BackTagCard {...backTagging} />
    </EditorScreen>
  );
}

/** Redirects away from a read-only trigger, and from a new one at the plan's limit. */
export function TriggerEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const trigger = useEditedRecord('triggers');
  const isUsable = useUsableTriggers().some((candidate) => candidate.id === id);
  const canAdd = canAddTrigger(useCollection('triggers'), usePlan());
  // Decided once, so that a trial that ends or a pull cannot close a form that is in use.
  const [isEditable] = useState(id ? isUsable : canAdd);

  if (isEditable) return <TriggerEditor trigger={trigger} />;
  return <Redirect href={id ? getTriggerDetailsHref(id) : '/triggers'} />;
}
