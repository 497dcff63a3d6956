import { formatAge } from './age';

it.each([
  ['2027-01-11', '1 day old'],
  ['2026-11-24', '7 weeks old'],
  ['2026-10-01', '3 months old'],
])('describes a baby born on %s as "%s"', (birthDate, expected) => {
  expect(formatAge(birthDate, '2027-01-12')).toBe(expected);
});
