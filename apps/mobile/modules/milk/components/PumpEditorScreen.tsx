import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { EditorScreen } from '@/modules/editor';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { TimeField } from '@/shared/forms/TimeField';
import { useNow } from '@/shared/hooks/useNow';

import { usePumpEditor, type PumpControl } from '../hooks/usePumpEditor';
import { TRANSFER_WINDOW_TEXT } from '../milkText';
import { BatchStatusCard } from './BatchStatusCard';
import { DietTags } from './DietTags';
import { VolumeField } from './VolumeField';

interface DietPreviewProps {
  control: PumpControl;
}

function DietPreview({ control }: DietPreviewProps): ReactNode {
  const now = useNow();
  const expressedAt = useWatch({ control, name: 'expressedAt' }) ?? now.toISOString();
  return (
    <Card>
      <View className="gap-0.5">
        <AppText role="heading" variant="section">
          What you had eaten
        </AppText>
        <AppText variant="secondary">
          From meals {TRANSFER_WINDOW_TEXT}. Meals you add later count too.
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <DietTags expressedAt={expressedAt} />
      </View>
    </Card>
  );
}

export function PumpEditorScreen(): ReactNode {
  const { editor, control, storedBatch } = usePumpEditor();
  return (
    <EditorScreen
      editor={editor}
      title={editor.isNew ? 'Log pumping' : 'Edit pumping'}
      saveLabel={editor.isNew ? 'Save to stash' : 'Save changes'}
    >
      <VolumeField control={control} name="volume" />
      <TimeField control={control} name="expressedAt" />
      <DietPreview control={control} />
      {storedBatch && <BatchStatusCard batch={storedBatch} />}
    </EditorScreen>
  );
}
