import type { ReactNode } from 'react';

import { Notice } from '@/shared/components/Notice';
import { ENTRY_TYPES } from '@/shared/diary/entryTypes';
import { formatCount } from '@/shared/format/quantities';

import { explainUnreachedMeals, UNREACHED_MEALS_TITLE } from '../../text/unreachedMeals';
import type { Analysis } from '../../types';

interface CoverageNotesProps {
  analysis: Analysis;
}

/** What the figures leave out, and why. */
export function CoverageNotes({ analysis: { baby, insights } }: CoverageNotesProps): ReactNode {
  const { excludedDayCount, excludedSymptomCount, unknownSourceBottleCount } = insights;
  const hasStats = insights.stats.length > 0;
  return (
    <>
      {hasStats && insights.unreachedMealsReason !== null && (
        <Notice
          tone="slate"
          glyph={ENTRY_TYPES.meals.glyph}
          title={UNREACHED_MEALS_TITLE}
          message={explainUnreachedMeals(insights.unreachedMealsReason, baby.name)}
        />
      )}
      {hasStats && excludedDayCount > 0 && (
        <Notice
          tone="slate"
          glyph={ENTRY_TYPES.otherFactors.glyph}
          title={`${formatCount(excludedDayCount, 'day')} left out for other factors`}
          message={
            excludedSymptomCount > 0
              ? `${formatCount(excludedSymptomCount, 'symptom')} from that time may have another cause.`
              : undefined
          }
        />
      )}
      {unknownSourceBottleCount > 0 && (
        <Notice
          tone="slate"
          glyph={ENTRY_TYPES.bottleFeeds.glyph}
          title={`${formatCount(unknownSourceBottleCount, 'bottle')} of unknown source left out`}
          message="A bottle counts when it comes from your stash. Formula counts when logged under Solids."
        />
      )}
    </>
  );
}
