import { findDataRanges } from './dataRanges';

it('findDataRanges ends a range at each gap', () => {
  expect(findDataRanges([null, 2, 3, null, null, 1, null, 4, 4])).toEqual([
    { startIndex: 1, endIndex: 2 },
    { startIndex: 5, endIndex: 5 },
    { startIndex: 7, endIndex: 8 },
  ]);
});
