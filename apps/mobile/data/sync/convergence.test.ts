import fc from 'fast-check';

import { createFakeApi } from '@/testing/fakeApi';
import { runSequence } from '@/testing/syncSimulation/runSequence';
import { sequenceArbitrary } from '@/testing/syncSimulation/steps';

const TEST_TIMEOUT_MS = 120_000;

it(
  'converges on two phones with nothing lost or duplicated',
  async () => {
    // A fixed jitter makes the seed determine the order of retries.
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const property = fc.asyncProperty(sequenceArbitrary, (steps) =>
      runSequence(steps, Object.assign(createFakeApi(), { pageSize: 3 })),
    );

    await expect(fc.assert(property, { seed: 1, numRuns: 100 })).resolves.toBeUndefined();
  },
  TEST_TIMEOUT_MS,
);
