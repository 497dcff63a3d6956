import { buildId, buildMeal, NOW } from '@/testing/factories';
import { toSave } from '@/testing/testPhone';

import { summarizeQueue } from './syncSummary';

it('does not count a pending badge as an unsynced entry', () => {
  const badge = { id: buildId(), code: 'first_log', earnedAt: NOW };
  const changes = [toSave('meals', buildMeal()), toSave('badges', badge)];

  const summary = summarizeQueue(new Map(changes.map((change) => [change.record.id, { change }])));

  expect(summary).toMatchObject({ pendingCount: 1, unsyncedCount: 1 });
});
