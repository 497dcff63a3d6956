import type { ReactNode } from 'react';

import { Notice } from '@/shared/components/Notice';
import { ENTRY_TYPES } from '@/shared/diary/entryTypes';

interface NoSymptomsNoticeProps {
  excludedSymptomCount: number;
}

/** Precedes the list, in which every signal is low for lack of symptoms. */
export function NoSymptomsNotice({ excludedSymptomCount }: NoSymptomsNoticeProps): ReactNode {
  return (
    <Notice
      tone="slate"
      glyph={ENTRY_TYPES.symptoms.glyph}
      title="No symptoms to compare"
      message={
        excludedSymptomCount > 0
          ? 'Every symptom you logged is on a day with another factor, so these signals leave them out.'
          : 'If you notice one, log it and these signals will update.'
      }
    />
  );
}
