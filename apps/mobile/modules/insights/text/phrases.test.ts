import { getPastTime } from '@/testing/signalFactories';

import { formatInlineName, formatReactionTime, formatTimeBetween } from './phrases';

it.each([
  ['Tree nuts', 'tree nuts'],
  ['MSG', 'MSG'],
  ['Vitamin D', 'Vitamin D'],
])('formatInlineName writes %s as %s', (name, expected) => {
  expect(formatInlineName(name)).toBe(expected);
});

it.each([
  [0.75, '45 min'],
  [0.999, '1 h'],
  [8.6, '9 h'],
])('formatReactionTime writes %d hours as %s', (hours, expected) => {
  expect(formatReactionTime(hours)).toBe(expected);
});

it.each([
  [0, 'Right away'],
  [4.5, '4 h 30 min later'],
  [72, '72 h later'],
  [96, '4 days later'],
  [24 * 40 + 3.5, '40 days 3 h later'],
  [-1, '1 h earlier'],
])('formatTimeBetween writes %d hours as %s', (hours, expected) => {
  expect(formatTimeBetween(getPastTime(50, 0), getPastTime(50, hours))).toBe(expected);
});
