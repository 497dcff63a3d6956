import { buildSaveChange } from '@/domain/changes';
import { buildId, buildMeal, NOW } from '@/testing/factories';

import { summarizeQueue } from './syncSummary';

it('does not count a pending badge as an unsynced entry', () => {
  const badge = { id: buildId(), code: 'first_log', earnedAt: NOW };
  const changes = [buildSaveChange('meals', buildMeal()), buildSaveChange('badges', badge)];

  const summary = summarizeQueue(new Map(changes.map((change) => [change.record.id, { change }])));

  expect(summary).toMatchObject({ pendingCount: 1, unsyncedCount: 1 });
});
