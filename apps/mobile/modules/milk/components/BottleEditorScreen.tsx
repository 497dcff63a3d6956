import type { ReactNode } from 'react';

import { BabyField } from '@/modules/babies';
import { EditorScreen } from '@/modules/editor';
import { TimeField } from '@/shared/forms/TimeField';

import { useBottleEditor } from '../hooks/useBottleEditor';
import { SourceField } from './SourceField';
import { VolumeField } from './VolumeField';

export function BottleEditorScreen(): ReactNode {
  const { editor, control, balances, selectedBalance, saveLabel } = useBottleEditor();
  return (
    <EditorScreen
      editor={editor}
      title={editor.isNew ? 'Log a bottle' : 'Edit bottle'}
      saveLabel={saveLabel}
    >
      <BabyField control={control} name="babyId" />
      <VolumeField control={control} name="volume" remainingMl={selectedBalance?.remainingMl} />
      <SourceField control={control} balances={balances} />
      <TimeField control={control} name="fedAt" />
    </EditorScreen>
  );
}
