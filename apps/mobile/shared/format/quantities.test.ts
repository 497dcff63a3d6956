import { formatDuration, formatList, formatTimeAgo } from './quantities';

it.each([
  [25, '25 min'],
  [120, '2 h'],
  [90, '1 h 30 min'],
])('formats %i minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  ['2027-01-12T15:03:00.000Z', 'Just now'],
  ['2027-01-12T14:40:00.000Z', '20 min ago'],
  ['2027-01-12T06:30:00.000Z', '8 h ago'],
  ['2027-01-11T14:00:00.000Z', '1 day ago'],
])('formats %s at 15:00 as "%s"', (timestamp, expected) => {
  expect(formatTimeAgo(timestamp, new Date('2027-01-12T15:00:00Z'))).toBe(expected);
});

it('joins the last list item with "and"', () => {
  expect(formatList(['dairy', 'soy', 'egg'])).toBe('dairy, soy and egg');
});
