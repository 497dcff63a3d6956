import type { ReactNode } from 'react';

import { openEditor } from '@/modules/timeline';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';

import { explainUnreachedMeals, UNREACHED_MEALS_TITLE } from '../../text/unreachedMeals';
import type { Analysis } from '../../types';

interface EmptyInsightsProps {
  analysis: Analysis;
}

export function EmptyInsights({ analysis: { baby, insights } }: EmptyInsightsProps): ReactNode {
  const reason = insights.unreachedMealsReason;
  const action =
    reason === 'no_batch_bottles' ? (
      <Button label="Log a bottle" onPress={() => openEditor('bottleFeeds')} />
    ) : (
      <Button label="Log a meal" onPress={() => openEditor('meals')} />
    );
  if (reason) {
    return (
      <EmptyState
        pose="search"
        title={UNREACHED_MEALS_TITLE}
        message={explainUnreachedMeals(reason, baby.name)}
      >
        {action}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      pose="search"
      title="Log meals and symptoms for a week to see patterns"
      message={
        insights.loggedDayCount > 0
          ? 'A food shows up here once it’s tagged with a trigger.'
          : 'Start with what you ate last.'
      }
    >
      {action}
    </EmptyState>
  );
}
