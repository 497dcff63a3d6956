/**
 * @jest-environment ./testing/timeZoneEnvironment.js
 * @time-zone America/Chicago
 */
import { applyPickedDate, applyPickedTime, isInFuture } from './entryTime';

function pickTime(clockTime, now, current = now) {
  return applyPickedTime(new Date(current), new Date(`2027-01-01T${clockTime}`), new Date(now));
}

describe('isInFuture', () => {
  const now = new Date('2027-01-12T15:00:00Z');

  it('accepts a time 5 minutes ahead', () => {
    expect(isInFuture('2027-01-12T15:05:00.000Z', now)).toBe(false);
  });

  it('rejects a time more than 5 minutes ahead', () => {
    expect(isInFuture('2027-01-12T15:05:01.000Z', now)).toBe(true);
  });
});

describe('applyPickedTime', () => {
  it('reads 23:50 as yesterday at 00:10', () => {
    expect(pickTime('23:50', '2027-01-12T00:10')).toEqual(new Date('2027-01-11T23:50'));
  });

  it('keeps 23:50 on the same day from 04:00', () => {
    expect(pickTime('23:50', '2027-01-12T04:00')).toEqual(new Date('2027-01-12T23:50'));
  });

  it('keeps a time less than 12 hours ahead on the same day', () => {
    expect(pickTime('11:00', '2027-01-12T00:10')).toEqual(new Date('2027-01-12T11:00'));
  });

  it('keeps the date of an entry from an earlier day', () => {
    expect(pickTime('23:50', '2027-01-12T00:10', '2027-01-10T08:00')).toEqual(
      new Date('2027-01-10T23:50'),
    );
  });

  it.each([
    ['first', '2027-11-07T06:06:00Z'],
    ['second', '2027-11-07T07:06:00Z'],
  ])('does not move an entry in the %s occurrence of a repeated hour', (_name, timestamp) => {
    expect(pickTime('01:06', '2027-11-07T09:00:00Z', timestamp)).toEqual(new Date(timestamp));
  });

  it('selects the first occurrence of a repeated hour when the second is in the future', () => {
    expect(pickTime('01:50', '2027-11-07T07:10:00Z')).toEqual(new Date('2027-11-07T06:50:00Z'));
  });
});

describe('applyPickedDate', () => {
  it('keeps the clock time across a clock change', () => {
    expect(applyPickedDate(new Date('2027-03-15T08:30'), '2027-03-13')).toEqual(
      new Date('2027-03-13T08:30'),
    );
  });
});
