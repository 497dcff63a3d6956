/**
 * @jest-environment ./testing/timeZoneEnvironment.js
 * @time-zone America/Los_Angeles
 */
import { setTimeZone } from '@/testing/timeZone';

import { formatDateWithYear, formatDay, formatTime, resetDateFormatters } from './dates';

const mockCalendar = { uses24hourClock: true };

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [mockCalendar],
}));

beforeEach(() => {
  mockCalendar.uses24hourClock = true;
  resetDateFormatters();
});

it('follows the 12-hour setting', () => {
  mockCalendar.uses24hourClock = false;

  expect(formatTime('2027-01-12T22:50:00Z')).toMatch(/^2:50\sPM$/);
});

it('shows the local time of the new zone after travel', () => {
  formatTime('2027-01-12T22:50:00Z');
  setTimeZone('America/New_York');

  expect(formatTime('2027-01-12T22:50:00Z')).toBe('17:50');
});

it('shows a calendar date unchanged west of UTC', () => {
  expect(formatDateWithYear('2026-10-01')).toBe('Oct 1, 2026');
});

it.each([
  ['2027-01-12', 'Today'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-05', 'Tue, Jan 5'],
  ['2026-01-05', 'Jan 5, 2026'],
])('names the day %s "%s"', (date, expected) => {
  expect(formatDay(date, new Date('2027-01-12T23:30'))).toBe(expected);
});
