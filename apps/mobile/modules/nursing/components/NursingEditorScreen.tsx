import type { ReactNode } from 'react';

import type { NursingFeed } from '@/domain/records';
import { BabyField } from '@/modules/babies';
import { EditorScreen } from '@/modules/editor';
import { Notice } from '@/shared/components/Notice';
import { formatNursingSummary } from '@/shared/diary/entryText';
import { ENTRY_TYPES } from '@/shared/diary/entryTypes';
import { formatDuration, formatTimeAgo } from '@/shared/format/quantities';
import { StepperField } from '@/shared/forms/StepperField';
import { TimeField } from '@/shared/forms/TimeField';
import { useNow } from '@/shared/hooks/useNow';

import { useNursingEditor } from '../hooks/useNursingEditor';
import { SideField } from './SideField';

const DURATION_PRESETS = [5, 10, 15, 20, 30, 45].map((minutes) => ({
  label: formatDuration(minutes),
  text: String(minutes),
}));

interface LastFeedNoticeProps {
  feed: NursingFeed;
}

function LastFeedNotice({ feed }: LastFeedNoticeProps): ReactNode {
  const { glyph, tone } = ENTRY_TYPES.nursingFeeds;
  const timeAgo = formatTimeAgo(feed.startedAt, useNow()).toLowerCase();
  const summary = formatNursingSummary(feed);
  return <Notice tone={tone} glyph={glyph} title={`Last nursed ${timeAgo}`} message={summary} />;
}

export function NursingEditorScreen(): ReactNode {
  const { editor, control, lastFeed, saveLabel, suggestForBaby } = useNursingEditor();
  return (
    <EditorScreen
      editor={editor}
      title={editor.isNew ? 'Log nursing' : 'Edit nursing'}
      saveLabel={saveLabel}
    >
      <BabyField control={control} name="babyId" onChange={suggestForBaby} />
      {lastFeed && <LastFeedNotice feed={lastFeed} />}
      <SideField control={control} />
      <StepperField
        control={control}
        name="minutes"
        label="Duration"
        unit="min"
        step={1}
        inputMode="numeric"
        presets={DURATION_PRESETS}
      />
      <TimeField control={control} name="startedAt" label="Started" />
    </EditorScreen>
  );
}
