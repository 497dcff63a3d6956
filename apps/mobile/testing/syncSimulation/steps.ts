import fc from 'fast-check';

import { REQUEST_FAULTS } from './FaultyDevice';

const ACTION_WEIGHTS = {
  addMeal: 3,
  addTaggedMeal: 6,
  addSymptom: 3,
  addBatchAndBottle: 2,
  editEntry: 8,
  deleteEntry: 3,
  mergeTriggers: 3,
  deleteTwin: 1,
};

function defineStep(type, weight, fields = {}) {
  const arbitrary = fc.record({
    type: fc.constant(type),
    deviceIndex: fc.nat(1),
    waitsUntilIdle: fc.boolean(),
    ...fields,
  });
  return { arbitrary, weight };
}

const stepArbitrary = fc.oneof(
  ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) =>
    defineStep('act', weight, {
      action: fc.constant(action),
      choice: fc.nat(59),
      isUndone: fc.nat(3).map((value) => value === 3),
    }),
  ),
  defineStep('failRequests', 5, {
    faults: fc.array(fc.constantFrom(...REQUEST_FAULTS), { minLength: 1, maxLength: 4 }),
  }),
  defineStep('scheduleCrash', 5, { writeCount: fc.nat(8) }),
  defineStep('restart', 1),
  defineStep('toggleConnection', 4),
  defineStep('advanceTime', 4),
);

export const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
