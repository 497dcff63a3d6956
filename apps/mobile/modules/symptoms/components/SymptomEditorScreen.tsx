import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { BabyField } from '@/modules/babies';
import { EditorScreen } from '@/modules/editor';
import { PhotosField } from '@/modules/photos';
import { Notice } from '@/shared/components/Notice';
import { TimeField } from '@/shared/forms/TimeField';

import { useSymptomEditor } from '../hooks/useSymptomEditor';
import { OptionalFields } from './OptionalFields';
import { SeverityField } from './SeverityField';
import { SymptomTypeField } from './SymptomTypeField';

export function SymptomEditorScreen(): ReactNode {
  const { editor, control, customTypes, attachments, saveLabel } = useSymptomEditor();
  return (
    <EditorScreen
      editor={editor}
      title={editor.isNew ? 'Log a symptom' : 'Edit symptom'}
      saveLabel={saveLabel}
      isBusy={attachments.isAdding}
    >
      <BabyField control={control} name="babyId" />
      <SymptomTypeField control={control} customTypes={customTypes} />
      <SeverityField control={control} />
      <TimeField control={control} name="startedAt" />
      <PhotosField attachments={attachments} />
      <OptionalFields control={control} />
      <Notice
        tone="slate"
        glyph={Stethoscope}
        title="Signs that need emergency care"
        onPress={() => router.push('/emergency-signs')}
      />
    </EditorScreen>
  );
}
